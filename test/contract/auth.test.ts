import { expect, it } from 'vitest';
import { DEV_PASSWORD, DEV_USERS } from '@/dev/accounts';
import { commitChanges } from '@/server/feed/commit';
import { describeContract } from '../support/contract';

const DAY_MS = 24 * 60 * 60_000;

describeContract('signing in', (context) => {
  const postLogin = (email, password = DEV_PASSWORD, fields = {}) =>
    context.anonymous.post('/auth/login', { email, password, ...fields });

  it('answers with a token and the user', async () => {
    const { body } = await postLogin(DEV_USERS.staff.email);
    expect(body).toMatchObject({
      token: expect.any(String),
      user: { id: DEV_USERS.staff.id, role: 'staff', language: 'en' },
    });
  });

  it('ignores the case and surrounding spaces of the email', async () => {
    expect((await postLogin(` ${DEV_USERS.staff.email.toUpperCase()} `)).status).toBe(200);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const wrongPassword = await postLogin(DEV_USERS.staff.email, 'incorrect');
    const unknownEmail = await postLogin('nobody@standbook.test');
    expect([wrongPassword.status, wrongPassword.body]).toEqual([401, unknownEmail.body]);
  });

  it('does not store the token', async () => {
    expect(JSON.stringify(await context.store.find('sessions', {}))).not.toContain(context.staff.token);
  });

  it('keeps the installation code that a device already has', async () => {
    const { installationCode } = (await postLogin(DEV_USERS.staff.email, DEV_PASSWORD, { device: { name: 'Phone' } }))
      .body;
    const { body } = await postLogin(DEV_USERS.admin.email, DEV_PASSWORD, {
      device: { name: 'Phone', installationCode },
    });
    expect([body.installationCode, installationCode.length]).toEqual([installationCode, 4]);
  });

  it('refuses a request without a token', async () => {
    expect((await context.anonymous.get('/events')).status).toBe(401);
  });

  it('refuses the token after signing out', async () => {
    const client = await context.signIn('staff');
    await client.create('/auth/logout');
    expect((await client.get('/me')).status).toBe(401);
  });

  it('limits guessing for one account without locking out colleagues at the same address', async () => {
    for (let attempt = 0; attempt < 10; attempt++) await postLogin(DEV_USERS.manager.email, 'incorrect');
    expect((await postLogin(DEV_USERS.manager.email)).status).toBe(429);
    expect((await postLogin(DEV_USERS.admin.email)).status).toBe(200);
  });

  it('answers 403 for a disabled account', async () => {
    await commitChanges(context.store, (changes) =>
      changes.put('users', { ...DEV_USERS.newcomer, status: 'disabled' }),
    );
    expect(await postLogin(DEV_USERS.newcomer.email)).toMatchObject({
      status: 403,
      body: { code: 'account_disabled' },
    });
  });

  it('extends a session with each use', async () => {
    const client = await context.signIn('staff');
    context.clock.offsetMs = 29 * DAY_MS;
    await client.read('/me');
    context.clock.offsetMs = 58 * DAY_MS;
    expect((await client.get('/me')).status).toBe(200);
  });

  it('ends a session after 30 days without use', async () => {
    const client = await context.signIn('staff');
    context.clock.offsetMs = 31 * DAY_MS;
    expect((await client.get('/me')).status).toBe(401);
  });
});
