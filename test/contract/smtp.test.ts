import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { DEV_USERS } from '@/dev/accounts';
import { createSmtpMailer } from '@/server/mail/smtpMailer';
import { buildInvitation, COLLEAGUE_PASSWORD, postAcceptance } from '../support/accounts';
import { startSmtpServer } from '../support/smtpServer';
import { startTestServer } from '../support/testServer';

describe('mail through a real SMTP server', () => {
  let smtpServer;
  beforeEach(async () => {
    smtpServer = await startSmtpServer();
  });
  afterEach(() => smtpServer.stop());

  async function startMailingServer(settings = {}) {
    const logLines = [];
    const server = await startTestServer({
      storeKind: 'memory',
      logLevel: 'debug',
      logStream: { write: (line) => logLines.push(line) },
      overrides: { mail: createSmtpMailer({ ...smtpServer.settings, ...settings }) },
    });
    onTestFinished(server.stop);
    return { ...server, admin: await server.signIn('admin'), readLog: () => logLines.join('') };
  }

  it("delivers an invitation in the colleague's language, with the server's address", async () => {
    const { admin, url } = await startMailingServer();
    const { email } = await admin.create('/users', buildInvitation({ displayName: 'İpek Işık', language: 'tr' }));
    expect(await smtpServer.mailbox.takeMessage(email)).toMatchObject({
      from: { name: 'Standbook', address: smtpServer.settings.MAIL_FROM },
      to: { name: 'İpek Işık' },
      subject: 'Arda Yalçın sizi Standbook’a davet ediyor',
      text: expect.stringContaining(`${url}/app/invitation`),
    });
  });

  it('delivers a reset code that works', async () => {
    const { anonymous } = await startMailingServer();
    const { email } = DEV_USERS.staff;
    await anonymous.create('/auth/password-reset', { email });
    const reset = { email, code: await smtpServer.mailbox.takeCode(email), password: COLLEAGUE_PASSWORD };
    expect((await anonymous.post('/auth/password-reset/confirm', reset)).status).toBe(200);
  });

  it.each([
    ['the login is wrong', { SMTP_PASSWORD: 'incorrect' }],
    ['STARTTLS is required and not offered', { SMTP_SECURITY: 'starttls' }],
  ])('reports a failure when %s', async (_description, settings) => {
    const { admin } = await startMailingServer(settings);
    expect((await admin.create('/users', buildInvitation())).mailDelivery).toBe('failed');
  });

  it('remembers that an invitation was rejected', async () => {
    const { admin } = await startMailingServer();
    smtpServer.mailbox.isRejecting = true;
    const { id } = await admin.create('/users', buildInvitation());
    expect((await admin.read(`/users/${id}/invitation`)).status).toBe('failed');
  });

  it('delivers a rejected invitation when it is sent again', async () => {
    const server = await startMailingServer();
    smtpServer.mailbox.isRejecting = true;
    const { id, email } = await server.admin.create('/users', buildInvitation());
    smtpServer.mailbox.isRejecting = false;
    await server.admin.create(`/users/${id}/invitation`);
    expect((await postAcceptance(server, { email, code: await smtpServer.mailbox.takeCode(email) })).status).toBe(200);
  });

  it('logs no code while it is sent and redeemed', async () => {
    const server = await startMailingServer();
    const { email } = await server.admin.create('/users', buildInvitation());
    const code = await smtpServer.mailbox.takeCode(email);
    await postAcceptance(server, { email, code });
    expect(server.readLog()).toContain('/auth/invitation/accept');
    expect(server.readLog()).not.toMatch(new RegExp(code.replace('-', '-?')));
  });

  it('logs a rejection without the mail that the SMTP server quotes', async () => {
    const server = await startMailingServer();
    smtpServer.mailbox.isRejecting = true;
    await server.admin.create('/users', buildInvitation());
    expect(server.readLog()).toContain('Mail delivery failed');
    expect(server.readLog()).not.toContain('Hello Jonas');
  });
});
