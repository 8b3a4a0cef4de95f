import type { Brand, Product, Template } from '@/domain/products/schema';
import { listSpellings } from '@/domain/text/search';
import { iterateChunks } from '../../iterateChunks';
import { findByKeys } from '../../store/lookupDigests';
import { findByIds } from '../../store/reads';
import type { StoreReader } from '../../store/store';
import { NameIndex } from './nameIndex';

interface Reference {
  id?: string;
  name: string;
}

/** Of two records with one name, the active one is matched. The id keeps the choice the same in every request. */
function compareActiveFirst(left: Brand | Product, right: Brand | Product): number {
  return Number(right.active) - Number(left.active) || left.id.localeCompare(right.id);
}

class NamedRecords<Item extends Brand | Product> {
  private readonly recordsById = new Map<string, Item>();
  private readonly idsByName = new NameIndex<string>();

  putRecord(record: Item): void {
    this.recordsById.set(record.id, record);
    this.idsByName.getOrInsert(record.name, record.id);
  }

  findRecord({ id = '', name }: Reference): Item | undefined {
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

/** Loads all brands, and the products that have the id or name of one of `references` with their templates. */
export async function loadCatalog(reader: StoreReader, references: Reference[]): Promise<Catalog> {
  const catalog = new Catalog();
  catalog.putRecords({ brands: (await reader.find('brands', {})).sort(compareActiveFirst) });
  for await (const chunk of iterateChunks(references)) {
    const ids = chunk.flatMap(({ id }) => id ?? []);
    const spellings = chunk.flatMap(({ name }) => listSpellings(name));
    const products = [
      ...(await findByIds(reader, 'products', ids)),
      ...(await findByKeys(reader, 'products', spellings)),
    ];
    const templates = await reader.find('templates', {
      where: [{ field: 'productId', oneOf: products.map(({ id }) => id) }],
    });
    catalog.putRecords({ products: products.sort(compareActiveFirst), templates });
  }
  return catalog;
}
