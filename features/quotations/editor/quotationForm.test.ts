import { expect, it } from 'vitest';
import { buildLine, buildSection } from '@/test/support/quotations';
import { listNumberPaths } from './quotationForm';

it.each([
  ['the main quantity', false, 'sections.0.mainQty'],
  ['a stored manual quantity', true, 'sections.0.lines.0.qty'],
])('gives a single item %s as its only quantity field', (_title, qtyManual, expectedPath) => {
  const lines = [buildLine({ ruleType: 'perKit', factor: 1, qtyManual })];
  expect(listNumberPaths([buildSection({ lines })])).toEqual([
    expectedPath,
    'sections.0.lines.0.unitPrice',
    'sections.0.discountPct',
  ]);
});
