import { z } from 'zod';
import { listQuotedComponents } from '@/domain/products/quotedComponents';
import { convertFactorToPercent, convertPercentToFactor } from '@/domain/products/templatePreview';
import {
  componentFieldsSchema,
  reportDuplicateNames,
  type Product,
  type TemplateComponent,
} from '@/domain/products/schema';
import type { NumberInput } from '@/features/shell';
import type { SchemaForm } from '@/hooks';

export interface ComponentValues {
  name: string;
  ruleType: TemplateComponent['ruleType'];
  /** A percentage when `ruleType` is `share`. */
  factor: NumberInput;
  /** Has an entry for every selected currency; an empty text means no list price. */
  listPrices: Record<string, NumberInput>;
}

export interface TemplateValues {
  /** The currencies whose list prices are shown and saved. */
  currencies: string[];
  components: ComponentValues[];
}

export type TemplateOutput = { components: TemplateComponent[] };
export type TemplateForm = SchemaForm<TemplateValues, TemplateOutput>;

export function fillListPrices(listPrices: ComponentValues['listPrices'], currencies: string[]) {
  return { ...Object.fromEntries(currencies.map((currency) => [currency, ''])), ...listPrices };
}

export function createComponentValues(name: string, currencies: string[]): ComponentValues {
  return { name, ruleType: 'perKit', factor: 1, listPrices: fillListPrices({}, currencies) };
}

/** A new template starts as the one line that the product has without a template. */
export function createTemplateValues(product: Product, currencies: string[]): TemplateValues {
  return { currencies, components: [createComponentValues(product.name, currencies)] };
}

export function toTemplateValues(components: TemplateComponent[], defaultCurrencies: string[]): TemplateValues {
  const pricedCurrencies = components.flatMap((component) => Object.keys(component.listPrices));
  const currencies = [...new Set([...defaultCurrencies, ...pricedCurrencies])];
  return {
    currencies,
    components: components.map(({ name, ruleType, factor, listPrices }) => ({
      name,
      ruleType,
      factor: ruleType === 'share' ? convertFactorToPercent(factor) : factor,
      listPrices: fillListPrices(listPrices, currencies),
    })),
  };
}

function listEnteredPrices(listPrices: ComponentValues['listPrices']) {
  return Object.entries(listPrices).filter(([, price]) => String(price).trim() !== '');
}

/** Returns the currencies that have prices but are not selected, so that saving removes those prices. */
export function listDroppedCurrencies({ components, currencies }: TemplateValues): string[] {
  const prices = components.flatMap((component) => listEnteredPrices(component.listPrices));
  return [...new Set(prices.map(([currency]) => currency))].filter((currency) => !currencies.includes(currency));
}

/** Converts to the command's input. Text that is not a number passes through, for validation to refuse. */
function toComponentInputs({ components, currencies }: TemplateValues): ComponentValues[] {
  return components.map(({ name, ruleType, factor, listPrices }) => ({
    name,
    ruleType,
    factor: ruleType === 'share' && typeof factor === 'number' ? convertPercentToFactor(factor) : factor,
    listPrices: Object.fromEntries(listEnteredPrices(listPrices).filter(([currency]) => currencies.includes(currency))),
  }));
}

/** The sum of the shares belongs to no single field, so the command checks it and the save bar shows its refusal. */
export const templateFormSchema: z.ZodType<TemplateOutput, TemplateValues> = z
  .custom<TemplateValues>()
  .transform((values): unknown => ({ components: toComponentInputs(values) }))
  .pipe(z.object({ components: z.array(componentFieldsSchema).superRefine(reportDuplicateNames) }));

const previewSchema = z.array(componentFieldsSchema.extend({ name: z.string() }));

/** Returns the components as typed so far, named or not, or undefined while any number is invalid. */
export function parsePreviewComponents(values: TemplateValues, product: Product): TemplateComponent[] | undefined {
  const components = previewSchema.safeParse(toComponentInputs(values)).data;
  return components && listQuotedComponents(product, components);
}
