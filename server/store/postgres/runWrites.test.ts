import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ChangeSet } from '@/domain/records/changeSet';
import { matchFields } from '@/domain/records/query';
import { createTestDatabase } from '@/test/support/database';
import { openPostgresStore } from './postgresStore';

let database, store;

beforeAll(async () => {
  database = await createTestDatabase();
  store = await openPostgresStore(database.url);
});
afterAll(async () => {
  await store.close();
  await database.drop();
});

const buildBrand = (fields = {}) => ({ id: randomUUID(), version: 0, name: randomUUID(), active: true, ...fields });

function writeChanges(addChanges) {
  return store.runTransaction(async (_reader, head) => {
    const changes = new ChangeSet();
    addChanges(changes);
    return { head, changes: changes.listChanges() };
  });
}

const putBrand = (brand) => writeChanges((changes) => changes.put('brands', brand));

/** Enqueues the writes behind a running one, which makes them one group. */
function runGroup(...startWrites) {
  void writeChanges(() => undefined);
  return Promise.allSettled(startWrites.map((startWrite) => startWrite()));
}

/** Returns the brands that a prefetched read finds after an earlier write of its group. */
async function findBrandsAfter(startWrite, where, paging = {}) {
  const filter = { where, ...paging };
  const work = async (reader, head) => ({ head, changes: [], result: await reader.find('brands', filter) });
  const [, outcome] = await runGroup(startWrite, () => store.runTransaction(work, [{ collection: 'brands', filter }]));
  return outcome.value;
}

it('sees a record that an earlier write of the group added', async () => {
  const brand = buildBrand();
  expect(await findBrandsAfter(() => putBrand(brand), matchFields({ id: brand.id }))).toEqual([brand]);
});

it('misses a record that an earlier write of the group removed', async () => {
  const brand = buildBrand();
  await putBrand(brand);
  const removeBrand = () => writeChanges((changes) => changes.remove('brands', brand));
  expect(await findBrandsAfter(removeBrand, matchFields({ id: brand.id }))).toEqual([]);
});

it('misses a record that no longer matches after an earlier write of the group', async () => {
  const brand = buildBrand();
  await putBrand(brand);
  const renameBrand = () => putBrand({ ...brand, name: 'Renamed' });
  expect(await findBrandsAfter(renameBrand, matchFields({ name: brand.name }))).toEqual([]);
});

it('skips the records before an offset as they are after an earlier write of the group', async () => {
  const [first, second] = ['a', 'b'].map((id) => buildBrand({ id, name: 'Paged' }));
  await Promise.all([first, second].map(putBrand));
  const paging = { orderBy: { field: 'id', direction: 'asc' }, offset: 1 };
  const renameFirst = () => putBrand({ ...first, name: 'Renamed' });
  expect(await findBrandsAfter(renameFirst, matchFields({ name: 'Paged' }), paging)).toEqual([]);
});

it('joins a record that an earlier write of the group added', async () => {
  const brand = buildBrand();
  await putBrand(brand);
  const alias = { id: randomUUID(), version: 0, targetId: brand.id, eventId: null };
  const putAlias = () => writeChanges((changes) => changes.put('aliases', alias));
  const hasAlias = { field: 'id', joins: { collection: 'aliases', field: 'targetId', where: [] } };
  expect(await findBrandsAfter(putAlias, [{ anyOf: [hasAlias] }])).toEqual([brand]);
});

it('stores the other writes of a group when PostgreSQL refuses one', async () => {
  const brands = [buildBrand(), buildBrand({ name: null }), buildBrand()];
  const outcomes = await runGroup(...brands.map((brand) => () => putBrand(brand)));
  const stored = await store.find('brands', { where: [{ field: 'id', oneOf: brands.map(({ id }) => id) }] });
  expect([outcomes.map(({ reason }) => reason?.code), stored.length]).toEqual([[undefined, '23502', undefined], 2]);
});
