import Big from 'big.js';

export const RULE_TYPES = ['perKit', 'share', 'fixed'] as const;

export interface QuantityRule {
  ruleType: (typeof RULE_TYPES)[number];
  factor: number;
}

export function doSharesAddUp(rules: readonly QuantityRule[]): boolean {
  const shares = rules.filter((rule) => rule.ruleType === 'share');
  return shares.length === 0 || shares.reduce((sum, { factor }) => sum.plus(factor), Big(0)).eq(1);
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
