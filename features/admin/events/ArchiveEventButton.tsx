import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '@/components/ui';
import { updateEvent } from '@/domain/events/commands';
import type { FairEvent } from '@/domain/events/schema';
import { useQueueCommand } from '@/hooks';

/** Archives `event` after a confirmation, or restores an archived one. */
export function ArchiveEventButton({ event }: { event: FairEvent }) {
  const { t } = useTranslation();
  const queueCommand = useQueueCommand();
  const [isConfirming, setIsConfirming] = useState(false);

  function setArchived(archived: boolean) {
    setIsConfirming(false);
    return queueCommand(updateEvent, { id: event.id, archived }, { subject: event.name });
  }

  if (event.archived) {
    return (
      <Button
        variant="secondary"
        icon="inbox-unarchive-line"
        label={t('admin.events.restore')}
        onPress={() => setArchived(false)}
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="archive-line"
        label={t('admin.events.archive')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('admin.events.archiveTitle', { name: event.name })}
          message={t('admin.events.archiveMessage')}
          confirmLabel={t('admin.events.confirmArchive')}
          onConfirm={() => setArchived(true)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
