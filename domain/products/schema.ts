import { z } from 'zod';
import { createDecimalField, priceField, QUANTITY_DECIMALS } from '../numbers/decimals';
import { syncedRecordSchema } from '../records/syncedRecord';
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

export const componentsField = z
  .array(componentFieldsSchema)
  .min(1)
  .max(MAX_COMPONENT_COUNT)
  .refine(doSharesAddUp, 'shares_must_add_up');
