import { randomUUID } from 'node:crypto';
import type { ImportField } from '@/domain/imports/schema';
import { haveSameSpelling } from '@/domain/text/search';
import { lineField, requiredLineField } from '@/domain/validation/fields';
import { parseRowInput, RowError, type Note } from '../notes';
import type { TableRow } from '../tableRow';
import { createVocabulary } from '../vocabulary';
import type { Catalog } from './catalog';
import { NameIndex } from './nameIndex';
import { readFactor, readListPrices, type NumberOptions } from './numberCells';
import type { ComponentItem, ProductItem } from './productItem';

const findGroup = createVocabulary({
  implant: ['implant', 'implants', 'Implantat', 'Implantate'],
  kit: ['kit', 'kits', 'set', 'takım'],
  single: ['single', 'single item', 'tek', 'tekli', 'tek ürün', 'tekil ürün', 'Einzel', 'Einzelartikel', 'Einzelteil'],
});

const findRuleType = createVocabulary({
  perKit: [
    'per kit',
    'per unit',
    'per implant',
    'per piece',
    'kit başına',
    'set başına',
    'birim başına',
    'implant başına',
    'adet başına',
    'pro Einheit',
    'je Implantat',
    'je Stück',
    'pro Kit',
    'je Kit',
    'pro Set',
    'je Set',
  ],
  share: ['share', 'pay', 'oran', 'Anteil'],
  fixed: ['fixed', 'sabit', 'fest', 'fix'],
});

function readLine(row: TableRow, field: ImportField): string | undefined {
  const text = row.getText(field);
  return text && parseRowInput(lineField, text, { field, text });
}

/** Rows may repeat a value or leave it empty, but must not contradict each other. */
function mergeValue<Value extends string | number | boolean>(
  field: ImportField,
  earlier?: Value,
  later?: Value,
  reason: Note = { key: 'imports.reasons.contradiction' },
) {
  if (earlier === undefined || later === undefined) return earlier ?? later;
  if (haveSameSpelling(String(earlier), String(later))) return earlier;
  throw new RowError({ ...reason, field });
}

function mergeComponent(target: ComponentItem, source: ComponentItem): void {
  const { name } = source;
  const reason = name === undefined ? undefined : { key: 'imports.reasons.repeatedComponent', values: { name } };
  target.ruleType = mergeValue('ruleType', target.ruleType, source.ruleType, reason);
  target.factor = mergeValue('factor', target.factor, source.factor, reason);
  for (const [currency, price] of Object.entries(source.listPrices)) {
    target.listPrices[currency] = mergeValue('price', target.listPrices[currency], price, reason) ?? price;
  }
}

/** Returns undefined for a row that says nothing about a template. */
function readComponent(row: TableRow, options: NumberOptions): ComponentItem | undefined {
  const name = readLine(row, 'component');
  const impliedRuleType = row.getText('factor')?.includes('%') ? 'share' : undefined;
  const ruleType = row.readChoice('ruleType', findRuleType, 'imports.reasons.unknownRule') ?? impliedRuleType;
  const factor = readFactor(row, ruleType === 'share', options);
  const listPrices = readListPrices(row, options);
  const isEmpty = !name && !ruleType && factor === undefined && Object.keys(listPrices).length === 0;
  return isEmpty ? undefined : { name, ruleType, factor, listPrices };
}

/** Combines the rows of one product into a batch item. */
export class ProductItemBuilder {
  private fields: Pick<ProductItem, 'category' | 'group' | 'active'> = {};
  private readonly brands = new NameIndex<{ name: string; components: NameIndex<ComponentItem> }>();
  private previousBrandNames: string[] = [];

  constructor(
    private readonly catalog: Catalog,
    private readonly options: NumberOptions,
  ) {}

  addRow(row: TableRow): void {
    const brandNames = this.readBrandNames(row);
    this.previousBrandNames = brandNames;
    row.assertIntact();
    this.fields = {
      category: mergeValue('category', this.fields.category, readLine(row, 'category')),
      group: mergeValue('group', this.fields.group, row.readChoice('group', findGroup, 'imports.reasons.unknownGroup')),
      active: mergeValue('active', this.fields.active, row.readBoolean('active')),
    };
    const component = readComponent(row, this.options);
    if (component && brandNames.length === 0) throw new RowError({ key: 'imports.reasons.missingBrand' });
    for (const name of brandNames) {
      const { components } = this.brands.getOrInsert(name, { name, components: new NameIndex() });
      if (!component) continue;
      mergeComponent(components.getOrInsert(component.name ?? '', { name: component.name, listPrices: {} }), component);
    }
  }

  buildItem(productName: string): ProductItem {
    return {
      ...this.fields,
      id: this.catalog.products.findRecord({ name: productName })?.id ?? randomUUID(),
      name: parseRowInput(requiredLineField, productName, { field: 'product' }),
      brands: this.brands.listValues().map(({ name, components }) => ({
        id: this.catalog.brands.findRecord({ name })?.id ?? randomUUID(),
        name,
        components: components.listValues(),
      })),
    };
  }

  private readBrandNames(row: TableRow): string[] {
    const text = readLine(row, 'brand');
    // A row that continues the product above it also continues its brands.
    if (!text) return row.getText('product') ? [] : this.previousBrandNames;
    if (this.catalog.brands.findRecord({ name: text })) return [text];
    return text.split(/ ?[,;|] ?/).filter(Boolean);
  }
}
