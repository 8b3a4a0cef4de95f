import { z } from 'zod';
import { createDecimalField, priceField, QUANTITY_DECIMALS } from '../numbers/decimals';
import { syncedRecordSchema } from '../records/syncedRecord';
import { listSpellings } from '../text/search';
import { currencyField, idField, requiredLineField } from '../validation/fields';
import { doSharesAddUp, RULE_TYPES } from './quantityRules';

export const PRODUCT_GROUPS = ['implant', 'kit', 'single'] as const;
export const MAX_COMPONENT_COUNT = 100;
const MAX_FACTOR = 10_000;
const MAX_BRAND_COUNT = 100;

export const brandSchema = syncedRecordSchema.extend({ name: z.string(), active: z.boolean() });

export const productSchema = syncedRecordSchema.extend({
  name: z.string(),
  category: z.string(),
  group: z.enum(PRODUCT_GROUPS),
  brandIds: z.array(z.string()),
  active: z.boolean(),
  searchText: z.string(),
  sortKey: z.string(),
  categoryKey: z.string(),
});

export const templateSchema = syncedRecordSchema.extend({
  productId: z.string(),
  brandId: z.string(),
  components: z.array(
    z.object({
      name: z.string(),
      ruleType: z.enum(RULE_TYPES),
      factor: z.number(),
      listPrices: z.record(z.string(), z.number()).describe('Unit prices by currency code.'),
    }),
  ),
});

export type Brand = z.infer<typeof brandSchema>;
export type Product = z.infer<typeof productSchema>;
export type Template = z.infer<typeof templateSchema>;
export type TemplateComponent = Template['components'][number];

export const factorField = createDecimalField(MAX_FACTOR, QUANTITY_DECIMALS);

export const brandFieldsSchema = z.object({ name: requiredLineField, active: z.boolean() });

export const productFieldsSchema = z.object({
  name: requiredLineField,
  category: requiredLineField,
  group: z.enum(PRODUCT_GROUPS),
  brandIds: z
    .array(idField)
    .max(MAX_BRAND_COUNT)
    .overwrite((ids) => [...new Set(ids)]),
  active: z.boolean(),
});

export const componentFieldsSchema = z.object({
  name: requiredLineField,
  ruleType: z.enum(RULE_TYPES),
  factor: factorField,
  listPrices: z.record(currencyField, priceField).default({}),
});

/** A quotation and an import find a component by its name, so a repeated name would get the wrong price. */
export function reportDuplicateNames(components: TemplateComponent[], context: z.RefinementCtx): void {
  const usedSpellings = new Set<string>();
  for (const [index, { name }] of components.entries()) {
    const spellings = listSpellings(name);
    if (spellings.some((spelling) => usedSpellings.has(spelling)))
      context.addIssue({ code: 'custom', message: 'duplicate_component', path: [index, 'name'] });
    for (const spelling of spellings) usedSpellings.add(spelling);
  }
}

export const componentsField = z
  .array(componentFieldsSchema)
  .superRefine(reportDuplicateNames)
  .min(1)
  .max(MAX_COMPONENT_COUNT)
  .refine(doSharesAddUp, 'shares_must_add_up');
