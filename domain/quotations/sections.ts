import { listQuotedComponents } from '../products/quotedComponents';
import type { Brand, Product } from '../products/schema';
import { matchFields } from '../records/query';
import { findRecord, findRecords, getRecord, type Reading } from '../records/reading';
import { applyQuantityRules } from './arithmetic';
import type { Section } from './schema';

/** Returns the active brands that every one of `products` is available in. */
export function* listCommonBrands(products: readonly Product[]): Reading<Brand[]> {
  const brands = yield* findRecords('brands', {
    where: matchFields({ active: true }),
    orderBy: { field: 'name', direction: 'asc' },
  });
  return brands.filter((brand) => products.every((product) => product.brandIds.includes(brand.id)));
}

/** A single item, or a product without a template for `brand`, gets one line that follows the main quantity. */
export function* createSection(product: Product, brand: Brand): Reading<Section> {
  const template = yield* findRecord('templates', matchFields({ productId: product.id, brandId: brand.id }));
  const components = listQuotedComponents(product, template?.components ?? []);
  return applyQuantityRules({
    productName: product.name,
    brandName: brand.name,
    group: product.group,
    templateId: template?.id ?? null,
    mainQty: 1,
    discountPct: 0,
    lines: components.map(({ name, ruleType, factor }) => ({
      componentName: name,
      qty: 0,
      qtyManual: false,
      priced: false,
      unitPrice: 0,
      ruleType,
      factor,
    })),
  });
}

/** Returns the current list price of a line, if the administrator has given one in `currency`. */
export function* findListPrice(
  { templateId, group }: Pick<Section, 'templateId' | 'group'>,
  componentName: string,
  currency: string,
): Reading<number | undefined> {
  const template = templateId ? yield* getRecord('templates', templateId) : undefined;
  const component = template?.components.find(({ name }) => group === 'single' || name === componentName);
  return component?.listPrices[currency];
}
