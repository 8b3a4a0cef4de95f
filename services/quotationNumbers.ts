import { Mutex } from 'async-mutex';
import { formatQuotationNumber } from '@/domain/quotations/numbers';
import { secureStorage } from './secureStorage';

const counterLock = new Mutex();

/** Stores the counter before returning, so an interruption can skip a number but never repeat one. */
export function issueQuotationNumber(installationCode: string, issuedOn: string): Promise<string> {
  return counterLock.runExclusive(async () => {
    const counterKey = `quotation-counter.${installationCode}`;
    const counter = Number((await secureStorage.getItem(counterKey)) ?? 0) + 1;
    await secureStorage.setItem(counterKey, String(counter));
    return formatQuotationNumber(issuedOn, installationCode, counter);
  });
}
