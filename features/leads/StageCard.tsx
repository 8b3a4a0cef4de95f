import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '@/components/form';
import { BottomSheet, Button, Card, Divider, Row, Text } from '@/components/ui';
import { canManageTeam } from '@/domain/access/permissions';
import { moveLeadStage } from '@/domain/leads/commands';
import { LEAD_STAGES, type Lead, type LeadStage } from '@/domain/leads/schema';
import { noteField } from '@/domain/validation/fields';
import { StageBadge } from '@/features/people';
import { SaveFeedback } from '@/features/shell';
import { reportDraftError, useActor, useDraftForm, useWorkspace } from '@/hooks';
import { createId } from '@/services/ids';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { OwnerRow } from './OwnerRow';
import { StageStepper } from './StageStepper';

interface StageCardProps {
  lead: Lead;
  personName: string;
}

interface MoveSheetProps {
  leadId: string;
  personName: string;
  stage: LeadStage;
  onClose: () => void;
}

const moveFormSchema = z.object({ reason: noteField });

function MoveSheet({ leadId, personName, stage, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  const draftKey = `stageMove/${leadId}/${stage}`;
  const title = t('leads.moveTo', { stage: t(`leadStages.${stage}`) });
  const { form, saver } = useDraftForm({
    schema: moveFormSchema,
    initialValues: { reason: '' },
    draftKey,
    getSubject: () => `${personName} · ${title}`,
  });

  const saveMove = form.handleSubmit(async ({ reason }) => {
    const input = { id: leadId, stage, reason, moveId: createId() };
    if (await saver.save(moveLeadStage, input, { subject: personName })) onClose();
  });

  function leaveSheet() {
    drafts.close(draftKey).catch(reportDraftError);
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={leaveSheet}
      header={<SaveFeedback saver={saver} />}
      footer={<Button fill label={t('common.save')} isBusy={saver.status !== 'idle'} onPress={() => saveMove()} />}
    >
      <FormTextField
        multiline
        form={form}
        name="reason"
        label={t('common.optional', { label: t('leads.reason') })}
        hint={t('leads.reasonHint')}
      />
    </BottomSheet>
  );
}

export function StageCard({ lead, personName }: StageCardProps) {
  const { t } = useTranslation();
  const canMove = canManageTeam(useActor());
  const navigation = useNavigation<ScreenProps<'Lead'>['navigation']>();
  // The stage is a route parameter, so that the draft of its reason reopens the sheet. A link can hold any value.
  const { params } = useRoute<ScreenProps<'Lead'>['route']>();
  const targetStage = LEAD_STAGES.find((stage) => stage === params.targetStage);
  const setTargetStage = (stage: LeadStage | undefined) => navigation.setParams({ targetStage: stage });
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
      {targetStage && canMove && (
        <MoveSheet
          key={targetStage}
          leadId={params.leadId}
          personName={personName}
          stage={targetStage}
          onClose={() => setTargetStage(undefined)}
        />
      )}
    </Card>
  );
}
