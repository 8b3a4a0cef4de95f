import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createColleague, postLogin, signInAs } from '../support/accounts';
import { FIRST_ADMINISTRATOR, runCreateAdmin, startBuiltServer } from '../support/builtServer';

const NEW_PASSWORD = 'a different password';
const SECOND_ACCOUNT_ARGUMENTS = ['--email', 'second@company.example', '--name', 'Second Account'];

describe('create-admin on the production build', () => {
  let server;
  beforeAll(async () => {
    server = await startBuiltServer();
    await server.createAdministrator();
    server.admin = await signInAs(server, FIRST_ADMINISTRATOR);
  });
  afterAll(() => server.stop());

  const resetPassword = ({ email }) =>
    runCreateAdmin(server.databaseUrl, ['--email', email, '--reset-password'], NEW_PASSWORD);

  it('creates an administrator who can sign in', async () => {
    expect(await server.admin.read('/me')).toMatchObject({ displayName: 'Selin Demir', role: 'admin' });
  });

  it.each([
    ['a second administrator', SECOND_ACCOUNT_ARGUMENTS, NEW_PASSWORD, /^An administrator already exists/],
    ['a short password', SECOND_ACCOUNT_ARGUMENTS, 'short', /^Password: Use at least 10 characters/],
    ['a password argument', [...SECOND_ACCOUNT_ARGUMENTS, '--password', NEW_PASSWORD], '', /^Usage/],
  ])('refuses %s', async (_description, commandArguments, password, expectedOutput) => {
    expect(await runCreateAdmin(server.databaseUrl, commandArguments, password)).toEqual({
      exitCode: 1,
      output: expect.stringMatching(expectedOutput),
    });
  });

  it("resets an administrator's password", async () => {
    const administrator = await createColleague(server, { role: 'admin' });
    await resetPassword(administrator);
    expect((await postLogin(server, { ...administrator, password: NEW_PASSWORD })).status).toBe(200);
  });

  it('does not reset the password of another role', async () => {
    expect((await resetPassword(await createColleague(server))).exitCode).toBe(1);
  });
});
