import type { CatalogFile } from '@/domain/catalogFiles/schema';
import { buildProductFilter } from '@/domain/products/filters';
import { listCategories } from '@/domain/products/productKeys';
import type { Brand, Product } from '@/domain/products/schema';
import { matchFields } from '@/domain/records/query';
import { buildSearchText, foldText } from '@/domain/text/search';
import type { LocalReader } from '@/sync/localRecords';
import { selectCatalogFiles } from './files/catalogFiles';
import { selectActiveBrands } from './products/productDetails';

/** Keeps the first products on screen below the PDF materials. */
const PREVIEW_FILE_COUNT = 3;

export type CatalogSection = 'materials' | 'products';

export interface CatalogCriteria {
  eventId: string;
  q: string;
  /** Undefined lists both sections. */
  section?: CatalogSection;
  category?: string;
}

export type CatalogListItem =
  | { kind: 'heading'; id: CatalogSection }
  | { kind: 'file'; id: string; file: CatalogFile }
  | { kind: 'moreFiles'; id: 'moreFiles'; fileCount: number }
  | { kind: 'product'; id: string; product: Product; brands: Brand[] }
  | { kind: 'noProducts'; id: 'noProducts' };

function listFileItems(records: LocalReader, { eventId, q }: CatalogCriteria): CatalogListItem[] {
  const words = foldText(q).split(' ');
  return selectCatalogFiles(records, eventId)
    .filter((file) => words.every((word) => buildSearchText(file.title).includes(word)))
    .map((file) => ({ kind: 'file', id: file.id, file }));
}

function listProductItems(records: LocalReader, criteria: CatalogCriteria, limit: number): CatalogListItem[] {
  return records.find('products', { ...buildProductFilter(criteria), limit }).map((product) => ({
    kind: 'product',
    id: product.id,
    product,
    brands: selectActiveBrands(records, product.brandIds),
  }));
}

/** `limit` applies to the products. */
export function selectCatalogList(records: LocalReader, criteria: CatalogCriteria, limit: number): CatalogListItem[] {
  if (criteria.section === 'materials') return listFileItems(records, criteria);
  const productItems = listProductItems(records, criteria, limit);
  if (criteria.section === 'products') return productItems;

  const fileItems = listFileItems(records, criteria);
  const items: CatalogListItem[] = [];
  if (fileItems.length > 0) items.push({ kind: 'heading', id: 'materials' }, ...fileItems.slice(0, PREVIEW_FILE_COUNT));
  if (fileItems.length > PREVIEW_FILE_COUNT)
    items.push({ kind: 'moreFiles', id: 'moreFiles', fileCount: fileItems.length });
  if (productItems.length > 0) return [...items, { kind: 'heading', id: 'products' }, ...productItems];
  return criteria.q === '' ? [...items, { kind: 'noProducts', id: 'noProducts' }] : items;
}

export function selectCategories(records: LocalReader, language: string): string[] {
  const products = records.find('products', { where: matchFields({ active: true }) });
  return listCategories(products).sort(new Intl.Collator(language).compare);
}
