import { expect, it } from 'vitest';
import { getTranslator } from '@/server/http/translation';
import { buildLine, buildSection } from '@/test/support/quotations';
import { describeSection } from './sectionTexts';

const FOLLOWING_LINE = buildLine({ qty: 2, ruleType: 'perKit', factor: 1 });
const MANUAL_LINE = { ...FOLLOWING_LINE, qty: 5, qtyManual: true };

it.each([
  ['a single item', 'single', [FOLLOWING_LINE], '2 pieces'],
  ['a single item with a manual quantity', 'single', [MANUAL_LINE], ''],
  ['a kit without a template, with a manual quantity', 'kit', [MANUAL_LINE], ''],
  ['a kit with changed contents', 'kit', [FOLLOWING_LINE, MANUAL_LINE], '2 kits'],
  ['implants that follow their rules', 'implant', [FOLLOWING_LINE, FOLLOWING_LINE], '2 implants'],
  ['implants with a manual quantity', 'implant', [MANUAL_LINE, FOLLOWING_LINE], ''],
  ['a line without a rule', null, [buildLine({ qty: 5, ruleType: null, factor: null })], ''],
])('heads %s with no count that its lines contradict', (_title, group, lines, expectedText) => {
  const section = buildSection({ group, mainQty: 2, lines });
  expect(describeSection(section, 'EUR', 'en', getTranslator('en')).mainQuantity).toBe(expectedText);
});
