import Big from 'big.js';
import { computeLineTotal, computeTotals } from '../quotations/arithmetic';
import { computeRuleQuantities } from './quantityRules';
import type { TemplateComponent } from './schema';

interface TemplatePreview {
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

/** Returns the section that `components` give for `mainQuantity` with every line at its list price. */
export function previewTemplate(
  components: TemplateComponent[],
  mainQuantity: number,
  currency: string,
): TemplatePreview {
  const quantities = computeRuleQuantities(components, mainQuantity);
  const lines = components.map(({ name, listPrices }, index) => ({
    name,
    qty: quantities[index] ?? 0,
    priced: currency in listPrices,
    unitPrice: listPrices[currency] ?? 0,
  }));
  return {
    lines: lines.map((line) => ({
      name: line.name,
      quantity: line.qty,
      amount: line.priced ? computeLineTotal(line) : null,
    })),
    total: lines.some((line) => line.priced) ? computeTotals([{ discountPct: 0, lines }]).total : null,
  };
}
