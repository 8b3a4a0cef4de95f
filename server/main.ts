import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createSingleSignOn } from './auth/sso/openIdConnect';
import { buildServer } from './buildServer';
import { systemClock } from './dependencies';
import { closeServer } from './http/shutdown';
import { createSmtpMailer } from './mail/smtpMailer';
import { openMediaDirectory } from './media/mediaStorage';
import { awaitStartupStep, exitWithError } from './operatorError';
import { readSettings } from './settings';
import { openPostgresStore } from './store/postgres/postgresStore';

/** The build writes this module to dist/server and the web app to dist/web. */
const WEB_APP_DIRECTORY = join(__dirname, '../web');
/** Below the 10 seconds after which Docker kills a container that it is stopping. */
const SHUTDOWN_TIMEOUT_MS = 8000;

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const store = await awaitStartupStep('DATABASE_URL', openPostgresStore(settings.DATABASE_URL));
  const api = await buildServer(
    {
      store,
      media: await awaitStartupStep('MEDIA_DIRECTORY', openMediaDirectory(settings.MEDIA_DIRECTORY)),
      clock: systemClock,
      mail: settings.mail && createSmtpMailer(settings.mail),
      sso: settings.sso && createSingleSignOn(settings.sso),
      publicUrl: settings.PUBLIC_URL,
    },
    {
      logLevel: settings.LOG_LEVEL,
      trustProxy: settings.TRUST_PROXY,
      webAppDirectory: existsSync(WEB_APP_DIRECTORY) ? WEB_APP_DIRECTORY : undefined,
    },
  );
  Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')])
    .then(() => closeServer(api, SHUTDOWN_TIMEOUT_MS))
    .catch(exitWithError);
  await api.ready();
  await awaitStartupStep('HOST and PORT', api.listen({ host: settings.HOST, port: settings.PORT }));
}

startServer().catch(exitWithError);
