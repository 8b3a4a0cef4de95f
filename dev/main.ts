import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { SSO_RETURN_PATH } from '@/domain/users/companySignIn';
import { exitWithError } from '@/server/operatorError';
import { findById } from '@/server/store/reads';
import { DEV_PASSWORD, DEV_USERS } from './accounts';
import { attachOpenIdProvider, buildDevServer } from './devServer';
import { EXPO_PORT, findLanAddress, startExpo } from './expo';
import { faultsSchema } from './faults';

async function startDevelopment(): Promise<void> {
  const { values: flags } = parseArgs({
    options: {
      app: { type: 'boolean' },
      empty: { type: 'boolean' },
      delay: { type: 'string' },
      status: { type: 'string' },
    },
  });
  const databaseUrl = process.env.DATABASE_URL;
  const port = Number(process.env.PORT ?? 4000);
  const apiUrl = `http://localhost:${port}`;
  const api = await buildDevServer({
    databaseUrl,
    mediaDirectory: join(__dirname, '../.cache/dev-media'),
    sample: flags.empty ? 'fair' : 'full',
    faults: faultsSchema.parse({ delayMs: flags.delay, status: flags.status }),
  });
  // Only a phone needs the server beyond this computer.
  await api.listen({ port, host: process.env.HOST ?? (flags.app ? '0.0.0.0' : 'localhost') });

  const hasTestLogins = await findById(api.dependencies.store, 'users', DEV_USERS.staff.id);
  const browserUrl = `http://localhost:${EXPO_PORT}`;
  const phoneUrl = `exp://${findLanAddress()}:${EXPO_PORT}`;
  // The provider asks for no password, so it never serves a database with real accounts.
  if (hasTestLogins) {
    const expoReturnUrls = [`${browserUrl}/app/${SSO_RETURN_PATH}`, `${phoneUrl}/--/${SSO_RETURN_PATH}`];
    await attachOpenIdProvider(api, apiUrl, expoReturnUrls);
  }

  const emails = Object.values(DEV_USERS).map((user) => user.email);
  const summary = {
    API: apiUrl,
    Store: databaseUrl ? 'PostgreSQL, from DATABASE_URL' : 'in memory; set DATABASE_URL to use PostgreSQL',
    Logins: hasTestLogins ? emails.join(', ') : 'those in the database; no test login was added',
    ...(hasTestLogins && {
      Password: DEV_PASSWORD,
      OpenID: 'company sign-in takes these logins without a password, on this computer only',
    }),
    Mail: 'printed in this terminal',
    ...(flags.app && { Browser: browserUrl, Phone: phoneUrl }),
  };
  console.log('\nStandbook is running.\n');
  for (const [label, value] of Object.entries(summary)) console.log(`  ${label.padEnd(10)}${value}`);
  console.log();

  const expo = flags.app ? startExpo(port) : undefined;
  expo?.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => (expo ? expo.kill() : process.exit()));
}

startDevelopment().catch(exitWithError);
