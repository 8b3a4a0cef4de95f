import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const FILES = {
  'index.html': 'index page',
  'bundle.js': 'original',
  'bundle.js.gz': gzipSync('gzipped copy'),
  'language.gz': gzipSync('language data'),
};

let webAppDirectory;
let server;

beforeAll(async () => {
  webAppDirectory = await mkdtemp(join(tmpdir(), 'standbook-web-'));
  for (const [name, content] of Object.entries(FILES)) await writeFile(join(webAppDirectory, name), content);
  server = await startTestServer({ storeKind: 'memory', sample: 'none', webAppDirectory });
});
afterAll(async () => {
  await server.stop();
  await rm(webAppDirectory, { recursive: true });
});

const getFile = (path, encodings = 'gzip, br') =>
  server.anonymous.sendRequest('GET', `/app/${path}`, undefined, { 'accept-encoding': encodings });

it.each([
  ['gzip, br', 'gzipped copy'],
  ['identity', 'original'],
])('answers a client that accepts %s with the %s of a script', async (encodings, expectedText) => {
  const { body, headers } = await getFile('bundle.js', encodings);
  expect([body.toString(), headers.get('content-type'), headers.get('vary')]).toEqual([
    expectedText,
    expect.stringContaining('javascript'),
    'accept-encoding',
  ]);
});

it('sends the bytes of a file that is itself gzipped', async () => {
  expect((await getFile('language.gz')).body).toEqual(FILES['language.gz']);
});

it('answers the path of a screen with the index page', async () => {
  expect((await getFile('admin/events')).body.toString()).toBe('index page');
});

it('answers a missing file with 404', async () => {
  expect((await getFile('missing.js')).status).toBe(404);
});
