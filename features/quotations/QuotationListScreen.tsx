import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HiddenDuringSearch } from '@/components/layout';
import { CardList, EmptyState, FloatingButton, NoMatchesState, SearchField } from '@/components/ui';
import { useStartCapture } from '@/features/capture';
import { DraftNotices, LoadedGate, TabScreen } from '@/features/shell';
import { useCurrentStand, useOwnCreation, usePaging, useRecordSelector, useStackNavigation } from '@/hooks';
import { spacing } from '@/theme';
import { selectQuotationList, type QuotationListItem } from './quotationList';
import { QuotationRow, RevisionRow } from './QuotationRows';

function ListItem({ item: { kind, quotation } }: { item: QuotationListItem }) {
  const navigation = useStackNavigation();
  const openQuotation = () => navigation.navigate('Quotation', { quotationId: quotation.id });
  if (kind === 'latest') return <QuotationRow quotation={quotation} onPress={openQuotation} />;
  return (
    <View style={{ paddingLeft: spacing.xl }}>
      <RevisionRow quotation={quotation} onPress={openQuotation} />
    </View>
  );
}

export function QuotationListScreen() {
  const { t } = useTranslation();
  const { event } = useCurrentStand();
  const startCapture = useStartCapture('quotation');
  const [query, setQuery] = useState('');
  const criteria = { eventId: event.id, q: query };
  const createdId = useOwnCreation('quotations', () => setQuery(''));
  const paging = usePaging({ criteria, createdId });
  const items = useRecordSelector(selectQuotationList, criteria, paging.limit);

  const emptyState =
    query === '' ? (
      <EmptyState icon="file-list-3-line" title={t('quotations.emptyTitle')} message={t('quotations.emptyMessage')} />
    ) : (
      <NoMatchesState />
    );
  return (
    <TabScreen
      title={t('tabs.quotes')}
      layout="fill"
      toolbar={<SearchField placeholder={t('quotations.searchPlaceholder')} value={query} onChange={setQuery} />}
    >
      <HiddenDuringSearch query={query}>
        <FloatingButton label={t('quotations.new')} onPress={startCapture} />
      </HiddenDuringSearch>
      <CardList
        data={items}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <ListItem item={item} />}
        paging={paging}
        ListHeaderComponent={<DraftNotices routeNames={['NewQuotation', 'EditQuotation', 'ReviseQuotation']} />}
        ListEmptyComponent={<LoadedGate>{emptyState}</LoadedGate>}
      />
    </TabScreen>
  );
}
