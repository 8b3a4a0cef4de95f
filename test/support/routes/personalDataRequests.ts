import { randomUUID } from 'node:crypto';
import { findMediaId } from '@/domain/media/mediaUrl';
import { buildPerson, createPerson } from '../builders';
import { uploadCardPhoto } from '../cardPhotos';
import { openSession } from './fixture';

const addressPerson = ({ person }) => ({ path: { id: person.id } });
const createPersonId = async ({ admin, eventId }) => (await createPerson(admin, { eventId })).id;
const addressPair = async (fixture) => ({ path: { id: fixture.person.id, otherId: await createPersonId(fixture) } });

async function addressErasure(fixture) {
  const id = await createPersonId(fixture);
  await fixture.admin.create(`/people/${id}/erase`);
  return { path: { id } };
}

export const PERSONAL_DATA_REQUESTS = {
  'GET /duplicates': () => ({}),
  'GET /duplicates/{id}/{otherId}': addressPair,
  'PUT /duplicates/{id}/{otherId}': async (fixture) => ({
    ...(await addressPair(fixture)),
    body: { isDistinct: true },
  }),
  'POST /people/{id}/merge': async (fixture) => ({
    ...addressPerson(fixture),
    body: { duplicateId: await createPersonId(fixture) },
  }),

  'GET /personal-data': () => ({}),
  'GET /personal-data/{id}': addressPerson,
  'GET /people/{id}/export': addressPerson,
  'GET /audit-log': () => ({}),
  'POST /people/{id}/erase': async (fixture) => ({ path: { id: await createPersonId(fixture) } }),
  'GET /erasures/{id}': addressErasure,
  'PUT /erasures/{id}': async (fixture) => {
    const { path } = await addressErasure(fixture);
    return { path, body: await fixture.admin.read(`/erasures/${path.id}`) };
  },
  'POST /erasures/check': ({ eventId }) => ({
    body: { captures: [buildPerson({ id: randomUUID(), eventId, ageMs: 1000 })] },
  }),
  'DELETE /media/{id}': async (fixture) => {
    const owner = await openSession(fixture, fixture.users.owner);
    return { path: { id: findMediaId(await uploadCardPhoto(owner)) } };
  },
};
