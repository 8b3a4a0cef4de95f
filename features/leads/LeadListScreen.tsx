import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HiddenDuringSearch } from '@/components/layout';
import { CardList, ChipRow, EmptyState, FloatingButton, NoMatchesState, SearchField, Stack } from '@/components/ui';
import { canManageTeam } from '@/domain/access/permissions';
import type { LeadCriteria } from '@/domain/leads/filters';
import { useStartCapture } from '@/features/capture';
import { DraftNotices, LoadedGate, TabScreen } from '@/features/shell';
import { useActor, useCurrentStand, useOwnCreation, usePaging, useRecordSelector } from '@/hooks';
import { spacing } from '@/theme';
import { OrderToggle, OwnerFilter, StageFilter } from './LeadFilters';
import { selectLeadList } from './leadList';
import { LeadRow } from './LeadRow';

function EmptyList({ criteria: { q, stage, ownerId }, isManager }: { criteria: LeadCriteria; isManager: boolean }) {
  const { t } = useTranslation();
  if (q || stage || ownerId) return <NoMatchesState />;
  return (
    <EmptyState
      icon="user-star-line"
      title={isManager ? t('leads.emptyTitle') : t('leads.ownEmptyTitle')}
      message={t('leads.emptyMessage')}
    />
  );
}

export function LeadListScreen() {
  const { t } = useTranslation();
  const isManager = canManageTeam(useActor());
  const { event } = useCurrentStand();
  const startCapture = useStartCapture('lead');
  const [filters, setFilters] = useState<Partial<LeadCriteria>>({});
  const criteria = { ...filters, eventId: event.id };
  const createdId = useOwnCreation('leads', () => setFilters({}));
  const paging = usePaging({ criteria, createdId });
  const rows = useRecordSelector(selectLeadList, criteria, paging.limit);
  const changeFilters = (patch: Partial<LeadCriteria>) => setFilters((previous) => ({ ...previous, ...patch }));

  const toolbar = (
    <>
      <SearchField
        placeholder={t('capture.searchPlaceholder')}
        value={filters.q ?? ''}
        onChange={(q) => changeFilters({ q })}
      />
      <HiddenDuringSearch query={filters.q}>
        <StageFilter criteria={criteria} onChange={changeFilters} />
      </HiddenDuringSearch>
    </>
  );
  const hasListOptions = rows.length > 0 || filters.ownerId !== undefined;
  const listHeader = (
    <Stack gap="sm" style={{ marginBottom: spacing.sm }}>
      {hasListOptions && (
        <HiddenDuringSearch query={filters.q}>
          <ChipRow isScrollable label={t('leads.listOptions')}>
            {isManager && <OwnerFilter criteria={criteria} onChange={changeFilters} />}
            <OrderToggle criteria={criteria} onChange={changeFilters} />
          </ChipRow>
        </HiddenDuringSearch>
      )}
      <DraftNotices routeNames={['NewLead', 'Lead']} />
    </Stack>
  );
  return (
    <TabScreen title={t('tabs.leads')} layout="fill" toolbar={toolbar}>
      <HiddenDuringSearch query={filters.q}>
        <FloatingButton label={t('leads.new')} onPress={startCapture} />
      </HiddenDuringSearch>
      <CardList
        data={rows}
        renderItem={({ item }) => <LeadRow row={item} />}
        paging={paging}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <LoadedGate>
            <EmptyList criteria={criteria} isManager={isManager} />
          </LoadedGate>
        }
      />
    </TabScreen>
  );
}
