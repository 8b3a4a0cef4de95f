import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ConfirmSheet, Toggle } from '@/components/ui';
import { addEventMember, removeEventMember } from '@/domain/events/commands';
import { isEventCreator } from '@/domain/events/members';
import type { FairEvent } from '@/domain/events/schema';
import type { User } from '@/domain/users/schema';
import { useQueueCommand } from '@/hooks';
import { spacing } from '@/theme';

export function MemberRow({ user, event }: { user: User; event: FairEvent }) {
  const { t } = useTranslation();
  const queueCommand = useQueueCommand();
  const [isConfirming, setIsConfirming] = useState(false);
  const isCreator = isEventCreator(user, event);
  const membership = { id: event.id, userId: user.id };
  const options = { subject: `${user.displayName}, ${event.name}` };
  const details = [
    t(`roles.${user.role}`),
    user.status !== 'active' && t(`admin.members.statuses.${user.status}`),
    isCreator ? t('admin.members.creator') : user.email,
  ];

  function removeMember() {
    setIsConfirming(false);
    return queueCommand(removeEventMember, membership, options);
  }

  return (
    <Card style={{ paddingVertical: spacing.sm }}>
      <Toggle
        role="checkbox"
        label={user.displayName}
        description={details.filter(Boolean).join(' · ')}
        value={isCreator || event.memberIds.includes(user.id)}
        disabled={isCreator}
        onChange={(isMember) =>
          isMember ? void queueCommand(addEventMember, membership, options) : setIsConfirming(true)
        }
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('admin.members.removeTitle', { name: user.displayName })}
          message={t('admin.members.removeMessage')}
          confirmLabel={t('admin.remove')}
          onConfirm={removeMember}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
