import { generateToken, hashSecret } from '@/server/auth/secrets';

export const APP_RETURN_URL = 'standbook://company-sign-in';

export function postSsoStart({ anonymous }, { codeVerifier = generateToken(), returnUrl = APP_RETURN_URL } = {}) {
  return anonymous.post('/auth/sso/start', { returnUrl, codeChallenge: hashSecret(codeVerifier) });
}

/** Submits the provider's form like a browser. Returns the callback's parameters without sending them. */
export async function submitProviderForm(context, formFields) {
  const codeVerifier = generateToken();
  const { authorizationUrl } = (await postSsoStart(context, { codeVerifier })).body;
  const cookies = [];

  async function readRedirect(url) {
    const response = await fetch(url, { redirect: 'manual', headers: { cookie: cookies.join('; ') } });
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    return new URL(response.headers.get('location'), url);
  }

  const formUrl = await readRedirect(authorizationUrl);
  const resumeUrl = await readRedirect(`${formUrl}?${new URLSearchParams(formFields)}`);
  const callbackUrl = await readRedirect(resumeUrl);
  return { codeVerifier, callbackParameters: Object.fromEntries(callbackUrl.searchParams) };
}

export async function sendCallback({ anonymous }, callbackParameters) {
  const { status, headers } = await anonymous.get('/auth/sso/callback', callbackParameters);
  return { status, location: headers.get('location') };
}

/** Returns the body of the token request that the app would send after `login` signed in at the provider. */
export async function obtainSsoCode(context, login) {
  const { codeVerifier, callbackParameters } = await submitProviderForm(context, { login });
  const { location } = await sendCallback(context, callbackParameters);
  return { codeVerifier, code: new URL(location).searchParams.get('code') };
}

export async function signInWithProvider(context, login) {
  return context.anonymous.post('/auth/sso/token', await obtainSsoCode(context, login));
}
