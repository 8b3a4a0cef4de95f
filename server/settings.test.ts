import { describe, expect, it } from 'vitest';
import { readSettings } from './settings';

const DATABASE_URL = 'postgres://localhost/standbook';
const SSO_VARIABLES = {
  DATABASE_URL,
  OIDC_ISSUER: 'https://login.company.example',
  OIDC_CLIENT_ID: 'standbook',
  OIDC_CLIENT_SECRET: 'secret',
  PUBLIC_URL: 'https://leads.company.example/app/',
};

describe('readSettings', () => {
  it('names each missing or invalid variable on its own line', () => {
    expect(() => readSettings({ PORT: 'http' })).toThrow(/^DATABASE_URL is missing\. .*\nPORT is invalid\. /);
  });

  it('names the faults of the server, mail and company sign-in settings together', () => {
    expect(() => readSettings({ ...SSO_VARIABLES, PORT: 'http', SMTP_HOST: 'mail', OIDC_CLIENT_ID: '' })).toThrow(
      /^PORT is invalid\. .*\nMAIL_FROM is missing\. .*\nOIDC_CLIENT_ID is missing\. .*$/,
    );
  });

  it('reads the trusted proxies as a list', () => {
    const { TRUST_PROXY } = readSettings({ DATABASE_URL, TRUST_PROXY: '127.0.0.1, ::1,10.0.0.0/8' });
    expect(TRUST_PROXY).toEqual(['127.0.0.1', '::1', '10.0.0.0/8']);
  });

  it.each(['true', '1', 'proxy.company.example'])('refuses the trusted proxy %s', (proxy) => {
    expect(() => readSettings({ DATABASE_URL, TRUST_PROXY: proxy })).toThrow(/^TRUST_PROXY is invalid/);
  });

  it('treats an empty value as unset', () => {
    expect(readSettings({ DATABASE_URL, PORT: '' }).PORT).toBe(4000);
  });

  it('needs neither mail nor company sign-in', () => {
    expect(readSettings({ DATABASE_URL })).toMatchObject({ mail: undefined, sso: undefined });
  });

  it('requires a sender once a mail server is set', () => {
    expect(() => readSettings({ DATABASE_URL, SMTP_HOST: 'mail.company.example' })).toThrow(/^MAIL_FROM is missing/);
  });

  it('requires the public URL for company sign-in', () => {
    expect(() => readSettings({ ...SSO_VARIABLES, PUBLIC_URL: '' })).toThrow(/^PUBLIC_URL is missing/);
  });

  it('reduces the public URL to its origin', () => {
    expect(readSettings(SSO_VARIABLES).sso.PUBLIC_URL).toBe('https://leads.company.example');
  });

  it.each(['http://login.company.example', 'login.company.example'])('refuses the issuer %s', (issuer) => {
    expect(() => readSettings({ ...SSO_VARIABLES, OIDC_ISSUER: issuer })).toThrow(/^OIDC_ISSUER is invalid/);
  });
});
