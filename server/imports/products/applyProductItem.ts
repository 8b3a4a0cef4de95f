import { randomUUID } from 'node:crypto';
import type { ImportOutcome } from '@/domain/imports/schema';
import { buildProductKeys } from '@/domain/products/productKeys';
import { productFieldsSchema, type Product } from '@/domain/products/schema';
import { UNCOMMITTED_VERSION } from '@/domain/records/syncedRecord';
import { haveSameSpelling } from '@/domain/text/search';
import { createChangeNote, RowError, createTextNote, parseRowInput, type Note } from '../notes';
import { applyComponents, inferRuleType } from './applyComponents';
import type { Catalog, CatalogRecords } from './catalog';
import type { ProductItem } from './productItem';

interface AppliedProduct {
  outcome: ImportOutcome;
  notes: Note[];
  /** The new and changed records. */
  records: CatalogRecords;
}

function inferGroup({ name: productName, brands }: ProductItem): Product['group'] {
  const allComponents = brands.flatMap(({ components }) => components);
  if (allComponents.some(({ ruleType, factor }) => (ruleType ?? inferRuleType(factor)) === 'share')) return 'implant';
  return allComponents.some(({ name }) => name && !haveSameSpelling(name, productName)) ? 'kit' : 'single';
}

function buildProduct(item: ProductItem, stored: Product | undefined, catalog: Catalog): Product {
  const itemBrandIds = item.brands.map((brand) => catalog.brands.findRecord(brand)?.id ?? brand.id);
  if (new Set(itemBrandIds).size < itemBrandIds.length)
    throw new RowError({ key: 'validation.invalid_value', field: 'brand' });
  const brandIds = [...new Set([...(stored?.brandIds ?? []), ...itemBrandIds])];
  const keepsCategory = stored && (!item.category || haveSameSpelling(item.category, stored.category));
  const fields = parseRowInput(productFieldsSchema, {
    name: stored?.name ?? item.name,
    category: keepsCategory ? stored.category : item.category,
    group: item.group ?? stored?.group ?? inferGroup(item),
    active: item.active ?? stored?.active ?? true,
    brandIds: parseRowInput(productFieldsSchema.shape.brandIds, brandIds, { field: 'brand' }),
  });
  return {
    ...fields,
    id: stored?.id ?? item.id,
    version: UNCOMMITTED_VERSION,
    ...buildProductKeys(fields),
  };
}

function listChanges(stored: Product | undefined, { category, group, active }: Product): Note[] {
  const notes: Note[] = [];
  if (category !== stored?.category) notes.push(createChangeNote('category', stored?.category ?? null, category));
  if (group !== stored?.group) notes.push({ key: `imports.groups.${group}`, field: 'group' });
  if (active !== (stored?.active ?? true)) notes.push({ key: active ? 'imports.yes' : 'imports.no', field: 'active' });
  return notes;
}

/** Returns the records that importing `item` writes. The preview and the run both call this. */
export function applyProductItem(item: ProductItem, catalog: Catalog): AppliedProduct {
  const stored = catalog.products.findRecord(item);
  const product = buildProduct(item, stored, catalog);
  const notes = listChanges(stored, product);
  const isProductChanged = notes.length > 0 || product.brandIds.length !== stored?.brandIds.length;
  const records: CatalogRecords = { brands: [], products: isProductChanged ? [product] : [], templates: [] };

  for (const brandItem of item.brands) {
    const storedBrand = catalog.brands.findRecord(brandItem);
    const brand = storedBrand ?? { id: brandItem.id, version: UNCOMMITTED_VERSION, name: brandItem.name, active: true };
    if (!storedBrand) {
      records.brands.push(brand);
      notes.push({ key: 'writes.createBrand', values: { subject: brand.name } });
    } else if (!stored?.brandIds.includes(brand.id)) {
      notes.push(createTextNote(brand.name, 'brand'));
    }
    if (brandItem.components.length === 0) continue;

    const template = catalog.findTemplate(product.id, brand.id);
    const { components, notes: componentNotes } = applyComponents(product, brandItem, template?.components ?? []);
    if (componentNotes.length === 0) continue;
    const id = template?.id ?? randomUUID();
    records.templates.push({ id, version: UNCOMMITTED_VERSION, productId: product.id, brandId: brand.id, components });
    notes.push(...componentNotes);
  }
  if (!stored) return { outcome: 'added', notes, records };
  return { outcome: notes.length > 0 ? 'updated' : 'unchanged', notes, records };
}
