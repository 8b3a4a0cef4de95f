import { appendFile, cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '../support/testServer';
import { CONVERSATION_LIST_URL, logConversation } from './support/conversations';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend({
  /** Serves a copy of the export, which a test may change. */
  async server({ serverOptions }, provide) {
    const webAppDirectory = await mkdtemp(join(tmpdir(), 'standbook-web-'));
    await cp('dist/web', webAppDirectory, { recursive: true });
    const server = await startTestServer({ ...serverOptions, webAppDirectory });
    await provide({ ...server, webAppDirectory });
    await server.stop();
    await rm(webAppDirectory, { recursive: true });
  },
});

async function waitUntilCached({ page }) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), { timeout: 60_000 })
    .toBe(true);
}

async function deployNewVersion(directory) {
  await appendFile(join(directory, 'index.html'), '<meta id="new-version">');
  const workerPath = join(directory, 'service-worker.js');
  await writeFile(workerPath, (await readFile(workerPath, 'utf8')).replace(/("index\.html",revision:")\w+/, '$1new'));
}

test('the web app opens with no network once it was visited', async ({ openDevice }) => {
  const device = await openDevice('staff', { serviceWorkers: 'allow' });
  await logConversation(device);
  await waitUntilCached(device);

  await device.page.context().setOffline(true);
  await device.reloadAt(CONVERSATION_LIST_URL);

  await expect(device.getRows('conversation-row')).toContainText('Elif Aydın');
});

test('the web app picks up a new version', async ({ openDevice, server }) => {
  const device = await openDevice(undefined, { serviceWorkers: 'allow' });
  await waitUntilCached(device);

  await deployNewVersion(server.webAppDirectory);
  await device.page.reload();
  await device.tap('Reload');

  await expect(device.page.locator('#new-version')).toBeAttached();
});
