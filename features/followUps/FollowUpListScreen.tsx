import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, EmptyState, FloatingButton, GroupHeading, Row, SingleChoiceChips } from '@/components/ui';
import { canManageTeam } from '@/domain/access/permissions';
import { FOLLOW_UP_STATUSES, type FollowUpStatus } from '@/domain/followUps/schema';
import { DraftNotices, LoadedGate, TabScreen } from '@/features/shell';
import {
  useActor,
  useCurrentStand,
  useOwnCreation,
  usePaging,
  useRecordSelector,
  useStackNavigation,
  useWorkspace,
} from '@/hooks';
import { useDateFormatter } from '@/i18n/dates';
import { createId } from '@/services/ids';
import { spacing } from '@/theme';
import { selectFollowUpList, selectStatusCounts, type FollowUpListItem } from './followUpList';
import { FollowUpRow, SelectableFollowUpRow } from './FollowUpRow';
import { SelectionBar } from './SelectionBar';
import { useOverdueCutoff } from './useOverdue';

function EmptyList({ status, isMineOnly }: { status: FollowUpStatus; isMineOnly: boolean }) {
  const { t } = useTranslation();
  return (
    <LoadedGate>
      <EmptyState
        icon="calendar-check-line"
        title={isMineOnly ? t(`followUps.ownEmptyTitles.${status}`) : t(`followUps.emptyTitles.${status}`)}
        message={t(`followUps.emptyMessages.${status}`)}
      />
    </LoadedGate>
  );
}

export function FollowUpListScreen() {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const actor = useActor();
  const navigation = useStackNavigation();
  const { records } = useWorkspace().engine;
  const { event } = useCurrentStand();
  const [status, setStatus] = useState<FollowUpStatus>('open');
  const [isMineOnly, setIsMineOnly] = useState(!canManageTeam(actor));
  // Null outside of selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const criteria = { eventId: event.id, status, assigneeId: isMineOnly ? actor.id : undefined };
  const cutoff = useOverdueCutoff();
  // The list is sorted by due time, so it keeps its scroll position.
  useOwnCreation('followUps', (id) => {
    setStatus('open');
    if (records.get('followUps', id)?.assigneeId !== actor.id) setIsMineOnly(false);
  });
  const paging = usePaging(criteria);
  const items = useRecordSelector(selectFollowUpList, criteria, cutoff, paging.limit);
  const counts = useRecordSelector(selectStatusCounts, criteria, cutoff);

  function renderItem({ item }: { item: FollowUpListItem }) {
    if (item.kind === 'day') return <GroupHeading label={formatDay(item.id)} />;
    if (!selectedIds) return <FollowUpRow row={item} />;
    const isSelected = selectedIds.includes(item.id);
    const toggleRow = () =>
      setSelectedIds(isSelected ? selectedIds.filter((id) => id !== item.id) : [...selectedIds, item.id]);
    return <SelectableFollowUpRow row={item} isSelected={isSelected} onToggle={toggleRow} />;
  }

  const statusOptions = FOLLOW_UP_STATUSES.map((value) => ({
    value,
    label: t('common.labelWithTotal', { label: t(`followUpStatuses.${value}`), total: counts[value] }),
  }));
  const assigneeOptions = [
    { value: true, label: t('followUps.mine') },
    { value: false, label: t('followUps.everyone') },
  ];
  const toolbar = (
    <SingleChoiceChips
      isScrollable
      label={t('followUps.status')}
      options={statusOptions}
      value={status}
      onChange={setStatus}
    />
  );
  const listHeader = (
    <>
      <Row wrap justify="space-between" style={{ marginBottom: spacing.sm }}>
        <SingleChoiceChips
          label={t('followUps.assignee')}
          options={assigneeOptions}
          value={isMineOnly}
          onChange={setIsMineOnly}
        />
        {selectedIds && <Button variant="link" label={t('common.cancel')} onPress={() => setSelectedIds(null)} />}
        {!selectedIds && canManageTeam(actor) && items.length > 0 && (
          <Button variant="link" label={t('followUps.select')} onPress={() => setSelectedIds([])} />
        )}
      </Row>
      <DraftNotices routeNames={['NewFollowUp', 'EditFollowUp']} />
    </>
  );
  const footer = selectedIds && (
    <SelectionBar
      criteria={criteria}
      selectedIds={selectedIds}
      onSelect={setSelectedIds}
      onDone={() => setSelectedIds(null)}
    />
  );
  return (
    <TabScreen title={t('tabs.followUps')} layout="fill" toolbar={toolbar} footer={footer}>
      {!selectedIds && (
        <FloatingButton
          label={t('followUps.new')}
          onPress={() => navigation.navigate('NewFollowUp', { followUpId: createId() })}
        />
      )}
      <CardList
        data={items}
        extraData={selectedIds}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        paging={paging}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<EmptyList status={status} isMineOnly={isMineOnly} />}
      />
    </TabScreen>
  );
}
