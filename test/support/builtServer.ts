import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createApiClient } from './apiClient';
import { createTestDatabase } from './database';
import { startSmtpServer } from './smtpServer';

export const FIRST_ADMINISTRATOR = {
  displayName: 'Selin Demir',
  email: 'selin@company.example',
  password: 'first administrator password',
};

/** Runs `npm run create-admin` with only DATABASE_URL set and `password` on standard input. */
export function runCreateAdmin(databaseUrl, commandArguments, password) {
  const env = { PATH: process.env.PATH, DATABASE_URL: databaseUrl, npm_config_update_notifier: 'false' };
  return new Promise((resolve) => {
    const npmArguments = ['run', '--silent', 'create-admin', '--', ...commandArguments];
    const child = execFile('npm', npmArguments, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
    child.stdin.end(`${password}\n`);
  });
}

export function waitForUrl(child) {
  return new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode} before listening`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      const url = /Server listening at (http:[^"]+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
  });
}

/** Starts the output of `npm run build` as a process, on a new database and with a real SMTP server. */
export async function startBuiltServer({ templateName = undefined, settings = {} } = {}) {
  const database = await createTestDatabase(templateName);
  const smtpServer = await startSmtpServer();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'standbook-media-'));
  const child = spawn(process.execPath, ['dist/server/main.js'], {
    env: {
      ...smtpServer.settings,
      ...settings,
      DATABASE_URL: database.url,
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop() {
    child.kill();
    await exit;
    await Promise.all([database.drop(), smtpServer.stop(), rm(mediaDirectory, { recursive: true })]);
  }

  const url = await waitForUrl(child).catch(async (error) => {
    await stop();
    throw error;
  });
  return {
    url,
    stop,
    pid: child.pid,
    anonymous: createApiClient(url),
    mailbox: smtpServer.mailbox,
    databaseUrl: database.url,
    async createAdministrator({ email, displayName, password } = FIRST_ADMINISTRATOR) {
      const result = await runCreateAdmin(database.url, ['--email', email, '--name', displayName], password);
      if (result.exitCode !== 0) throw new Error(`create-admin exited with code ${result.exitCode}: ${result.output}`);
    },
  };
}
