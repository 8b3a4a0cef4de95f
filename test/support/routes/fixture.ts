import { randomUUID } from 'node:crypto';
import { DEV_USERS } from '@/dev/accounts';
import { buildUser } from '@/domain/users/userRecord';
import { createSession } from '@/server/auth/sessions';
import { commitChanges } from '@/server/feed/commit';
import { findById } from '@/server/store/reads';
import { buildInvitation } from '../accounts';
import { createApiClient } from '../apiClient';
import { createConversation, createFair, createLead, createPerson } from '../builders';
import { uploadCardPhoto } from '../cardPhotos';
import { createCatalogFile } from '../catalogFiles';
import { createFollowUp } from '../followUps';
import { createQuotation } from '../quotations';

/** Stores an active account with the password of the test logins, which saves hashing one. */
export function createUser({ store }, role) {
  const user = buildUser({ ...buildInvitation(), id: randomUUID(), role, language: 'en', status: 'active' });
  return commitChanges(store, async (changes, reader) => {
    changes.put('passwords', { ...(await findById(reader, 'passwords', DEV_USERS.admin.id)), id: user.id });
    return changes.put('users', user);
  });
}

export async function openSession({ store, clock, url }, user) {
  const { token } = await commitChanges(store, (changes, reader) =>
    createSession(changes, reader, { user, now: clock.now() }),
  );
  return createApiClient(url, token);
}

/** Creates an event with its team and one record of each kind. `users.owner` made the records that staff can make. */
export async function createRouteFixture(server, lastName = 'Aydın', existingFair = undefined) {
  const admin = await openSession(server, DEV_USERS.admin);
  const { eventId, standId } = existingFair ?? (await createFair(admin, []));
  const users = {
    owner: await createUser(server, 'staff'),
    colleague: await createUser(server, 'staff'),
    manager: await createUser(server, 'manager'),
  };
  await admin.update(`/events/${eventId}`, { memberIds: Object.values(users).map(({ id }) => id) });

  const owner = await openSession(server, users.owner);
  const person = await createPerson(owner, { eventId, lastName, cardImageUrl: await uploadCardPhoto(owner) });
  const links = { eventId, personId: person.id };
  const brand = await admin.create('/brands', { name: 'Novadent' });
  const createProduct = () =>
    admin.create('/products', { name: 'Kit', category: 'Kits', group: 'kit', brandIds: [brand.id] });
  const product = await createProduct();
  const components = [{ name: 'Drill', ruleType: 'perKit', factor: 3, listPrices: { EUR: 19.9 } }];
  return {
    ...server,
    admin,
    users,
    eventId,
    standId,
    person,
    brand,
    product,
    createProduct,
    template: await admin.create('/templates', { productId: product.id, brandId: brand.id, components }),
    conversation: await createConversation(owner, { ...links, standId }),
    lead: await createLead(owner, links),
    followUp: await createFollowUp(owner, { eventId }),
    quotation: await createQuotation(owner, links),
    catalogFile: await createCatalogFile(admin, 'Price list', { eventId, bytes: Buffer.from('%PDF-1.7 price list') }),
  };
}

/** The ids that belong to the event of `fixture`. */
export function listEventRecordIds({ eventId, standId, person, conversation, lead, followUp, quotation, catalogFile }) {
  return [eventId, standId, ...[person, conversation, lead, followUp, quotation, catalogFile].map(({ id }) => id)];
}
