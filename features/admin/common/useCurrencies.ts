import { buildEventFilter } from '@/domain/events/filters';
import { COMMON_CURRENCIES, DEFAULT_CURRENCY } from '@/domain/events/schema';
import { useRecords } from '@/hooks';

/** `usedCurrencies` are those of the company's events, latest event first. */
export function useCurrencies() {
  const eventCurrencies = useRecords('events', buildEventFilter()).map((event) => event.currency);
  const defaultCurrency = eventCurrencies[0] ?? DEFAULT_CURRENCY;
  return {
    defaultCurrency,
    usedCurrencies: [...new Set([defaultCurrency, ...eventCurrencies])],
    suggestedCurrencies: [...new Set([...COMMON_CURRENCIES, ...eventCurrencies])],
  };
}
