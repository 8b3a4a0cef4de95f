import { createSingleSignOn } from '@/server/auth/sso/openIdConnect';
import { buildServer, type ServerOptions } from '@/server/buildServer';
import { systemClock, type ServerDependencies } from '@/server/dependencies';
import type { Api } from '@/server/http/api';
import { openMediaDirectory } from '@/server/media/mediaStorage';
import { openPostgresStore } from '@/server/store/postgres/postgresStore';
import { registerFaults, type Faults } from './faults';
import { createMemoryStore } from './memoryStore';
import { startOpenIdProvider } from './openIdProvider';
import { seedSample, type SampleSize } from './sample';
import { terminalMailer } from './terminalMailer';

interface DevServerOptions extends ServerOptions {
  /** Without it the server runs on the in-memory store. */
  databaseUrl?: string;
  mediaDirectory: string;
  sample: SampleSize | 'none';
  faults?: Faults;
  /** Replaces individual stand-ins. */
  overrides?: Partial<ServerDependencies>;
}

/** The production server with stand-ins handed in. */
export async function buildDevServer({
  databaseUrl,
  mediaDirectory,
  sample,
  faults = { delayMs: 0 },
  overrides,
  ...serverOptions
}: DevServerOptions): Promise<Api> {
  const dependencies: ServerDependencies = {
    store: databaseUrl ? await openPostgresStore(databaseUrl) : createMemoryStore(),
    media: await openMediaDirectory(mediaDirectory),
    clock: systemClock,
    mail: terminalMailer,
    ...overrides,
  };
  if (sample !== 'none') await seedSample(dependencies, sample);
  const api = await buildServer(dependencies, serverOptions);
  registerFaults(api, faults);
  return api;
}

/** Starts the local OpenID provider and hands it to `api`, which listens at `publicUrl`. */
export async function attachOpenIdProvider(api: Api, publicUrl: string, extraReturnUrls: string[] = []) {
  const openIdProvider = await startOpenIdProvider(publicUrl);
  const { provider, returnUrls } = createSingleSignOn(openIdProvider.settings);
  api.dependencies.sso = { provider, returnUrls: [...returnUrls, ...extraReturnUrls] };
  return openIdProvider;
}
