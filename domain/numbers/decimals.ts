import Big from 'big.js';
import { z } from 'zod';

export const MAX_QUANTITY = 100_000;
const MAX_PRICE = 10_000_000;
export const QUANTITY_DECIMALS = 4;
export const PRICE_DECIMALS = 2;

/** A number from 0 to `maximum` with at most `decimalCount` decimal places. */
export function createDecimalField(maximum: number, decimalCount: number) {
  return z
    .number({ error: 'invalid_number' })
    .min(0, 'negative_number')
    .max(maximum, `Expected at most ${maximum}`)
    .refine(
      (value) => Big(value).round(decimalCount).eq(value),
      decimalCount === 0 ? 'whole_number' : 'too_many_decimals',
    );
}

export const quantityField = createDecimalField(MAX_QUANTITY, QUANTITY_DECIMALS);
export const priceField = createDecimalField(MAX_PRICE, PRICE_DECIMALS);
