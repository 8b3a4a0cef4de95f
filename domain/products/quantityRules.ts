import Big from 'big.js';

export const RULE_TYPES = ['perKit', 'share', 'fixed'] as const;

export interface QuantityRule {
  ruleType: (typeof RULE_TYPES)[number];
  factor: number;
}

const isShare = (rule: QuantityRule) => rule.ruleType === 'share';

export function sumShares(rules: readonly QuantityRule[]): number {
  return rules
    .filter(isShare)
    .reduce((sum, { factor }) => sum.plus(factor), Big(0))
    .toNumber();
}

export function doSharesAddUp(rules: readonly QuantityRule[]): boolean {
  return !rules.some(isShare) || sumShares(rules) === 1;
}

/** Returns the quantity of each rule. A share rounds half up, never past the remainder, and the last takes the rest. */
export function computeRuleQuantities(rules: readonly QuantityRule[], mainQuantity: number): number[] {
  const lastShareIndex = rules.map((rule) => rule.ruleType).lastIndexOf('share');
  let remainder = mainQuantity;
  return rules.map(({ ruleType, factor }, index) => {
    if (ruleType === 'fixed') return factor;
    const product = Big(factor).times(mainQuantity);
    if (ruleType === 'perKit') return product.toNumber();
    const quantity =
      index === lastShareIndex ? remainder : Math.min(remainder, product.round(0, Big.roundHalfUp).toNumber());
    remainder -= quantity;
    return quantity;
  });
}
