import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromium } from '../../support/chromium';
import { startTestServer } from '../../support/testServer';
import { createCamera } from './camera';
import { Device } from './device';

export { expect };

const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
  permissions: ['camera'],
  serviceWorkers: 'block',
};

export const test = baseTest.extend({
  /** Passed to `startTestServer`; override with `test.use`. */
  serverOptions: [{ sample: 'fair' }, { option: true }],

  camera: [
    async ({ browserName }, provide) => {
      const directory = await mkdtemp(join(tmpdir(), `standbook-camera-${browserName}-`));
      const camera = createCamera(join(directory, 'camera.mjpeg'));
      await camera.showQrCode('initial picture');
      await provide(camera);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ camera }, provide) =>
      provide({
        executablePath: findChromium(),
        args: [
          ...CHROMIUM_ARGUMENTS,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${camera.filePath}`,
        ],
      }),
    { scope: 'worker' },
  ],

  /** The real server on its own PostgreSQL database, serving the exported web app. */
  async server({ serverOptions }, provide) {
    const server = await startTestServer({ ...serverOptions, webAppDirectory: resolve('dist/web') });
    await provide(server);
    await server.stop();
  },

  /** Opens the app on a new device. With a `userName`, signs in and chooses the first stand of the sample fair. */
  async openDevice({ browser, server }, provide) {
    const devices = [];
    await provide(async (userName = undefined, { allowedOrigins, ...contextOptions } = {}) => {
      const context = await browser.newContext({ ...PHONE_OPTIONS, ...contextOptions });
      const device = new Device(await context.newPage(), server.url, allowedOrigins);
      devices.push(device);
      await device.page.goto(`${server.url}/app/`);
      if (userName) {
        await device.signIn(userName);
        await device.chooseStand();
      }
      device.tapCount = 0;
      return device;
    });
    for (const device of devices) await device.page.context().close();
    expect(devices.flatMap((device) => device.violations)).toEqual([]);
  },
});
