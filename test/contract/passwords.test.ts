import { expect, it } from 'vitest';
import { COLLEAGUE_PASSWORD, createColleague, inviteColleague, postLogin, signInAs } from '../support/accounts';
import { describeContract } from '../support/contract';

const NEW_PASSWORD = 'a different password';

describeContract('passwords', (context) => {
  const postResetRequest = (email) => context.anonymous.post('/auth/password-reset', { email });
  const postReset = ({ email, code }) =>
    context.anonymous.post('/auth/password-reset/confirm', { email, code, password: NEW_PASSWORD });
  const putPassword = ({ client }, currentPassword = COLLEAGUE_PASSWORD) =>
    client.put('/me/password', { currentPassword, newPassword: NEW_PASSWORD });

  async function createColleagueWithResetCode() {
    const colleague = await createColleague(context);
    await postResetRequest(colleague.email);
    return { ...colleague, code: await context.mailbox.takeCode(colleague.email) };
  }

  it.each([
    ['a reset', postReset],
    ['a change', putPassword],
  ])('%s replaces the password', async (_description, replacePassword) => {
    const colleague = await createColleagueWithResetCode();
    await replacePassword(colleague);
    expect((await postLogin(context, colleague)).status).toBe(401);
    expect((await postLogin(context, { ...colleague, password: NEW_PASSWORD })).status).toBe(200);
  });

  it('stores a password as an Argon2id hash with 19 MiB of memory and two iterations', async () => {
    const { id } = await createColleague(context);
    const [password] = await context.store.find('passwords', { where: [{ field: 'id', equals: id }] });
    expect(password.hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
  });

  it('a reset signs all devices out', async () => {
    const colleague = await createColleagueWithResetCode();
    await postReset(colleague);
    expect((await colleague.client.get('/me')).status).toBe(401);
  });

  it('a reset request alone leaves the password as it is', async () => {
    expect((await postLogin(context, await createColleagueWithResetCode())).status).toBe(200);
  });

  it('answers reset requests for known and unknown addresses alike, up to and beyond the limit', async () => {
    const { email } = await createColleague(context);
    for (const expectedStatus of [202, 202, 202, 202, 202, 429]) {
      const [known, unknown] = [await postResetRequest(email), await postResetRequest('nobody@company.example')];
      expect([known.status, unknown.status, known.body]).toEqual([expectedStatus, expectedStatus, unknown.body]);
    }
  });

  it('answers a wrong code and an unknown address alike', async () => {
    const { email } = await createColleagueWithResetCode();
    const wrongCode = await postReset({ email, code: '00000000' });
    const unknownAddress = await postReset({ email: 'nobody@company.example', code: '00000000' });
    expect([wrongCode.status, wrongCode.body]).toEqual([400, unknownAddress.body]);
  });

  it('mails no reset code to a disabled account', async () => {
    const { id, email } = await createColleague(context);
    await context.admin.create(`/users/${id}/disable`);
    await postResetRequest(email);
    // Waits for the mail of a later request.
    await createColleagueWithResetCode();
    expect(context.mailbox.messages.map((message) => message.to.address)).not.toContain(email);
  });

  it('refuses a reused reset code', async () => {
    const colleague = await createColleagueWithResetCode();
    expect([(await postReset(colleague)).status, (await postReset(colleague)).status]).toEqual([200, 400]);
  });

  it('refuses a reset code after 30 minutes', async () => {
    const colleague = await createColleagueWithResetCode();
    context.clock.offsetMs = 30 * 60_000;
    expect((await postReset(colleague)).status).toBe(400);
  });

  it('refuses an invitation code as a reset code', async () => {
    expect((await postReset(await inviteColleague(context))).status).toBe(400);
  });

  it('a change signs out only the other devices', async () => {
    const colleague = await createColleague(context);
    const otherDevice = await signInAs(context, colleague);
    await putPassword(colleague);
    expect([(await colleague.client.get('/me')).status, (await otherDevice.get('/me')).status]).toEqual([200, 401]);
  });

  it('a change revokes a reset code', async () => {
    const colleague = await createColleagueWithResetCode();
    await putPassword(colleague);
    expect((await postReset(colleague)).status).toBe(400);
  });

  it('a change needs the current password', async () => {
    expect(await putPassword(await createColleague(context), 'incorrect')).toMatchObject({
      status: 400,
      body: { fields: { currentPassword: 'This password is wrong.' } },
    });
  });

  it('limits guessing the current password', async () => {
    const colleague = await createColleague(context);
    for (let attempt = 0; attempt < 10; attempt++) await putPassword(colleague, 'incorrect');
    expect((await putPassword(colleague)).status).toBe(429);
  });
});
