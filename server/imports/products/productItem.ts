import { z } from 'zod';
import { brandFieldsSchema, componentFieldsSchema, productFieldsSchema } from '@/domain/products/schema';
import { idField } from '@/domain/validation/fields';

/** A component without a name stands for the product itself. */
const componentItemSchema = componentFieldsSchema.partial({ name: true, ruleType: true, factor: true });

const brandItemSchema = brandFieldsSchema
  .pick({ name: true })
  .extend({ id: idField, components: z.array(componentItemSchema) });

/** The filled cells of all rows of one product. Each `id` is the matched record or the id for a new one. */
export const productItemSchema = productFieldsSchema
  .omit({ brandIds: true })
  .partial({ category: true, group: true, active: true })
  .extend({ id: idField, brands: z.array(brandItemSchema) });

export type ComponentItem = z.output<typeof componentItemSchema>;
export type BrandItem = z.output<typeof brandItemSchema>;
export type ProductItem = z.output<typeof productItemSchema>;
