import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ConfirmSheet, IconBox, ListRowContent, Notice, Row, Text } from '@/components/ui';
import type { RefusalBody } from '@/domain/protocol/http';
import {
  CurrentStandContext,
  formatRefusal,
  reportDraftError,
  showErrorToast,
  useObservable,
  useRecord,
  useOpenDraftForm,
  useWorkspace,
} from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import type { Draft } from '@/sync/drafts';
import type { QueuedWrite } from '@/sync/queuedWrite';
import { listDependents } from '@/sync/writeDependencies';
import { describeWrite } from './describeWrite';

function DiscardSheet({ write, onClose }: { write: QueuedWrite; onClose: () => void }) {
  const { t } = useTranslation();
  const { engine } = useWorkspace();
  const dependents = listDependents(useObservable(engine.queue.writes), write);
  return (
    <ConfirmSheet
      isDestructive
      title={t('sync.discardTitle')}
      message={t('sync.discardMessage', { description: describeWrite(write) })}
      confirmLabel={t('common.discard')}
      onConfirm={() => engine.discardWrite(write.id).catch(showErrorToast)}
      onClose={onClose}
    >
      {dependents.length > 0 && (
        <Notice tone="warning" message={t('sync.discardDependents', { count: dependents.length })} />
      )}
      {dependents.map((dependent) => (
        <Text key={dependent.id} variant="small">{`• ${describeWrite(dependent)}`}</Text>
      ))}
    </ConfirmSheet>
  );
}

export function ProblemCard({ write, problem }: { write: QueuedWrite; problem: RefusalBody }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const openDraftForm = useOpenDraftForm();
  const { engine, drafts } = useWorkspace();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const event = useRecord('events', write.eventId);
  const currentEventId = use(CurrentStandContext)?.event.id;
  const isOtherEvent = write.eventId !== null && write.eventId !== currentEventId;
  const { draft } = write;

  function editWrite({ route, ...fields }: Draft) {
    drafts
      .save({ ...fields, route, isOpen: true, replacedWriteId: write.id, isUnchangedCopy: true })
      .catch(reportDraftError);
    openDraftForm(route);
  }

  return (
    <Card testID="sync-problem">
      <ListRowContent
        title={describeWrite(write)}
        details={[formatDayAndTime(write.queuedAt), event?.name]}
        leading={<IconBox icon="error-warning-line" tone="error" />}
      />
      <Notice tone="error" message={formatRefusal(problem) || t('errors.repeated_failure')} />
      {draft && isOtherEvent && event && (
        <Text variant="caption" color="caption">
          {t('sync.switchToEdit', { event: event.name })}
        </Text>
      )}
      <Row wrap>
        {draft && !isOtherEvent && (
          <Button fill variant="secondary" label={t('common.edit')} onPress={() => editWrite(draft)} />
        )}
        <Button
          fill
          variant="secondary"
          label={t('common.retry')}
          onPress={() => engine.retryWrite(write.id).catch(showErrorToast)}
        />
        <Button fill variant="danger" label={t('common.discard')} onPress={() => setIsDiscarding(true)} />
      </Row>
      {isDiscarding && <DiscardSheet write={write} onClose={() => setIsDiscarding(false)} />}
    </Card>
  );
}
