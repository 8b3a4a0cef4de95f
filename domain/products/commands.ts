import { z } from 'zod';
import { assertAllowed, isAdministrator } from '../access/permissions';
import { claimId, defineCommand, type CommandContext } from '../commands/command';
import { createFieldRefusal, Refusal } from '../commands/refusal';
import { applyPatch } from '../records/patch';
import { matchFields } from '../records/query';
import { findRecord, findRecords, requireRecord, type Reading } from '../records/reading';
import { UNCOMMITTED_VERSION } from '../records/syncedRecord';
import { idField } from '../validation/fields';
import { buildProductKeys, type ProductKeys } from './productKeys';
import { brandFieldsSchema, componentsField, productFieldsSchema, type Product } from './schema';

const creationFields = { id: idField.optional(), active: z.boolean().default(true) };

function* saveProduct(product: Omit<Product, keyof ProductKeys>, { changes }: CommandContext): Reading<Product> {
  const brands = yield* findRecords('brands', { where: [{ field: 'id', oneOf: product.brandIds }] });
  if (brands.length < product.brandIds.length) throw createFieldRefusal('brandIds', 'unknown_brand');
  return changes.put('products', { ...product, ...buildProductKeys(product) });
}

export const createBrand = defineCommand({
  name: 'createBrand',
  summary: 'Create a brand',
  method: 'POST',
  path: '/brands',
  collection: 'brands',
  input: brandFieldsSchema.extend(creationFields),
  *run(input, context) {
    assertAllowed(isAdministrator(context.actor));
    const id = yield* claimId('brands', input.id, context);
    return context.changes.put('brands', { ...input, id, version: UNCOMMITTED_VERSION });
  },
});

export const updateBrand = defineCommand({
  name: 'updateBrand',
  summary: 'Rename or deactivate a brand',
  method: 'PUT',
  path: '/brands/:id',
  collection: 'brands',
  input: brandFieldsSchema.partial().extend({ id: idField }),
  *run({ id, ...patch }, { actor, changes }) {
    assertAllowed(isAdministrator(actor));
    return changes.put('brands', applyPatch(yield* requireRecord('brands', id), patch));
  },
});

export const createProduct = defineCommand({
  name: 'createProduct',
  summary: 'Create a product',
  method: 'POST',
  path: '/products',
  collection: 'products',
  input: productFieldsSchema.extend(creationFields),
  *run(input, context) {
    assertAllowed(isAdministrator(context.actor));
    const id = yield* claimId('products', input.id, context);
    return yield* saveProduct({ ...input, id, version: UNCOMMITTED_VERSION }, context);
  },
});

export const updateProduct = defineCommand({
  name: 'updateProduct',
  summary: 'Edit or deactivate a product',
  method: 'PUT',
  path: '/products/:id',
  collection: 'products',
  input: productFieldsSchema.partial().extend({ id: idField }),
  *run({ id, ...patch }, context) {
    assertAllowed(isAdministrator(context.actor));
    return yield* saveProduct(applyPatch(yield* requireRecord('products', id), patch), context);
  },
});

export const createTemplate = defineCommand({
  name: 'createTemplate',
  summary: 'Create the template of a product for one of its brands',
  method: 'POST',
  path: '/templates',
  collection: 'templates',
  input: z.object({ id: idField.optional(), productId: idField, brandId: idField, components: componentsField }),
  *run(input, context) {
    assertAllowed(isAdministrator(context.actor));
    const { productId, brandId } = input;
    const product = yield* requireRecord('products', productId);
    if (!product.brandIds.includes(brandId)) throw createFieldRefusal('brandId', 'unknown_brand');
    if (yield* findRecord('templates', matchFields({ productId, brandId }))) throw new Refusal(409, 'template_exists');
    const id = yield* claimId('templates', input.id, context);
    return context.changes.put('templates', { ...input, id, version: UNCOMMITTED_VERSION });
  },
});

export const updateTemplate = defineCommand({
  name: 'updateTemplate',
  summary: 'Replace the components of a template',
  method: 'PUT',
  path: '/templates/:id',
  collection: 'templates',
  input: z.object({ id: idField, components: componentsField }),
  *run({ id, components }, { actor, changes }) {
    assertAllowed(isAdministrator(actor));
    return changes.put('templates', { ...(yield* requireRecord('templates', id)), components });
  },
});
