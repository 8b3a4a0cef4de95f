import { describe, expect, it } from 'vitest';
import { convertFactorToPercent, convertPercentToFactor, previewTemplate } from './templatePreview';

const COMPONENTS = [
  { name: 'Straight abutment', ruleType: 'share', factor: 0.75, listPrices: { EUR: 19.9, TRY: 1000 } },
  { name: 'Angled abutment', ruleType: 'share', factor: 0.25, listPrices: { EUR: 32 } },
];

describe('previewTemplate', () => {
  it('prices the quantity of each rule', () => {
    expect(previewTemplate(COMPONENTS, 8, 'EUR')).toEqual({
      lines: [
        { name: 'Straight abutment', quantity: 6, amount: 119.4 },
        { name: 'Angled abutment', quantity: 2, amount: 64 },
      ],
      total: 183.4,
    });
  });

  it('never uses the price of another currency', () => {
    expect(previewTemplate(COMPONENTS, 8, 'TRY')).toMatchObject({
      lines: [{ amount: 6000 }, { amount: null }],
      total: 6000,
    });
  });

  it('has no total in a currency without prices', () => {
    expect(previewTemplate(COMPONENTS, 8, 'USD').total).toBeNull();
  });
});

describe('share conversion', () => {
  it('converts a factor without a floating-point error', () => {
    expect(convertFactorToPercent(0.07)).toBe(7);
  });

  it('converts a percentage without a floating-point error', () => {
    expect(convertPercentToFactor(33.3)).toBe(0.333);
  });
});
