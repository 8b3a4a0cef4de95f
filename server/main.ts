import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from './buildServer';
import { systemClock } from './dependencies';
import { openMediaDirectory } from './media/mediaStorage';
import { readSettings, SettingsError } from './settings';
import { openPostgresStore } from './store/postgres/postgresStore';

/** The build writes this module to dist/server and the web app to dist/web. */
const WEB_APP_DIRECTORY = join(__dirname, '../web');

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const store = await openPostgresStore(settings.DATABASE_URL);
  const api = await buildServer(
    { store, media: await openMediaDirectory(settings.MEDIA_DIRECTORY), clock: systemClock },
    {
      logLevel: settings.LOG_LEVEL,
      trustProxy: settings.TRUST_PROXY,
      webAppDirectory: existsSync(WEB_APP_DIRECTORY) ? WEB_APP_DIRECTORY : undefined,
    },
  );
  api.addHook('onClose', () => store.close());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void api.close());
  await api.listen({ host: settings.HOST, port: settings.PORT });
}

startServer().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
