import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { FIXED_ORIGIN, getFixedOriginOptions, writeBrowserStorage } from '../releases/browserStorage';
import { listReleases, readReleaseFixture, UNSENT_WORK } from '../releases/releaseFixture';
import { eventId } from '../support/builders';
import { startTestServer } from '../support/testServer';
import { Device } from './support/device';
import { test as baseTest, expect } from './support/fixtures';

for (const version of listReleases()) {
  const { recordedAt, databaseSql, mediaFiles, records, deviceStorage } = readReleaseFixture(version);

  const test = baseTest.extend({
    async server({ serverOptions }, provide) {
      const server = await startTestServer({
        ...serverOptions,
        sample: 'none',
        databaseSql,
        webAppDirectory: resolve('dist/web'),
      });
      // Keeps the recorded session from expiring.
      server.clock.offsetMs = recordedAt - Date.now();
      for (const [name, base64] of Object.entries(mediaFiles))
        await writeFile(join(server.mediaDirectory, name), base64, 'base64');
      await provide(server);
      await server.stop();
    },
  });

  test(`the database of release ${version} opens whole`, async ({ server }) => {
    for (const [collection, expectedRecords] of Object.entries(records)) {
      expect(await server.store.find(collection, { orderBy: { field: 'id', direction: 'asc' } })).toMatchObject(
        expectedRecords,
      );
    }
  });

  test(`the media of release ${version} is served`, async ({ server }) => {
    const [{ fileUrl, sizeBytes }] = records.catalogFiles;
    expect(await (await server.signIn('staff')).read(fileUrl)).toHaveLength(sizeBytes);
  });

  test(`the device storage of release ${version} opens whole and syncs`, async ({ browser, server }) => {
    const device = new Device(await browser.newPage(getFixedOriginOptions(server)), FIXED_ORIGIN);
    await writeBrowserStorage(device.page, deviceStorage);
    await device.goOffline();
    await device.page.goto(`${FIXED_ORIGIN}/app/`);

    await expect(device.getField('General note')).toHaveValue(UNSENT_WORK.draftNote);
    await device.tap('Save');
    await expect(device.getButton('Sync: Offline, 4 changes waiting')).toBeVisible();
    await expect(device.getText('İpek Işık')).toBeVisible();
    await device.goOnline();
    await expect(device.getButton('Sync: Up to date')).toBeVisible();
    await device.page.close();

    const manager = await server.signIn('manager');
    const [conversation] = await manager.list('/conversations', { eventId, q: UNSENT_WORK.queuedNote });
    const { cardImageUrl } = await manager.read(`/people/${conversation.personId}`);
    expect((await manager.get(cardImageUrl)).status).toBe(200);
    expect(await manager.list('/quotations', { eventId })).toHaveLength(records.quotations.length + 1);
    expect(device.violations).toEqual([]);
  });
}
