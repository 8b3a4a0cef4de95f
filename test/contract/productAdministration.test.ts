import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createBrand, createProduct, createTemplate } from '@/domain/products/commands';
import { describeContract } from '../support/contract';
import { openTestDevice } from '../support/testDevice';

const SPEC_COMPONENTS = [
  { name: 'Implant', ruleType: 'perKit', factor: 1 },
  { name: 'Straight abutment', ruleType: 'share', factor: 0.75 },
  { name: 'Angled abutment', ruleType: 'share', factor: 0.25 },
];
const [IMPLANT, STRAIGHT_ABUTMENT] = SPEC_COMPONENTS;

function buildProduct(brandIds) {
  return { name: 'Two Stage Implant', category: randomUUID(), group: 'implant', brandIds, active: true };
}

describeContract('product administration', (context) => {
  let brand;
  let product;
  const buildTemplate = (fields) => ({
    productId: product.id,
    brandId: brand.id,
    components: SPEC_COMPONENTS,
    ...fields,
  });
  beforeEach(async () => {
    brand = await context.admin.create('/brands', { name: 'Novadent' });
    product = await context.admin.create('/products', buildProduct([brand.id]));
  });

  describe.each([
    ['/brands', () => ({ name: 'Ossimed' }), { name: 'Ossimed Pro' }],
    ['/products', () => buildProduct([brand.id]), { name: 'Renamed' }],
    ['/templates', () => buildTemplate(), { components: [IMPLANT] }],
  ])('%s', (path, buildSpecBody, patch) => {
    it('lets an administrator create one from the fields of the specification', async () => {
      const body = buildSpecBody();
      expect(await context.admin.post(path, body)).toMatchObject({ status: 201, body });
    });

    it.each(['manager', 'staff'])('forbids creating to %s', async (userName) => {
      expect((await context[userName].post(path, buildSpecBody())).status).toBe(403);
    });

    it('lets an administrator edit one field and keeps the others', async () => {
      const body = buildSpecBody();
      const { id } = await context.admin.create(path, body);
      expect(await context.admin.update(`${path}/${id}`, patch)).toMatchObject({ ...body, ...patch });
    });

    it.each(['manager', 'staff'])('forbids editing to %s', async (userName) => {
      const { id } = await context.admin.create(path, buildSpecBody());
      expect((await context[userName].put(`${path}/${id}`, patch)).status).toBe(403);
    });
  });

  it('omits a deactivated product from the list', async () => {
    await context.admin.update(`/products/${product.id}`, { active: false });
    expect(await context.staff.list('/products', { category: product.category })).toEqual([]);
  });

  it('lists a deactivated product on request', async () => {
    await context.admin.update(`/products/${product.id}`, { active: false });
    const query = { category: product.category, includeInactive: true };
    expect(await context.admin.list('/products', query)).toMatchObject([{ id: product.id, active: false }]);
  });

  it('lists the products of a category in any case', async () => {
    await context.admin.create('/products', { ...buildProduct([brand.id]), category: product.category.toUpperCase() });
    expect(await context.staff.list('/products', { category: product.category })).toHaveLength(2);
  });

  it('orders the numbers in product names by value', async () => {
    const names = ['Drill 3 mm', 'Drill 3.75 mm', 'drill 3,8 mm', 'Drill 7 mm', 'Drill 10 mm', 'Drill 70 mm'];
    const fields = buildProduct([brand.id]);
    for (const name of names.toReversed()) await context.admin.create('/products', { ...fields, name });
    const products = await context.staff.list('/products', { category: fields.category });
    expect(products.map(({ name }) => name)).toEqual(names);
  });

  it('keeps the template of a deactivated brand', async () => {
    await context.admin.create('/templates', buildTemplate());
    await context.admin.update(`/brands/${brand.id}`, { active: false });
    expect(await context.staff.list('/templates', { brandId: brand.id })).toHaveLength(1);
  });

  it('refuses a product with an unknown brand', async () => {
    expect((await context.admin.post('/products', buildProduct([randomUUID()]))).body.fields).toHaveProperty(
      'brandIds',
    );
  });

  it('stores list prices by currency', async () => {
    const components = [{ ...IMPLANT, listPrices: { EUR: 89.9, TRY: 4495 } }];
    await context.admin.create('/templates', buildTemplate({ components }));
    expect(await context.staff.list('/templates', { productId: product.id })).toMatchObject([{ components }]);
  });

  it.each([
    ['no components', [], 'components'],
    ['shares that do not add up to 1', [STRAIGHT_ABUTMENT], 'components'],
    ['two components of one name', [IMPLANT, { ...IMPLANT, name: 'implant' }], 'components.1.name'],
    ['a negative factor', [{ ...IMPLANT, factor: -1 }], 'components.0.factor'],
    ['a price with three decimals', [{ ...IMPLANT, listPrices: { EUR: 1.005 } }], 'components.0.listPrices.EUR'],
  ])('refuses a template with %s', async (_description, components, field) => {
    const { body } = await context.admin.post('/templates', buildTemplate({ components }));
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  it('refuses a template for a brand that the product does not have', async () => {
    const { id: brandId } = await context.admin.create('/brands', { name: 'Lumiscan' });
    expect((await context.admin.post('/templates', buildTemplate({ brandId }))).body.fields).toHaveProperty('brandId');
  });

  it('refuses a second template for a product and brand', async () => {
    await context.admin.create('/templates', buildTemplate());
    expect(await context.admin.post('/templates', buildTemplate())).toMatchObject({
      status: 409,
      body: { code: 'template_exists' },
    });
  });

  it('accepts a template that was queued together with its product and brand', async () => {
    const device = await openTestDevice(context, 'admin');
    const [brandId, productId] = [randomUUID(), randomUUID()];
    await device.submit(createBrand, { id: brandId, name: 'Offline brand' });
    await device.submit(createProduct, { id: productId, ...buildProduct([brandId]) });
    await device.submit(createTemplate, buildTemplate({ id: randomUUID(), productId, brandId }));
    await device.sync();
    expect(await context.staff.list('/templates', { productId })).toHaveLength(1);
  });
});
