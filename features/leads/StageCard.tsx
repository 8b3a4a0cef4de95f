import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '@/components/form';
import { BottomSheet, Button, Card, Divider, Row, Text, TextField } from '@/components/ui';
import { canManageTeam } from '@/domain/access/permissions';
import { moveLeadStage } from '@/domain/leads/commands';
import type { Lead, LeadStage } from '@/domain/leads/schema';
import { StageBadge } from '@/features/people';
import { SaveFeedback } from '@/features/shell';
import { useActor, useSave } from '@/hooks';
import { createId } from '@/services/ids';
import { spacing } from '@/theme';
import { OwnerRow } from './OwnerRow';
import { StageStepper } from './StageStepper';

interface StageCardProps {
  lead: Lead;
  personName: string;
}

interface MoveSheetProps extends StageCardProps {
  stage: LeadStage;
  reason: string;
  onChangeReason: (reason: string) => void;
  onClose: () => void;
}

function MoveSheet({ lead, personName, stage, reason, onChangeReason, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  const saver = useSave();

  async function saveMove() {
    const input = { id: lead.id, stage, reason, moveId: createId() };
    if (!(await saver.save(moveLeadStage, input, { subject: personName }))) return;
    onChangeReason('');
    onClose();
  }

  return (
    <BottomSheet
      title={t('leads.moveTo', { stage: t(`leadStages.${stage}`) })}
      onClose={onClose}
      footer={<Button fill label={t('common.save')} isBusy={saver.status !== 'idle'} onPress={saveMove} />}
    >
      <TextField
        multiline
        label={t('common.optional', { label: t('leads.reason') })}
        hint={t('leads.reasonHint')}
        value={reason}
        onChangeText={onChangeReason}
      />
      <SaveFeedback saver={saver} />
    </BottomSheet>
  );
}

export function StageCard({ lead, personName }: StageCardProps) {
  const { t } = useTranslation();
  const canMove = canManageTeam(useActor());
  const [targetStage, setTargetStage] = useState<LeadStage | null>(null);
  // Held outside the sheet, so that closing it by accident does not lose the text.
  const [reasonsByStage, setReasonsByStage] = useState<Partial<Record<LeadStage, string>>>({});
  const isLost = lead.stage === 'lost';
  return (
    <Card style={{ gap: spacing.sm }}>
      <Row wrap justify="space-between">
        <Text role="heading" aria-level={2} variant="heading">
          {t('leads.stage')}
        </Text>
        {isLost && <StageBadge stage="lost" />}
        {!isLost && canMove && (
          <Button variant="dangerLink" label={t('leads.markLost')} onPress={() => setTargetStage('lost')} />
        )}
      </Row>
      <StageStepper stage={lead.stage} onSelect={canMove ? setTargetStage : undefined} />
      {!canMove && (
        <Text variant="caption" color="caption">
          {t('leads.managersOnly')}
        </Text>
      )}
      <Divider />
      <OwnerRow lead={lead} personName={personName} />
      {targetStage && (
        <MoveSheet
          lead={lead}
          personName={personName}
          stage={targetStage}
          reason={reasonsByStage[targetStage] ?? ''}
          onChangeReason={(reason) => setReasonsByStage({ ...reasonsByStage, [targetStage]: reason })}
          onClose={() => setTargetStage(null)}
        />
      )}
      <DiscardGuard hasInput={Object.values(reasonsByStage).some((reason) => reason !== '')} />
    </Card>
  );
}
