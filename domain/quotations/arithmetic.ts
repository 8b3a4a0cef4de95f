import Big from 'big.js';
import { PRICE_DECIMALS } from '../numbers/decimals';
import { computeRuleQuantities, type QuantityRule } from '../products/quantityRules';
import type { Line, Section } from './schema';

type LineRule = Pick<Line, 'ruleType' | 'factor'>;
export type PricedLine = Pick<Line, 'qty' | 'priced' | 'unitPrice'>;

export interface PricedSection {
  discountPct: number;
  lines: readonly PricedLine[];
}

export function hasRule<Item extends LineRule>(line: Item): line is Item & QuantityRule {
  return line.ruleType !== null && line.factor !== null;
}

/** Returns the quantity that each line's rule gives, or undefined for a line without a rule. */
export function listRuleQuantities(lines: readonly LineRule[], mainQuantity: number): (number | undefined)[] {
  const quantities = computeRuleQuantities(lines.filter(hasRule), mainQuantity);
  return lines.map((line) => (hasRule(line) ? quantities.shift() : undefined));
}

/** Whether the section is only quantity × unit price: one line whose rule repeats the main quantity. */
export function isSingleItem(lines: readonly LineRule[]): boolean {
  return lines.length === 1 && lines.every(({ ruleType, factor }) => ruleType === 'perKit' && factor === 1);
}

/** Recomputes every quantity that has a rule and was not set by hand. */
export function applyQuantityRules(section: Section): Section {
  const quantities = listRuleQuantities(section.lines, section.mainQty);
  const lines = section.lines.map((line, index) =>
    line.qtyManual ? line : { ...line, qty: quantities[index] ?? line.qty },
  );
  return { ...section, lines };
}

const sumAmounts = (amounts: Big[]) => amounts.reduce((sum, amount) => sum.plus(amount), Big(0));
const roundAmount = (amount: Big) => amount.round(PRICE_DECIMALS, Big.roundHalfUp);
const computeExactLineTotal = (line: PricedLine) => (line.priced ? Big(line.qty).times(line.unitPrice) : Big(0));

function applyDiscount(amount: Big, discountPct: number): Big {
  return amount.times(Big(100).minus(discountPct)).times('0.01');
}

export function computeLineTotal(line: PricedLine): number {
  return roundAmount(computeExactLineTotal(line)).toNumber();
}

/** The amounts of a section as they are shown: linesTotal − discount + rounding = subtotal. */
export function computeSectionTotals({ lines, discountPct }: PricedSection) {
  const lineTotals = lines.map(computeExactLineTotal);
  const exactSum = sumAmounts(lineTotals);
  const linesTotal = sumAmounts(lineTotals.map(roundAmount));
  const subtotal = roundAmount(applyDiscount(exactSum, discountPct));
  const undiscountedSubtotal = roundAmount(exactSum);
  return {
    linesTotal: linesTotal.toNumber(),
    discount: undiscountedSubtotal.minus(subtotal).toNumber(),
    /** Not 0 only when fractional quantities give line totals with fractions of a cent. */
    rounding: undiscountedSubtotal.minus(linesTotal).toNumber(),
    subtotal: subtotal.toNumber(),
  };
}

/** The total is rounded once. `rounding` is what the shown subtotals lack to add up to it. */
export function computeTotals(sections: readonly PricedSection[]) {
  const subtotals = sections.map(({ lines, discountPct }) =>
    applyDiscount(sumAmounts(lines.map(computeExactLineTotal)), discountPct),
  );
  const total = roundAmount(sumAmounts(subtotals));
  return { total: total.toNumber(), rounding: total.minus(sumAmounts(subtotals.map(roundAmount))).toNumber() };
}
