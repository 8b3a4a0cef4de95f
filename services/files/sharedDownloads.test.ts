import { expect, it } from 'vitest';
import { RequestError } from '../api/requestError';
import { SharedDownloads } from './sharedDownloads';

const FILE_URL = '/media/first';

/** `transfers` has one entry for each started download, which stays pending until the test settles it. */
function createFixture() {
  const downloads = new SharedDownloads();
  const transfers = [];
  const runDownload = (signal) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
      transfers.push({ resolve, reject, signal });
    });
  const loadFile = (signal = undefined, url = FILE_URL) =>
    downloads.joinDownload(url, runDownload, signal).catch((error) => error);
  return { downloads, transfers, loadFile };
}

it('gives concurrent callers the result of one download', async () => {
  const { transfers, loadFile } = createFixture();
  const results = Promise.all([loadFile(), loadFile()]);
  transfers[0].resolve('content');
  expect(await results).toEqual(['content', 'content']);
});

it('downloads different URLs separately', () => {
  const { transfers, loadFile } = createFixture();
  loadFile();
  loadFile(undefined, '/media/second');
  expect(transfers).toHaveLength(2);
});

it('starts a new download after a failure', async () => {
  const { transfers, loadFile } = createFixture();
  const failedResult = loadFile();
  transfers[0].reject(new Error('Connection reset'));
  await failedResult;
  loadFile();
  expect(transfers).toHaveLength(2);
});

it('continues for the remaining caller when another aborts', async () => {
  const { transfers, loadFile } = createFixture();
  const controller = new AbortController();
  const results = Promise.all([loadFile(controller.signal), loadFile()]);
  controller.abort();
  transfers[0].resolve('content');
  expect(await results).toEqual([expect.any(RequestError), 'content']);
});

it('aborts the download when its last caller aborts', () => {
  const { transfers, loadFile } = createFixture();
  const controller = new AbortController();
  loadFile(controller.signal);
  controller.abort();
  expect(transfers[0].signal.aborted).toBe(true);
});

it('does not join a cancelled download', async () => {
  const { downloads, transfers, loadFile } = createFixture();
  loadFile();
  downloads.cancelDownload(FILE_URL);
  loadFile();
  await expect.poll(() => transfers.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it('aborts running downloads on close', () => {
  const { downloads, transfers, loadFile } = createFixture();
  loadFile();
  downloads.close();
  expect(transfers[0].signal.aborted).toBe(true);
});

it('rejects a download after close', async () => {
  const { downloads, loadFile } = createFixture();
  downloads.close();
  expect(await loadFile()).toBeInstanceOf(RequestError);
});
