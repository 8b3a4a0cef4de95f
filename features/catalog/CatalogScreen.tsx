import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HiddenDuringSearch } from '@/components/layout';
import {
  Button,
  CardList,
  EmptyState,
  GroupHeading,
  NoMatchesState,
  SearchField,
  SingleChoiceChips,
  type Option,
} from '@/components/ui';
import { isAdministrator } from '@/domain/access/permissions';
import { LoadedGate, TabScreen } from '@/features/shell';
import { useActor, useCurrentStand, usePaging, useRecordSelector } from '@/hooks';
import { spacing } from '@/theme';
import {
  selectCatalogList,
  selectCategories,
  type CatalogCriteria,
  type CatalogListItem,
  type CatalogSection,
} from './catalogList';
import { CatalogFileRow } from './files/CatalogFileRow';
import { PrepareForFairRow } from './preparation/PrepareForFairRow';
import { ProductRow } from './products/ProductRow';

// Symbols, because any string can be the name of a category.
const ALL_CHIP = Symbol('all');
const MATERIALS_CHIP = Symbol('materials');

type ChipValue = typeof ALL_CHIP | typeof MATERIALS_CHIP | string;

function getChipCriteria(chip: ChipValue): Pick<CatalogCriteria, 'section' | 'category'> {
  if (chip === ALL_CHIP) return {};
  return chip === MATERIALS_CHIP ? { section: 'materials' } : { section: 'products', category: chip };
}

function EmptySection({ section }: { section: CatalogSection }) {
  const { t } = useTranslation();
  const actor = useActor();
  return (
    <LoadedGate isCompanyData>
      <EmptyState
        icon={section === 'products' ? 'book-open-line' : 'file-pdf-2-line'}
        title={t(`catalog.emptyTitles.${section}`)}
        message={t(isAdministrator(actor) ? 'catalog.emptyMessageAdmin' : 'catalog.emptyMessage')}
      />
    </LoadedGate>
  );
}

function NoMatches() {
  return (
    <LoadedGate isCompanyData>
      <NoMatchesState />
    </LoadedGate>
  );
}

function CatalogItem({ item, onShowAllFiles }: { item: CatalogListItem; onShowAllFiles: () => void }) {
  const { t } = useTranslation();
  switch (item.kind) {
    case 'heading':
      return <GroupHeading label={t(`catalog.sections.${item.id}`)} />;
    case 'file':
      return <CatalogFileRow file={item.file} />;
    case 'moreFiles':
      return (
        <Button variant="link" label={t('catalog.showAllFiles', { total: item.fileCount })} onPress={onShowAllFiles} />
      );
    case 'product':
      return <ProductRow product={item.product} brands={item.brands} />;
    case 'noProducts':
      return <EmptySection section="products" />;
  }
}

export function CatalogScreen() {
  const { t, i18n } = useTranslation();
  const { event } = useCurrentStand();
  const [query, setQuery] = useState('');
  const [selectedChip, setSelectedChip] = useState<ChipValue>(ALL_CHIP);
  const categories = useRecordSelector(selectCategories, i18n.language);
  const chipOptions: Option<ChipValue>[] = [
    { value: ALL_CHIP, label: t('common.all') },
    { value: MATERIALS_CHIP, label: t('catalog.sections.materials') },
    ...categories.map((category) => ({ value: category, label: category })),
  ];
  // The selected category disappears with its last product.
  const chip = chipOptions.some(({ value }) => value === selectedChip) ? selectedChip : ALL_CHIP;
  const criteria = { eventId: event.id, q: query.trim(), ...getChipCriteria(chip) };
  const isSearch = criteria.q !== '';
  const paging = usePaging(criteria);
  const items = useRecordSelector(selectCatalogList, criteria, paging.limit);

  const toolbar = (
    <>
      <SearchField placeholder={t('catalog.searchPlaceholder')} value={query} onChange={setQuery} />
      <HiddenDuringSearch query={query}>
        <SingleChoiceChips<ChipValue>
          isScrollable
          label={t('catalog.category')}
          options={chipOptions}
          value={chip}
          onChange={setSelectedChip}
        />
      </HiddenDuringSearch>
    </>
  );
  return (
    <TabScreen title={t('tabs.catalog')} layout="fill" toolbar={toolbar}>
      <CardList
        data={items}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <CatalogItem item={item} onShowAllFiles={() => setSelectedChip(MATERIALS_CHIP)} />}
        paging={paging}
        ListHeaderComponent={chip === ALL_CHIP && !isSearch ? <PrepareForFairRow /> : null}
        ListHeaderComponentStyle={{ paddingBottom: spacing.md }}
        ListEmptyComponent={isSearch ? <NoMatches /> : <EmptySection section={criteria.section ?? 'products'} />}
      />
    </TabScreen>
  );
}
