import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromium } from '../../support/chromium';
import { startTestServer } from '../../support/testServer';
import { createCamera } from './camera';
import { Device } from './device';
import { installSession } from './session';

export { expect };

const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
  serviceWorkers: 'block',
};

/** Playwright's `only-on-failure` option would also capture, and then discard, each device of a passing journey. */
async function saveScreenshots(devices, testInfo) {
  await Promise.allSettled(
    devices.map(({ page }, index) => page.screenshot({ path: testInfo.outputPath(`device-${index + 1}.png`) })),
  );
}

export const test = baseTest.extend({
  /** Passed to `startTestServer`; override with `test.use`. */
  serverOptions: [{ sample: 'fair' }, { option: true }],

  /** A launch flag, because the headless shell ignores the camera permission of a context; override with `test.use`. */
  isCameraDenied: [false, { option: true, scope: 'worker' }],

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
    ({ camera, isCameraDenied }, provide) =>
      provide({
        executablePath: findChromium(),
        args: [
          ...CHROMIUM_ARGUMENTS,
          // Each new context would otherwise optimize SQLite's WebAssembly again, for a few dozen statements.
          '--js-flags=--wasm-tiering-budget=200000000',
          '--use-fake-device-for-media-stream',
          `--use-fake-ui-for-media-stream${isCameraDenied ? '=deny' : ''}`,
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

  /** Opens the app on a new device. With a `userName`, it starts signed in at the first stand of the sample fair. */
  async openDevice({ browser, server }, provide, testInfo) {
    const devices = [];
    await provide(async (userName = undefined, { allowedOrigins, ...contextOptions } = {}) => {
      const context = await browser.newContext({ ...PHONE_OPTIONS, ...contextOptions });
      const device = new Device(await context.newPage(), server.url, allowedOrigins);
      devices.push(device);
      if (userName) await installSession(device.page, server, userName);
      await device.page.goto(`${server.url}/app/`);
      if (userName) await device.waitForEventRecords();
      return device;
    });
    if (testInfo.status !== testInfo.expectedStatus) await saveScreenshots(devices, testInfo);
    for (const device of devices) await device.page.context().close();
    expect(devices.flatMap((device) => device.violations)).toEqual([]);
  },
});
