import { expect, it } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { generateToken } from '@/server/auth/secrets';
import { COLLEAGUE_PASSWORD, inviteColleague, postAcceptance } from '../support/accounts';
import { createApiClient } from '../support/apiClient';
import {
  APP_RETURN_URL,
  obtainSsoCode,
  postSsoStart,
  sendCallback,
  signInWithProvider,
  submitProviderForm,
} from '../support/companySignIn';
import { describeContract } from '../support/contract';

const STAFF_EMAIL = DEV_USERS.staff.email;
const EXPIRED_REFUSAL = { status: 400, body: { code: 'sso_expired' } };
const WITH_PROVIDER = { hasOpenIdProvider: true };

function defineAccountTests(context) {
  it('is offered by a server with a provider', async () => {
    expect((await context.anonymous.read('/auth/options')).hasCompanySignIn).toBe(true);
  });

  it('ends in an ordinary session token', async () => {
    const { body } = await signInWithProvider(context, STAFF_EMAIL);
    expect((await createApiClient(context.url, body.token).read('/me')).id).toBe(DEV_USERS.staff.id);
  });

  it('activates an invited account, ignoring the case of the email', async () => {
    const { id, email } = await inviteColleague(context);
    await signInWithProvider(context, email.toUpperCase());
    expect((await context.admin.read(`/users/${id}`)).status).toBe('active');
  });

  it('revokes the invitation code', async () => {
    const invitation = await inviteColleague(context);
    await signInWithProvider(context, invitation.email);
    expect((await postAcceptance(context, invitation)).status).toBe(400);
  });

  it('refuses someone who is not invited', async () => {
    expect(await signInWithProvider(context, 'stranger@company.example')).toMatchObject({
      status: 403,
      body: { code: 'not_invited' },
    });
  });

  it('refuses a disabled account', async () => {
    const { id, email } = await inviteColleague(context);
    await signInWithProvider(context, email);
    await context.admin.create(`/users/${id}/disable`);
    expect(await signInWithProvider(context, email)).toMatchObject({ status: 403, body: { code: 'account_disabled' } });
  });

  it.each([false, undefined])('refuses an email whose email_verified is %s', async (isVerified) => {
    const { email } = await inviteColleague(context);
    context.openIdProvider.claimsByLogin.set(email, { email_verified: isVerified });
    expect(await signInWithProvider(context, email)).toMatchObject({
      status: 403,
      body: { code: 'email_not_verified' },
    });
  });

  it('follows the subject after its email changes at the provider', async () => {
    const { id, email } = await inviteColleague(context);
    await signInWithProvider(context, email);
    context.openIdProvider.claimsByLogin.set(email, { email: DEV_USERS.admin.email });
    expect((await signInWithProvider(context, email)).body.user.id).toBe(id);
  });

  it('refuses another subject with the email of a linked account', async () => {
    const { email } = await inviteColleague(context);
    await signInWithProvider(context, email);
    context.openIdProvider.claimsByLogin.set('namesake', { email });
    expect(await signInWithProvider(context, 'namesake')).toMatchObject({
      status: 403,
      body: { code: 'identity_mismatch' },
    });
  });

  it('links a new subject after the account was disabled and enabled', async () => {
    const { id, email } = await inviteColleague(context);
    await signInWithProvider(context, email);
    await context.admin.create(`/users/${id}/disable`);
    await context.admin.create(`/users/${id}/enable`);
    context.openIdProvider.claimsByLogin.set('recreated', { email });
    expect((await signInWithProvider(context, 'recreated')).body.user.id).toBe(id);
  });

  it('explains that an account without a password has none to change', async () => {
    const { body } = await signInWithProvider(context, (await inviteColleague(context)).email);
    const change = { currentPassword: 'anything', newPassword: COLLEAGUE_PASSWORD };
    expect((await createApiClient(context.url, body.token).put('/me/password', change)).body.code).toBe('no_password');
  });
}

function defineRedirectTests(context) {
  const postToken = (request) => context.anonymous.post('/auth/sso/token', request);
  const obtainCallbackParameters = async (formFields = { login: STAFF_EMAIL }) =>
    (await submitProviderForm(context, formFields)).callbackParameters;

  it('returns to the app with nothing but a code', async () => {
    const { location } = await sendCallback(context, await obtainCallbackParameters());
    expect(location).toMatch(/^standbook:\/\/company-sign-in\?code=[\w-]+$/);
  });

  it('does not accept that code as a token', async () => {
    const { code } = await obtainSsoCode(context, STAFF_EMAIL);
    expect((await createApiClient(context.url, code).get('/me')).status).toBe(401);
  });

  it.each(['https://other.example/app/company-sign-in', `${APP_RETURN_URL}.other.example`])(
    'refuses to return to %s',
    async (returnUrl) => {
      expect((await postSsoStart(context, { returnUrl })).body.code).toBe('unknown_return_url');
    },
  );

  it('refuses the code from another device', async () => {
    const { code } = await obtainSsoCode(context, STAFF_EMAIL);
    expect(await postToken({ code, codeVerifier: generateToken() })).toMatchObject(EXPIRED_REFUSAL);
  });

  it('refuses a reused code', async () => {
    const request = await obtainSsoCode(context, STAFF_EMAIL);
    await context.anonymous.create('/auth/sso/token', request);
    expect(await postToken(request)).toMatchObject(EXPIRED_REFUSAL);
  });

  it('refuses a code after two minutes', async () => {
    const request = await obtainSsoCode(context, STAFF_EMAIL);
    context.clock.offsetMs = 2 * 60_000;
    expect(await postToken(request)).toMatchObject(EXPIRED_REFUSAL);
  });

  it('refuses a callback with an unknown state', async () => {
    const parameters = { ...(await obtainCallbackParameters()), state: generateToken() };
    expect(await sendCallback(context, parameters)).toEqual({ status: 400, location: null });
  });

  it('refuses a callback with the state of another attempt', async () => {
    const { state } = await obtainCallbackParameters();
    const { location } = await sendCallback(context, { ...(await obtainCallbackParameters()), state });
    expect(location).toBe(`${APP_RETURN_URL}?error=sso_failed`);
  });

  it('refuses a repeated callback', async () => {
    const parameters = await obtainCallbackParameters();
    await sendCallback(context, parameters);
    expect(await sendCallback(context, parameters)).toEqual({ status: 400, location: null });
  });

  it('refuses a callback after 15 minutes', async () => {
    const parameters = await obtainCallbackParameters();
    context.clock.offsetMs = 15 * 60_000;
    expect((await sendCallback(context, parameters)).location).toBe(`${APP_RETURN_URL}?error=sso_expired`);
  });

  it('returns to the app with an error when the provider denies access', async () => {
    const { location } = await sendCallback(context, await obtainCallbackParameters({ deny: '' }));
    expect(location).toBe(`${APP_RETURN_URL}?error=sso_failed`);
  });
}

function defineOutageTests(context) {
  it('reports that the provider is unavailable', async () => {
    expect((await postSsoStart(context)).body.code).toBe('sso_unavailable');
  });
}

const failingProvider = { buildAuthorizationUrl: () => Promise.reject(new Error('Discovery timed out')) };

describeContract('company sign-in', defineAccountTests, WITH_PROVIDER);
describeContract('the redirect of a company sign-in', defineRedirectTests, WITH_PROVIDER);
describeContract('company sign-in during an outage', defineOutageTests, {
  overrides: { sso: { provider: failingProvider, returnUrls: [APP_RETURN_URL] } },
});
