import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceSheet, Row, showToast, Text, type Option } from '@/components/ui';
import { canManageTeam } from '@/domain/access/permissions';
import { changeLeadOwner } from '@/domain/leads/commands';
import type { Lead } from '@/domain/leads/schema';
import { useMemberOptions } from '@/features/members';
import { useActor, useQueueCommand, useRecord } from '@/hooks';

export function OwnerRow({ lead, personName }: { lead: Lead; personName: string }) {
  const { t } = useTranslation();
  const canChange = canManageTeam(useActor());
  const queueCommand = useQueueCommand();
  const memberOptions = useMemberOptions();
  const owner = useRecord('users', lead.ownerId);
  const [isChoosing, setIsChoosing] = useState(false);

  async function changeOwner({ value: ownerId, label: name }: Option) {
    const write = await queueCommand(changeLeadOwner, { id: lead.id, ownerId }, { subject: personName });
    if (write) showToast({ message: t('leads.ownerChanged', { name }) });
  }

  return (
    <Row wrap justify="space-between">
      <Text variant="small" color="secondaryText">
        {t('leads.ownedBy', { name: owner?.displayName })}
      </Text>
      {canChange && (
        <Button
          variant="link"
          label={t('leads.change')}
          aria-label={t('leads.changeOwner')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <ChoiceSheet
          title={t('leads.changeOwner')}
          options={memberOptions}
          value={lead.ownerId}
          onChoose={changeOwner}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Row>
  );
}
