import { randomUUID } from 'node:crypto';
import { createApiClient } from './apiClient';

export const COLLEAGUE_PASSWORD = 'colleague password';

export function buildInvitation(fields = {}) {
  return { displayName: 'Jonas Müller', email: `${randomUUID()}@company.example`, ...fields };
}

/** Returns the invited account with the `code` from its mail. */
export async function inviteColleague({ admin, mailbox }, fields = {}) {
  const user = await admin.create('/users', buildInvitation(fields));
  return { ...user, code: await mailbox.takeCode(user.email) };
}

export function postAcceptance({ anonymous }, { email, code }, fields = {}) {
  return anonymous.post('/auth/invitation/accept', { email, code, password: COLLEAGUE_PASSWORD, ...fields });
}

/** Returns a new active account with its signed-in `client`. */
export async function createColleague(context, fields = {}) {
  const { body } = await postAcceptance(context, await inviteColleague(context, fields));
  return { ...body.user, client: createApiClient(context.url, body.token) };
}

export function postLogin({ anonymous }, { email, password = COLLEAGUE_PASSWORD, device = undefined }) {
  return anonymous.post('/auth/login', { email, password, device });
}

export async function signInAs(context, credentials) {
  return createApiClient(context.url, (await postLogin(context, credentials)).body.token);
}
