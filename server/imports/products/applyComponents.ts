import { formatMoney, formatNumber } from '@/domain/numbers/formatNumber';
import { getRuleKey } from '@/domain/products/ruleKey';
import { componentsField, MAX_COMPONENT_COUNT, type Product, type Template } from '@/domain/products/schema';
import { parseRowInput, RowError, type Note } from '../notes';
import { NameIndex } from './nameIndex';
import type { BrandItem } from './productItem';

type Component = Template['components'][number];

function createRuleNote(name: string, { ruleType, factor }: Component, group: Product['group']): Note {
  const ruleKey = getRuleKey(ruleType, group);
  const style = ruleType === 'share' ? 'percent' : 'decimal';
  return {
    key: `imports.changes.${ruleKey}`,
    values: (language) => ({ name, factor: formatNumber(factor, language, { style }) }),
  };
}

function createPriceNote(name: string, currency: string, oldPrice: number | undefined, newPrice: number): Note {
  const prices = oldPrice === undefined ? [newPrice] : [oldPrice, newPrice];
  return {
    key: 'imports.changes.price',
    values: (language) => ({ name, price: prices.map((price) => formatMoney(price, currency, language)).join(' → ') }),
  };
}

function listChanges(
  group: Product['group'],
  brandName: string,
  stored: Component | undefined,
  component: Component,
): Note[] {
  const name = `${brandName} · ${component.name}`;
  const isRuleChanged = stored?.ruleType !== component.ruleType || stored.factor !== component.factor;
  // A single item is quoted as quantity × unit price, whatever its rule.
  const notes = isRuleChanged && group !== 'single' ? [createRuleNote(name, component, group)] : [];
  for (const [currency, price] of Object.entries(component.listPrices)) {
    const oldPrice = stored?.listPrices[currency];
    if (oldPrice !== price) notes.push(createPriceNote(name, currency, oldPrice, price));
  }
  return notes;
}

/** A workbook stores 75% as 0.75, so a fraction without a rule is a share. */
export function inferRuleType(factor = 1): Component['ruleType'] {
  return factor > 0 && factor < 1 ? 'share' : 'perKit';
}

function createComponent(name: string, factor = 1): Component {
  return { name, ruleType: inferRuleType(factor), factor, listPrices: {} };
}

/** Returns the name of the component that a row without one refers to. */
function getImpliedName(product: Product, stored: Component[], componentsByName: NameIndex<Component>): string {
  const [firstComponent] = stored;
  if (!firstComponent) return product.name;
  if (product.group === 'single') return firstComponent.name;
  if (componentsByName.get(product.name)) return product.name;
  if (stored.length > 1) throw new RowError({ key: 'imports.reasons.missingComponent' });
  return firstComponent.name;
}

/** Updates the `stored` components by name and appends new ones. Those that the file omits stay. */
export function applyComponents(product: Product, brand: BrandItem, stored: Component[]) {
  const cell = { field: 'brand', text: brand.name } as const;
  if (brand.components.length > MAX_COMPONENT_COUNT) {
    throw new RowError({ ...cell, key: 'validation.too_many', values: { limit: MAX_COMPONENT_COUNT } });
  }
  const components = structuredClone(stored);
  const componentsByName = new NameIndex<Component>();
  for (const component of components) componentsByName.getOrInsert(component.name, component);

  const appliedComponents = new Set<Component>();
  for (const item of brand.components) {
    const name = item.name ?? getImpliedName(product, stored, componentsByName);
    const component = componentsByName.getOrInsert(name, createComponent(name, item.factor));
    // A row without a component name can stand for one that another row names.
    if (appliedComponents.has(component))
      throw new RowError({ key: 'validation.duplicate_component', field: 'component', text: name });
    appliedComponents.add(component);
    if (!components.includes(component)) components.push(component);
    // A quotation reads only the first component of a single item.
    if (product.group === 'single' && component !== components[0])
      throw new RowError({ key: 'imports.reasons.componentOfSingleItem', field: 'component', text: name });
    component.ruleType = item.ruleType ?? component.ruleType;
    component.factor = item.factor ?? component.factor;
    Object.assign(component.listPrices, item.listPrices);
  }
  return {
    components: parseRowInput(componentsField, components, cell),
    notes: components.flatMap((component, index) => listChanges(product.group, brand.name, stored[index], component)),
  };
}
