import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import type { Section } from '@/domain/quotations/schema';
import { createSection } from '@/domain/quotations/sections';
import { runReading } from '@/domain/records/reading';
import { useWorkspace } from '@/hooks';
import type { LocalReader } from '@/sync/localRecords';
import type { CatalogItem } from '@/types/navigation/quotations';

function createCatalogSection(records: LocalReader, { productId = '', brandId = '' }: Partial<CatalogItem>) {
  const product = records.get('products', productId);
  const brand = records.get('brands', brandId);
  return product && brand && runReading(records, createSection(product, brand));
}

/** Calls `onAdd` once with the section of `item`. Returns whether there is one. */
export function useCatalogSection(item: Partial<CatalogItem>, onAdd: (sections: Section[]) => void): boolean {
  const { t } = useTranslation();
  const { records } = useWorkspace().engine;
  const [section] = useState(() => createCatalogSection(records, item));
  const addSection = useEffectEvent(() => {
    if (!section) return;
    onAdd([section]);
    // The section may be below the visible part of the form.
    showToast({ message: t('quotations.added', { name: section.productName }) });
  });
  useEffect(() => addSection(), []);
  return section !== undefined;
}
