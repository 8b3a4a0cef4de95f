import { expect, it } from 'vitest';
import { buildLine, buildQuotation, buildSection } from '@/test/support/quotations';
import { listDifferences } from './differences';

const LINE_NAMES = ['Two Stage Implant', 'Implant'];

function compareSections(beforeSections, afterSections) {
  const differences = listDifferences(
    buildQuotation({ sections: beforeSections }),
    buildQuotation({ sections: afterSections }),
  );
  return differences.filter(({ kind }) => kind !== 'total');
}

it('finds nothing between equal documents', () => {
  expect(listDifferences(buildQuotation(), buildQuotation())).toEqual([]);
});

it('reports a main quantity without the quantities that follow it', () => {
  const buildKits = (mainQty) =>
    buildSection({ mainQty, lines: [buildLine({ ruleType: 'perKit', factor: 1, qty: mainQty })] });
  expect(compareSections([buildKits(4)], [buildKits(8)])).toEqual([
    { kind: 'quantity', names: ['Two Stage Implant'], before: 4, after: 8 },
  ]);
});

it('reports a line that became included', () => {
  expect(compareSections([buildSection()], [buildSection({ lines: [buildLine({ priced: false })] })])).toEqual([
    { kind: 'unitPrice', names: LINE_NAMES, before: 100, after: null },
  ]);
});

it('pairs sections by name when an earlier one is removed', () => {
  expect(compareSections([buildSection({ productName: 'Kit' }), buildSection()], [buildSection()])).toEqual([
    { kind: 'removed', names: ['Kit', 'Novadent'] },
  ]);
});

it('reports a second section of the same product as added', () => {
  expect(compareSections([buildSection()], [buildSection(), buildSection()])).toMatchObject([{ kind: 'added' }]);
});

it('treats equal amounts in different currencies as changed', () => {
  expect(listDifferences(buildQuotation(), buildQuotation({ currency: 'TRY' }))).toMatchObject([
    { kind: 'unitPrice' },
    { kind: 'total' },
  ]);
});
