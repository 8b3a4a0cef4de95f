import Big from 'big.js';
import { PRICE_DECIMALS } from '../numbers/decimals';
import { computeRuleQuantities } from './quantityRules';
import type { TemplateComponent } from './schema';

export interface TemplatePreview {
  /** `amount` is null for a component without a list price in the currency. */
  lines: { name: string; quantity: number; amount: number | null }[];
  /** Null when no component has a list price in the currency. */
  total: number | null;
}

export function convertFactorToPercent(factor: number): number {
  return Big(factor).times(100).toNumber();
}

export function convertPercentToFactor(percent: number): number {
  return Big(percent).div(100).toNumber();
}

function roundAmount(amount: Big): number {
  return amount.round(PRICE_DECIMALS, Big.roundHalfUp).toNumber();
}

/** Returns the section that `components` give for `mainQuantity` with every line at its list price. */
export function previewTemplate(
  components: TemplateComponent[],
  mainQuantity: number,
  currency: string,
): TemplatePreview {
  const quantities = computeRuleQuantities(components, mainQuantity);
  const lines = components.map(({ name, listPrices }, index) => {
    const quantity = quantities[index] ?? 0;
    const listPrice = listPrices[currency];
    return { name, quantity, amount: listPrice === undefined ? null : Big(listPrice).times(quantity) };
  });
  const amounts = lines.flatMap(({ amount }) => amount ?? []);
  return {
    lines: lines.map((line) => ({ ...line, amount: line.amount && roundAmount(line.amount) })),
    total: amounts.length === 0 ? null : roundAmount(amounts.reduce((sum, amount) => sum.plus(amount))),
  };
}
