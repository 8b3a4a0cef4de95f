import { foldText } from '@/domain/text/search';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
const CODES_BY_SIGN = new Map([
  ['€', 'EUR'],
  ['EURO', 'EUR'],
  ['AVRO', 'EUR'],
  ['₺', 'TRY'],
  ['TL', 'TRY'],
  ['$', 'USD'],
  ['US$', 'USD'],
  ['DOLAR', 'USD'],
  ['£', 'GBP'],
]);
const TOKEN_PATTERN = /\p{L}*\p{Sc}|\p{L}+\.?/gu;

export function findCurrency(signOrCode: string): string | undefined {
  const token = foldText(signOrCode).replace(/\.$/, '').toUpperCase();
  return CURRENCY_CODES.has(token) ? token : CODES_BY_SIGN.get(token);
}

/** Splits a text such as "89,90 €" or "Price (TRY)" into its first currency and the remainder. */
export function extractCurrency(text: string): { currency?: string; remainder: string } {
  const token = text.match(TOKEN_PATTERN)?.find(findCurrency);
  return token ? { currency: findCurrency(token), remainder: text.replace(token, '').trim() } : { remainder: text };
}
