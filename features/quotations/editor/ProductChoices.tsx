import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, NoMatchesState, Toggle } from '@/components/ui';
import { buildProductFilter } from '@/domain/products/filters';
import type { Product } from '@/domain/products/schema';
import { listCommonBrands } from '@/domain/quotations/sections';
import { runReading } from '@/domain/records/reading';
import { LoadedGate } from '@/features/shell';
import { usePaging, useRecordSelector } from '@/hooks';
import type { LocalReader } from '@/sync/localRecords';
import { spacing } from '@/theme';

/** Small, because these rows are not virtualized. */
const PAGE_SIZE = 15;

export function joinBrandNames(records: LocalReader, product: Product): string {
  return runReading(records, listCommonBrands([product]))
    .map((brand) => brand.name)
    .join(', ');
}

function selectChoices(records: LocalReader, query: string, limit: number) {
  return records.find('products', { ...buildProductFilter({ q: query }), limit }).map((product) => ({
    product,
    description: [product.category, joinBrandNames(records, product)].filter(Boolean).join(' · '),
  }));
}

interface ProductChoicesProps {
  query: string;
  productIds: string[];
  onChange: (productIds: string[]) => void;
}

export function ProductChoices({ query, productIds, onChange }: ProductChoicesProps) {
  const { t } = useTranslation();
  const { limit, loadMore } = usePaging(query, PAGE_SIZE);
  const choices = useRecordSelector(selectChoices, query, limit);

  if (choices.length === 0) {
    return (
      <LoadedGate isCompanyData>
        {query === '' ? (
          <EmptyState
            icon="box-3-line"
            title={t('quotations.noProducts')}
            message={t('quotations.noProductsMessage')}
          />
        ) : (
          <NoMatchesState />
        )}
      </LoadedGate>
    );
  }
  return (
    <Card style={{ gap: spacing.sm }}>
      {/* Keyed by index, so that a keystroke updates the rows instead of mounting new ones. */}
      {choices.map(({ product: { id, name }, description }, index) => (
        <Toggle
          key={index}
          role="checkbox"
          label={name}
          description={description}
          value={productIds.includes(id)}
          onChange={(isSelected) =>
            onChange(isSelected ? [...productIds, id] : productIds.filter((otherId) => otherId !== id))
          }
        />
      ))}
      {choices.length === limit && <Button variant="link" label={t('quotations.showMore')} onPress={loadMore} />}
    </Card>
  );
}
