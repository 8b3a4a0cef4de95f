import { randomUUID } from 'node:crypto';
import { DEV_PASSWORD, DEV_USERS } from '@/dev/accounts';
import { generateToken, hashSecret } from '@/server/auth/secrets';
import { buildInvitation, inviteColleague } from '../accounts';
import { APP_RETURN_URL, obtainSsoCode, submitProviderForm } from '../companySignIn';
import { createUser, openSession } from './fixture';

const password = DEV_PASSWORD;
const device = { name: 'Pixel 8', installationCode: 'K7M4' };

const addressOwner = ({ users }) => ({ path: { id: users.owner.id } });
const addressNewUser = async (fixture) => ({ path: { id: (await createUser(fixture, 'staff')).id } });
const addressInvitedUser = async (fixture) => ({ path: { id: (await inviteColleague(fixture)).id } });

export const ACCOUNT_REQUESTS = {
  'GET /auth/options': () => ({}),
  'POST /auth/login': ({ users }) => ({ body: { email: users.owner.email, password, device } }),
  'POST /auth/logout': () => ({}),
  'POST /auth/invitation/accept': async (fixture) => {
    const { email, code } = await inviteColleague(fixture);
    return { body: { email, code, password, device } };
  },
  'POST /auth/password-reset': () => ({ body: { email: buildInvitation().email } }),
  'POST /auth/password-reset/confirm': async (fixture) => {
    const { email } = await createUser(fixture, 'staff');
    await fixture.anonymous.create('/auth/password-reset', { email });
    return { body: { email, code: await fixture.mailbox.takeCode(email), password, device } };
  },
  'POST /auth/sso/start': () => ({ body: { returnUrl: APP_RETURN_URL, codeChallenge: hashSecret(generateToken()) } }),
  'GET /auth/sso/callback': async (fixture) => ({
    query: (await submitProviderForm(fixture, { login: DEV_USERS.staff.email })).callbackParameters,
  }),
  'POST /auth/sso/token': async (fixture) => ({
    body: { ...(await obtainSsoCode(fixture, DEV_USERS.staff.email)), device },
  }),

  'GET /me': () => ({}),
  'PUT /me': () => ({ body: { language: 'en' } }),
  'PUT /me/password': () => ({ body: { currentPassword: password, newPassword: password } }),

  'GET /users': () => ({}),
  'POST /users': ({ eventId }) => ({ body: buildInvitation({ id: randomUUID(), eventIds: [eventId] }) }),
  'GET /users/{id}': addressOwner,
  'PUT /users/{id}': async (fixture) => ({ ...(await addressNewUser(fixture)), body: { role: 'manager' } }),
  'POST /users/{id}/disable': addressNewUser,
  'POST /users/{id}/enable': addressNewUser,
  'GET /users/{id}/workload': addressOwner,
  'GET /users/{id}/invitation': addressInvitedUser,
  'POST /users/{id}/invitation': addressInvitedUser,
  'GET /users/{id}/devices': addressOwner,
  'DELETE /users/{id}/devices/{deviceId}': async (fixture) => {
    const user = await createUser(fixture, 'staff');
    await openSession(fixture, user);
    const [{ id: deviceId }] = await fixture.admin.list(`/users/${user.id}/devices`);
    return { path: { id: user.id, deviceId } };
  },
};
