import { randomUUID } from 'node:crypto';
import { DEV_USERS } from '@/dev/accounts';
import { buildPerson } from '../builders';
import { buildCsv, PEOPLE_ROWS } from '../imports';

const addressMembership = ({ eventId }) => ({ path: { id: eventId, userId: DEV_USERS.newcomer.id } });

export const COMPANY_REQUESTS = {
  'GET /health': () => ({}),
  'GET /openapi.json': () => ({}),
  'GET /company': () => ({}),
  'PUT /company': () => ({ body: { name: 'Novadent GmbH', terms: { en: 'Net 30' } } }),

  'GET /events': () => ({}),
  'POST /events': () => ({ body: { name: 'Spring Fair', startDate: '2027-03-16', endDate: '2027-03-20' } }),
  'GET /events/{id}': ({ eventId }) => ({ path: { id: eventId } }),
  'PUT /events/{id}': ({ eventId }) => ({ path: { id: eventId }, body: { name: 'Autumn Fair' } }),
  'GET /events/{id}/devices': ({ eventId }) => ({ path: { id: eventId } }),
  'GET /events/{id}/export': ({ eventId }) => ({ path: { id: eventId }, query: { format: 'csv' } }),
  'PUT /events/{id}/members/{userId}': addressMembership,
  'DELETE /events/{id}/members/{userId}': addressMembership,
  'GET /stands': ({ eventId }) => ({ query: { eventId } }),
  'POST /stands': ({ eventId }) => ({ body: { eventId, name: 'A-1' } }),
  'PUT /stands/{id}': ({ standId }) => ({ path: { id: standId }, body: { hall: 'Hall 2' } }),

  'GET /catalog-files': ({ eventId }) => ({ query: { eventId } }),
  'POST /catalog-files': ({ catalogFile }) => ({ body: { ...catalogFile, id: randomUUID() } }),
  'PUT /catalog-files/{id}': ({ catalogFile }) => ({ path: { id: catalogFile.id }, body: { title: 'Prices' } }),
  'GET /brands': () => ({}),
  'POST /brands': () => ({ body: { name: 'Lumiscan' } }),
  'PUT /brands/{id}': ({ brand }) => ({ path: { id: brand.id }, body: brand }),
  'GET /products': () => ({}),
  'POST /products': ({ product }) => ({ body: { ...product, id: randomUUID() } }),
  'PUT /products/{id}': ({ product }) => ({ path: { id: product.id }, body: product }),
  'GET /templates': () => ({}),
  'POST /templates': async ({ template, createProduct }) => ({
    body: { ...template, id: randomUUID(), productId: (await createProduct()).id },
  }),
  'PUT /templates/{id}': ({ template }) => ({ path: { id: template.id }, body: template }),

  'GET /imports/{kind}/sample': () => ({ path: { kind: 'people' }, query: { format: 'csv' } }),
  'POST /imports/{kind}/preview': ({ eventId }) => ({
    path: { kind: 'people' },
    query: { eventId },
    file: buildCsv(PEOPLE_ROWS),
  }),
  'POST /imports/people/batches': ({ eventId }) => ({ body: { eventId, items: [buildPerson({ id: randomUUID() })] } }),
  'POST /imports/products/batches': ({ product, brand, template: { components } }) => ({
    body: { items: [{ ...product, id: randomUUID(), name: randomUUID(), brands: [{ ...brand, components }] }] },
  }),
};
