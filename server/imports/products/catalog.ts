import type { Brand, Product, Template } from '@/domain/products/schema';
import type { FilterOf } from '@/domain/records/query';
import type { StoreReader } from '../../store/store';
import { iterateChunks } from '../collections';
import { NameIndex } from './nameIndex';

class NamedRecords<Item extends Brand | Product> {
  private readonly recordsById = new Map<string, Item>();
  private readonly idsByName = new NameIndex<string>();

  putRecord(record: Item): void {
    this.recordsById.set(record.id, record);
    this.idsByName.getOrInsert(record.name, record.id);
  }

  findRecord({ id = '', name }: { id?: string; name: string }): Item | undefined {
    return this.recordsById.get(id) ?? this.recordsById.get(this.idsByName.get(name) ?? '');
  }
}

export interface CatalogRecords {
  brands: Brand[];
  products: Product[];
  templates: Template[];
}

/** The brands, products and templates that one request has read or planned. */
export class Catalog {
  readonly brands = new NamedRecords<Brand>();
  readonly products = new NamedRecords<Product>();
  private readonly templatesByKey = new Map<string, Template>();

  findTemplate(productId: string, brandId: string): Template | undefined {
    return this.templatesByKey.get(`${productId}/${brandId}`);
  }

  putRecords({ brands = [], products = [], templates = [] }: Partial<CatalogRecords>): void {
    for (const brand of brands) this.brands.putRecord(brand);
    for (const product of products) this.products.putRecord(product);
    for (const template of templates) this.templatesByKey.set(`${template.productId}/${template.brandId}`, template);
  }
}

/** Loads the records that match the filters, or all records without them. */
export async function loadCatalog(
  reader: StoreReader,
  brandFilter?: FilterOf<Brand>,
  productFilter?: FilterOf<Product>,
): Promise<Catalog> {
  const catalog = new Catalog();
  // Of two records with one name, the active one is matched.
  const orderBy = { field: 'active', direction: 'desc' } as const;
  for await (const brands of iterateChunks(await reader.find('brands', { ...brandFilter, orderBy }))) {
    catalog.putRecords({ brands });
  }
  const allProducts = await reader.find('products', { ...productFilter, orderBy });
  for await (const products of iterateChunks(allProducts)) catalog.putRecords({ products });
  const where = productFilter && [{ field: 'productId', oneOf: allProducts.map(({ id }) => id) } as const];
  for await (const templates of iterateChunks(await reader.find('templates', { where }))) {
    catalog.putRecords({ templates });
  }
  return catalog;
}
