import { useTranslation } from 'react-i18next';
import { CardList, EmptyState } from '@/components/ui';
import { FIGURE_COLLECTIONS, isFigure } from '@/domain/overview/figures';
import { ConversationRow } from '@/features/conversations';
import { LeadRow } from '@/features/leads';
import { QuotationRow } from '@/features/quotations';
import { LoadedGate, MissingRecordScreen, Screen } from '@/features/shell';
import { useCurrentStand, usePaging, useRecordSelector, useStackNavigation } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { FigureListHeader } from './FigureListHeader';
import { selectFigureList, type FigureListItem, type FigureSelection } from './selectors';
import { useEventTime } from './useEventTime';

const TITLE_KEYS = { conversations: 'conversations.title', leads: 'tabs.leads', quotations: 'tabs.quotes' } as const;

function FigureListRow({ item }: { item: FigureListItem }) {
  const navigation = useStackNavigation();
  const { formatDayAndTime } = useEventTime();
  switch (item.kind) {
    case 'conversation':
      return <ConversationRow row={item.row} timeLabel={formatDayAndTime(item.row.conversation.createdAt, '\n')} />;
    case 'lead':
      return <LeadRow row={item.row} timeLabel={formatDayAndTime(item.row.lead.lastActivityAt, '\n')} />;
    case 'quotation':
      return (
        <QuotationRow
          quotation={item.quotation}
          timeLabel={formatDayAndTime(item.quotation.updatedAt)}
          onPress={() => navigation.navigate('Quotation', { quotationId: item.id })}
        />
      );
  }
}

function FigureList({ selection }: { selection: FigureSelection }) {
  const { t } = useTranslation();
  const { event } = useCurrentStand();
  const criteria = { ...selection, eventId: event.id, timeZone: event.timeZone };
  const paging = usePaging(criteria);
  const { items, totalCount } = useRecordSelector(selectFigureList, criteria, paging.limit);
  return (
    <Screen title={t(TITLE_KEYS[FIGURE_COLLECTIONS[selection.figure]])} layout="fill">
      <CardList
        data={items}
        renderItem={({ item }) => <FigureListRow item={item} />}
        paging={paging}
        ListHeaderComponent={<FigureListHeader selection={selection} count={totalCount} />}
        ListEmptyComponent={
          <LoadedGate>
            <EmptyState
              icon="inbox-line"
              title={t('overview.emptyListTitle')}
              message={t('overview.emptyListMessage')}
            />
          </LoadedGate>
        }
      />
    </Screen>
  );
}

export function FigureListScreen({ route }: ScreenProps<'OverviewList'>) {
  const { t } = useTranslation();
  const { figure, group, day } = route.params;
  if (!isFigure(figure)) return <MissingRecordScreen title={t('overview.title')} />;
  return <FigureList selection={{ figure, group, day }} />;
}
