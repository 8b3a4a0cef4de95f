import { describe, expect, it } from 'vitest';
import { listQuotedComponents } from './quotedComponents';

const COMPONENTS = [
  { name: 'Drill', ruleType: 'perKit', factor: 3, listPrices: { EUR: 38 } },
  { name: 'Tray', ruleType: 'fixed', factor: 1, listPrices: { EUR: 640 } },
];

describe('listQuotedComponents', () => {
  it('returns every component of a kit', () => {
    expect(listQuotedComponents({ name: 'Surgical Kit', group: 'kit' }, COMPONENTS)).toEqual(COMPONENTS);
  });

  it('returns one line for a single item whose template has several components', () => {
    expect(listQuotedComponents({ name: 'Bur', group: 'single' }, COMPONENTS)).toEqual([
      { name: 'Bur', ruleType: 'perKit', factor: 1, listPrices: { EUR: 38 } },
    ]);
  });
});
