import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createMailbox } from './mailbox';

const SMTP_USER = 'standbook';
const SMTP_PASSWORD = 'smtp test password';

/** A real SMTP server on loopback that requires a login and offers no TLS. `settings` configure a client for it. */
export async function startSmtpServer() {
  const mailbox = createMailbox();
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username, password }, _session, callback) {
      if (username === SMTP_USER && password === SMTP_PASSWORD) callback(null, { user: username });
      else callback(new Error('Invalid login'));
    },
    onData(stream, _session, callback) {
      simpleParser(stream)
        .then(({ from, to, subject, text }) =>
          mailbox.sendMessage({ from: from.value[0], to: to.value[0], subject, text }),
        )
        .then(() => callback(), callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    mailbox,
    settings: {
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: listener.address().port,
      SMTP_SECURITY: 'none',
      SMTP_USER,
      SMTP_PASSWORD,
      MAIL_FROM: 'standbook@company.example',
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
