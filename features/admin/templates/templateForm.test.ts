import { describe, expect, it } from 'vitest';
import { validateInput } from '@/domain/validation/parseInput';
import { listDroppedCurrencies, parsePreviewComponents, templateFormSchema, toTemplateValues } from './templateForm';

const KIT = { name: 'Surgical Kit', group: 'kit' };

function buildValues(fields) {
  return {
    currencies: ['EUR'],
    components: [{ name: 'Drill', ruleType: 'perKit', factor: 3, listPrices: {}, ...fields }],
  };
}

const parseListPrices = (listPrices) => templateFormSchema.parse(buildValues({ listPrices })).components[0].listPrices;

describe('template form', () => {
  it('saves an unedited template unchanged', () => {
    const components = [
      { name: 'Straight', ruleType: 'share', factor: 0.6667, listPrices: { TRY: 1225 } },
      { name: 'Angled', ruleType: 'share', factor: 0.3333, listPrices: {} },
    ];
    expect(templateFormSchema.parse(toTemplateValues(components, ['EUR']))).toEqual({ components });
  });

  it('keeps a price of zero', () => {
    expect(parseListPrices({ EUR: 0 })).toEqual({ EUR: 0 });
  });

  it('omits the prices of a currency that is not selected', () => {
    expect(parseListPrices({ EUR: 38, USD: 41 })).toEqual({ EUR: 38 });
  });

  it('reports an unselected currency only when it has a price', () => {
    expect(listDroppedCurrencies(buildValues({ listPrices: { EUR: 38, USD: 41, TRY: '' } }))).toEqual(['USD']);
  });

  it('reports a price that is not a number at the path of its field', () => {
    expect(validateInput(templateFormSchema, buildValues({ listPrices: { EUR: '3x' } })).fields).toEqual({
      'components.0.listPrices.EUR': { code: 'invalid_number' },
    });
  });

  it('refuses the second of two components with one name', () => {
    const values = buildValues();
    const components = [...values.components, ...values.components];
    expect(validateInput(templateFormSchema, { ...values, components }).fields).toEqual({
      'components.1.name': { code: 'duplicate_component' },
    });
  });

  it('previews a single item as one line per piece', () => {
    const values = buildValues({ listPrices: { EUR: 38 } });
    expect(parsePreviewComponents(values, { name: 'Scanner', group: 'single' })).toEqual([
      { name: 'Scanner', ruleType: 'perKit', factor: 1, listPrices: { EUR: 38 } },
    ]);
  });

  it('previews a component that has no name yet', () => {
    expect(parsePreviewComponents(buildValues({ name: '' }), KIT)).toHaveLength(1);
  });

  it('has no preview while a factor is empty', () => {
    expect(parsePreviewComponents(buildValues({ factor: '' }), KIT)).toBeUndefined();
  });
});
