import { QUANTITY_DECIMALS } from './decimals';

const formattersByKey = new Map<string, Intl.NumberFormat>();

/** Cached, because constructing a formatter costs far more than using it. */
function getFormatter(language: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = language + JSON.stringify(options);
  const formatter = formattersByKey.get(key) ?? new Intl.NumberFormat(language, options);
  formattersByKey.set(key, formatter);
  return formatter;
}

export function formatNumber(value: number, language: string, options: Intl.NumberFormatOptions = {}): string {
  return getFormatter(language, { maximumFractionDigits: QUANTITY_DECIMALS, ...options }).format(value);
}

export function formatMoney(amount: number, currency: string, language: string): string {
  return formatNumber(amount, language, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
}
