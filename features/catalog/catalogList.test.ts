import { expect, it } from 'vitest';
import { buildProductKeys } from '@/domain/products/productKeys';
import { MemoryTables } from '@/domain/records/memoryTables';
import { selectCatalogList, selectCategories } from './catalogList';

/** Each record's id is its title or name. */
function listItemIds({ fileTitles = [], productNames = [], limit = 50, ...criteria }) {
  const records = new MemoryTables();
  for (const title of fileTitles) records.put('catalogFiles', { id: title, title, eventId: 'event', active: true });
  for (const name of productNames)
    records.put('products', { id: name, ...buildProductKeys({ name, category: 'Kits' }), brandIds: [], active: true });
  return selectCatalogList(records, { eventId: 'event', q: '', ...criteria }, limit).map((item) => item.id);
}

it('previews three files above the products', () => {
  expect(listItemIds({ fileTitles: ['A', 'B', 'C', 'D'], productNames: ['Kit'] })).toEqual([
    'materials',
    'A',
    'B',
    'C',
    'moreFiles',
    'products',
    'Kit',
  ]);
});

it('lists every file in the materials section', () => {
  expect(listItemIds({ fileTitles: ['A', 'B', 'C', 'D'], section: 'materials' })).toEqual(['A', 'B', 'C', 'D']);
});

it('reports missing products also when there are files', () => {
  expect(listItemIds({ fileTitles: ['A'] })).toEqual(['materials', 'A', 'noProducts']);
});

it('does not report missing products for a search without matches', () => {
  expect(listItemIds({ productNames: ['Kit'], q: 'scanner' })).toEqual([]);
});

it('searches file titles regardless of accents', () => {
  expect(listItemIds({ fileTitles: ['Ürün kataloğu', 'Prices'], q: 'urun' })).toEqual(['materials', 'Ürün kataloğu']);
});

it('offers one category for spellings that differ in case', () => {
  const records = new MemoryTables();
  for (const category of ['drills', 'Kits', 'Drills'])
    records.put('products', { id: category, category, ...buildProductKeys({ name: 'Item', category }), active: true });
  expect(selectCategories(records, 'en')).toEqual(['Drills', 'Kits']);
});

it('stops at the limit', () => {
  expect(listItemIds({ productNames: ['C', 'A', 'B'], section: 'products', limit: 2 })).toEqual(['A', 'B']);
});
