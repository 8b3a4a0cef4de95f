import type { Product, TemplateComponent } from './schema';

/**
 * Returns `components` as a quotation uses them. A single item, or a product without components, is one line with the
 * list prices of the first component.
 */
export function listQuotedComponents(
  product: Pick<Product, 'name' | 'group'>,
  components: TemplateComponent[],
): TemplateComponent[] {
  if (product.group !== 'single' && components.length > 0) return components;
  return [{ name: product.name, ruleType: 'perKit', factor: 1, listPrices: components[0]?.listPrices ?? {} }];
}
