import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { buildInvitation, createColleague, inviteColleague, postAcceptance, postLogin } from '../support/accounts';
import { eventId } from '../support/builders';
import { postSsoStart } from '../support/companySignIn';
import { describeContract } from '../support/contract';

const WEEK_MS = 7 * 24 * 60 * 60_000;
const CODE_REFUSAL = { status: 400, body: { fields: { code: expect.stringContaining('wrong') } } };

describeContract('invitations', (context) => {
  const readInvitationStatus = async ({ id }) => (await context.admin.read(`/users/${id}/invitation`)).status;

  it('creates an invited staff account from a name and an email', async () => {
    expect(await context.admin.post('/users', buildInvitation())).toMatchObject({
      status: 201,
      body: { role: 'staff', status: 'invited', mailDelivery: 'sent' },
    });
  });

  it('lets the colleague sign in with the password that they chose', async () => {
    const colleague = await createColleague(context, { role: 'manager' });
    expect((await postLogin(context, colleague)).body.user).toMatchObject({ role: 'manager', status: 'active' });
  });

  it('adds the colleague to the given events', async () => {
    const { client } = await createColleague(context, { eventIds: [eventId] });
    expect((await client.list('/events')).map((event) => event.id)).toEqual([eventId]);
  });

  it('creates no account when an event does not exist', async () => {
    const invitation = buildInvitation({ eventIds: [randomUUID()] });
    await context.admin.post('/users', invitation);
    expect(await context.admin.list('/users', { q: invitation.email })).toEqual([]);
  });

  it('refuses an email that has an account', async () => {
    const { body } = await context.admin.post(
      '/users',
      buildInvitation({ email: DEV_USERS.staff.email.toUpperCase() }),
    );
    expect(body.fields).toEqual({ email: 'This address already has an account.' });
  });

  it('creates one account when a request is repeated', async () => {
    const invitation = buildInvitation({ id: randomUUID() });
    await context.admin.create('/users', invitation);
    await context.admin.create('/users', invitation);
    expect(await context.admin.list('/users', { q: invitation.email })).toHaveLength(1);
  });

  it('refuses the id of another account', async () => {
    expect((await context.admin.post('/users', buildInvitation({ id: DEV_USERS.staff.id }))).status).toBe(409);
  });

  it('keeps the code out of the answer and the database', async () => {
    const { code, ...answer } = await inviteColleague(context);
    const storedCodes = await context.store.find('mailedCodes', {});
    expect(JSON.stringify([answer, storedCodes])).not.toMatch(new RegExp(code.replace('-', '-?')));
  });

  it('accepts a code in lower case and with spaces', async () => {
    const { email, code } = await inviteColleague(context);
    const typedCode = ` ${code.toLowerCase().replace('-', ' ')} `;
    expect((await postAcceptance(context, { email, code: typedCode })).status).toBe(200);
  });

  it('accepts a code once, even from two requests at the same time', async () => {
    const invitation = await inviteColleague(context);
    const responses = await Promise.all([postAcceptance(context, invitation), postAcceptance(context, invitation)]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it("refuses another colleague's code", async () => {
    const [{ email }, { code }] = [await inviteColleague(context), await inviteColleague(context)];
    expect(await postAcceptance(context, { email, code })).toMatchObject(CODE_REFUSAL);
  });

  it('refuses a code after seven days', async () => {
    const invitation = await inviteColleague(context);
    context.clock.offsetMs = WEEK_MS;
    expect(await postAcceptance(context, invitation)).toMatchObject(CODE_REFUSAL);
  });

  it('reports an invitation as expired after seven days', async () => {
    const invitation = await inviteColleague(context);
    context.clock.offsetMs = WEEK_MS;
    expect(await readInvitationStatus(invitation)).toBe('expired');
  });

  it.each([
    ['sent again', (id) => context.admin.create(`/users/${id}/invitation`)],
    ['withdrawn', (id) => context.admin.create(`/users/${id}/disable`)],
  ])('refuses the code of an invitation that was %s', async (_description, revokeCode) => {
    const invitation = await inviteColleague(context);
    await revokeCode(invitation.id);
    expect(await postAcceptance(context, invitation)).toMatchObject(CODE_REFUSAL);
  });

  it('refuses a code that went to an address which was then corrected', async () => {
    const { id, code } = await inviteColleague(context);
    const { email } = await context.admin.update(`/users/${id}`, { email: buildInvitation().email });
    expect(await postAcceptance(context, { email, code })).toMatchObject(CODE_REFUSAL);
  });

  it('refuses a short password', async () => {
    const { body } = await postAcceptance(context, await inviteColleague(context), { password: 'short' });
    expect(body.fields).toEqual({ password: 'Use at least 10 characters.' });
  });

  it('limits guessing a code', async () => {
    const invitation = await inviteColleague(context);
    for (let attempt = 0; attempt < 10; attempt++) await postAcceptance(context, { ...invitation, code: '00000000' });
    expect((await postAcceptance(context, invitation)).status).toBe(429);
  });

  it('does not invite an active account again', async () => {
    expect((await context.admin.post(`/users/${DEV_USERS.staff.id}/invitation`)).status).toBe(409);
  });
});

describeContract(
  'a server without mail and company sign-in',
  (context) => {
    it('offers neither', async () => {
      expect(await context.anonymous.read('/auth/options')).toEqual({ hasMail: false, hasCompanySignIn: false });
    });

    it('creates an invited account and reports that no mail was sent', async () => {
      expect((await context.admin.create('/users', buildInvitation())).mailDelivery).toBe('not_configured');
    });

    it('refuses a password reset', async () => {
      const { body } = await context.anonymous.post('/auth/password-reset', { email: DEV_USERS.staff.email });
      expect(body.code).toBe('mail_not_configured');
    });

    it('refuses a company sign-in', async () => {
      expect((await postSsoStart(context)).body.code).toBe('sso_not_configured');
    });
  },
  { overrides: { mail: undefined } },
);
