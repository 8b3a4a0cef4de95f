import Big from 'big.js';
import { array, assert, boolean, constantFrom, integer, property, record, tuple } from 'fast-check';
import { describe, expect, it } from 'vitest';
import workedCases from '@/test/fixtures/quotes.json';
import { buildLine, buildSection } from '@/test/support/quotations';
import { applyQuantityRules, computeLineTotal, computeSectionTotals, computeTotals } from './arithmetic';
import { sectionsField } from './fields';

const sum = (values) => values.reduce((total, value) => total.plus(value), Big(0)).toNumber();

it.each(workedCases)('computes worked case %#', (workedCase) => {
  const inputs = workedCase.sections.map(({ lines, ...fields }) =>
    buildSection({
      ...fields,
      lines: lines.map(({ manualQty, ...line }) =>
        buildLine({ ...line, qty: manualQty ?? 0, qtyManual: manualQty !== undefined }),
      ),
    }),
  );
  const sections = sectionsField.parse(inputs).map(applyQuantityRules);
  expect({
    quantities: sections.map(({ lines }) => lines.map((line) => line.qty)),
    subtotals: sections.map((section) => computeSectionTotals(section).subtotal.toFixed(2)),
    total: computeTotals(sections).total.toFixed(2),
  }).toEqual(workedCase.expect);
});

it('reports the cent by which the shown subtotals exceed the total', () => {
  const sections = [99.9, 49.9].map((unitPrice) => ({ discountPct: 15, lines: [buildLine({ qty: 1, unitPrice })] }));
  expect(computeTotals(sections)).toEqual({ total: 127.33, rounding: -0.01 });
});

describe('for any sections', () => {
  const generateDecimal = (maximum, scale) => integer({ min: 0, max: maximum * scale }).map((value) => value / scale);
  const generateLine = (ruleType, factor) =>
    record({
      qty: generateDecimal(50, 100),
      qtyManual: boolean(),
      priced: boolean(),
      unitPrice: generateDecimal(20_000, 100),
    }).map((fields) => buildLine({ ...fields, ruleType, factor }));
  const anyShares = constantFrom([0.75, 0.25], [0.5, 0.5], [0.3, 0.3, 0.3, 0.1], [0.3333, 0.3333, 0.3334], [1]);
  const anySection = record({
    mainQty: integer({ min: 0, max: 1000 }),
    discountPct: generateDecimal(100, 100),
    lines: anyShares.chain((shares) =>
      tuple(
        generateLine('perKit', 1.5),
        ...shares.map((share) => generateLine('share', share)),
        generateLine('fixed', 2),
      ),
    ),
  }).map((fields) => buildSection({ ...fields, group: 'implant', templateId: null }));
  const anySections = array(anySection.map(applyQuantityRules), { maxLength: 6 });
  const assertProperty = (arbitrary, check) => assert(property(arbitrary, check), { seed: 4, numRuns: 200 });

  it('shares add up to the main quantity', () => {
    assertProperty(anySection, (section) => {
      const lines = section.lines.map((line) => ({ ...line, qtyManual: false }));
      const shareLines = applyQuantityRules({ ...section, lines }).lines.filter((line) => line.ruleType === 'share');
      expect(sum(shareLines.map((line) => line.qty))).toBe(section.mainQty);
    });
  });

  it('manual quantities never move', () => {
    const listManualLines = ({ lines }) => lines.filter((line) => line.qtyManual);
    assertProperty(anySection, (section) => {
      expect(listManualLines(applyQuantityRules(section))).toEqual(listManualLines(section));
    });
  });

  it('saving and reopening changes nothing', () => {
    assertProperty(anySections, (sections) => {
      expect(sectionsField.parse(JSON.parse(JSON.stringify(sections))).map(applyQuantityRules)).toEqual(sections);
    });
  });

  it('the shown rows of a section add up to its subtotal', () => {
    assertProperty(anySection.map(applyQuantityRules), (section) => {
      const { discount, rounding, subtotal } = computeSectionTotals(section);
      expect(sum([...section.lines.map(computeLineTotal), -discount, rounding])).toBe(subtotal);
    });
  });

  it('the shown subtotals and the rounding add up to the total', () => {
    assertProperty(anySections, (sections) => {
      const { total, rounding } = computeTotals(sections);
      expect(sum([...sections.map((section) => computeSectionTotals(section).subtotal), rounding])).toBe(total);
    });
  });
});
