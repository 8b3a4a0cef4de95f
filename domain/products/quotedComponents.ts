import type { Product, TemplateComponent } from './schema';

/** Returns `components` as a quotation uses them: a single item is one line, with the first component's list prices. */
export function listQuotedComponents(
  product: Pick<Product, 'name' | 'group'>,
  components: TemplateComponent[],
): TemplateComponent[] {
  if (product.group !== 'single') return components;
  return [{ name: product.name, ruleType: 'perKit', factor: 1, listPrices: components[0]?.listPrices ?? {} }];
}
