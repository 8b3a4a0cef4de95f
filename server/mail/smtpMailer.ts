import { createTransport } from 'nodemailer';
import type { MailSettings } from '../settings';
import type { Mailer } from './mailer';

/** An administrator waits for the result, so this is well below the app's request timeout. */
const SMTP_TIMEOUT_MS = 10_000;
const DEFAULT_PORTS = { starttls: 587, tls: 465, none: 25 };

export function createSmtpMailer(settings: MailSettings): Mailer {
  const { SMTP_SECURITY: security, SMTP_USER: user } = settings;
  const transport = createTransport({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT ?? DEFAULT_PORTS[security],
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: user ? { user, pass: settings.SMTP_PASSWORD } : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = { name: 'Standbook', address: settings.MAIL_FROM };
  return {
    async sendMessage(message) {
      // Auto-Submitted suppresses out-of-office replies, which could quote the code.
      await transport.sendMail({ ...message, from, headers: { 'Auto-Submitted': 'auto-generated' } });
    },
  };
}
