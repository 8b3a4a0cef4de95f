import type { Mailer } from '@/server/mail/mailer';

/** The stand-in for an SMTP server: the terminal is the inbox. */
export const terminalMailer: Mailer = {
  sendMessage({ to, subject, text }) {
    console.log(`\nMail to ${to.name} <${to.address}>: ${subject}\n\n${text.replace(/^(?=.)/gm, '  ')}`);
    return Promise.resolve();
  },
};
