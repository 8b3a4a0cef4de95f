// Records what the current version stores: a database dump, its media, and a device with a queue and a draft.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { recordSchemas } from '@/domain/records/collections';
import packageManifest from '@/package.json';
import { choosePicture, openReader } from '../journeys/support/capture';
import { logConversation, startConversation, VISITOR_FIELDS } from '../journeys/support/conversations';
import { Device } from '../journeys/support/device';
import { expect, test } from '../journeys/support/fixtures';
import { saveQuotation, startQuotation } from '../journeys/support/quotations';
import { renderCardPicture } from '../support/cardPictures';
import { findPostgresProgram } from '../support/postgresCluster';
import { FIXED_ORIGIN, getFixedOriginOptions, readBrowserStorage } from './browserStorage';
import { UNSENT_WORK, writeReleaseFixture } from './releaseFixture';

async function recordDevice(browser, server) {
  const device = new Device(await browser.newPage(getFixedOriginOptions(server)), FIXED_ORIGIN);
  await device.page.goto(`${FIXED_ORIGIN}/app/`);
  await device.signIn('staff');
  await device.chooseStand();
  await logConversation(device, { ...VISITOR_FIELDS, 'First name': 'Accepted' });

  await device.goOffline();
  await openReader(device, 'Read card');
  await choosePicture(device, 'Choose a card photo', await renderCardPicture([]));
  await device.fillFields(VISITOR_FIELDS);
  await device.tap('Save and continue');
  await device.fillFields({ 'General note': UNSENT_WORK.queuedNote });
  await device.tap('Save');
  await startQuotation(device, ['Surgical Kit']);
  await saveQuotation(device);
  await device.tap('Back');

  await device.openTab('Conversations');
  await startConversation(device, { ...VISITOR_FIELDS, 'First name': 'Drafted' });
  await device.fillFields({ 'General note': UNSENT_WORK.draftNote });
  return readBrowserStorage(device.page);
}

async function recordServer({ databaseUrl, mediaDirectory, store }) {
  const dump = execFileSync(findPostgresProgram('pg_dump'), ['--no-owner', '--inserts', databaseUrl], {
    encoding: 'utf8',
  });
  const records = {};
  for (const collection of Object.keys(recordSchemas))
    records[collection] = await store.find(collection, { orderBy: { field: 'id', direction: 'asc' } });
  return {
    // Without psql's backslash commands, the dump runs through the driver.
    databaseSql: dump.replace(/^\\(un)?restrict .*$/gm, ''),
    mediaFiles: Object.fromEntries(
      readdirSync(mediaDirectory).map((name) => [name, readFileSync(join(mediaDirectory, name), 'base64')]),
    ),
    records,
  };
}

test.use({ serverOptions: { sample: 'full' } });

test('records the stored data of this version', async ({ browser, server }) => {
  test.setTimeout(180_000);
  const deviceStorage = await recordDevice(browser, server);
  expect(Object.keys(deviceStorage.localStorage).filter((key) => key.includes('|queue/'))).toHaveLength(3);
  writeReleaseFixture(packageManifest.version, {
    recordedAt: Date.now(),
    deviceStorage,
    ...(await recordServer(server)),
  });
});
