import { commands } from '@/domain/commands/registry';
import { buildUser } from '@/domain/users/userRecord';
import { createSession } from '@/server/auth/sessions';
import { commitChanges } from '@/server/feed/commit';
import { executeCommand } from '@/server/feed/executeCommand';
import { createRandom } from './random';

const { drawId } = createRandom('fixture');

function defineUser(name, role) {
  return buildUser({
    id: drawId(),
    email: `${name}@company.example`,
    displayName: name,
    role,
    language: 'en',
    status: 'active',
  });
}

export const START_TIME = Date.parse('2027-03-16T08:00:00Z');
export const DAY_MS = 24 * 60 * 60_000;

/** One user for each device. */
export const USERS = ['staff', 'staff', 'staff', 'manager', 'manager', 'manager', 'admin', 'admin'].map((role, index) =>
  defineUser(`user${index}`, role),
);
/** An administrator without a device, who changes roles and memberships through the API. */
export const OPERATOR = defineUser('operator', 'admin');
export const EVENT_IDS = [drawId(), drawId()];

const memberIds = USERS.map((user) => user.id);
const brandId = drawId();

/** What the database holds at the start of every seed, as the commands that create it. */
export const INITIAL_WRITES = [
  ...EVENT_IDS.flatMap((eventId) => [
    ['createEvent', { id: eventId, name: 'Fair', startDate: '2027-03-16', endDate: '2027-03-20', memberIds }],
    ['createStand', { id: drawId(), eventId, name: 'Stand' }],
  ]),
  ['createBrand', { id: brandId, name: 'Brand' }],
  ['createProduct', { id: drawId(), name: 'Product', category: 'Kits', group: 'kit', brandIds: [brandId] }],
];

/** Returns a token. It skips the password check, whose hash would dominate the run time. */
export async function startSession({ store }, user) {
  // Dated after the end of any seed, which saves a write of `lastUsedAt` in every virtual minute.
  const now = new Date(START_TIME + DAY_MS);
  const session = await commitChanges(store, (changes, reader) => createSession(changes, reader, { user, now }));
  return session.token;
}

/** Returns a session token for each user id. */
export async function seedFixture(dependencies) {
  const users = [OPERATOR, ...USERS];
  await commitChanges(dependencies.store, (changes) => users.forEach((user) => changes.put('users', user)));
  const request = { actor: { ...OPERATOR, eventIds: [] }, occurredAt: new Date(START_TIME).toISOString() };
  for (const [name, input] of INITIAL_WRITES)
    await executeCommand(dependencies.store, commands[name], { ...request, input });

  const tokensByUserId = new Map();
  for (const user of users) tokensByUserId.set(user.id, await startSession(dependencies, user));
  return tokensByUserId;
}
