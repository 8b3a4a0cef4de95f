import { nat, record, sample } from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildConversation, eventId } from '../support/builders';
import { buildCsv, buildWorkbook, PEOPLE_ROWS, PRODUCT_ROWS, requestPreview } from '../support/imports';
import { startTestServer } from '../support/testServer';
import { expectHandled } from './expectations';
import { FUZZ_SCALE, FUZZ_SEED, FUZZ_TIMEOUT_MS } from './settings';
import { textArbitrary } from './values';

const JSON_HEADERS = { 'content-type': 'application/json' };
const MULTIPART_HEADERS = { 'content-type': 'multipart/form-data; boundary=b' };
const MULTIPART_BODY =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-1.7 content\r\n--b--\r\n';
const UPLOAD_PATHS = ['/media', '/imports/products/preview'];

let server;
let admin;

beforeAll(async () => {
  server = await startTestServer();
  admin = await server.signIn('admin');
});
afterAll(() => server.stop());

/** Returns copies of `content` as bytes, each with a few bytes replaced by random text. */
function generateCorruptions(content, caseCount) {
  const bytes = Buffer.from(content);
  const splice = record({ offset: nat(bytes.length), removedCount: nat(4), text: textArbitrary });
  return sample(splice, { seed: FUZZ_SEED, numRuns: caseCount * FUZZ_SCALE }).map(({ offset, removedCount, text }) =>
    Buffer.concat([bytes.subarray(0, offset), Buffer.from(text), bytes.subarray(offset + removedCount)]),
  );
}

describe(`with seed ${FUZZ_SEED}, the server accepts or refuses`, { timeout: FUZZ_TIMEOUT_MS }, () => {
  it('corrupted JSON', async () => {
    for (const body of generateCorruptions(JSON.stringify(buildConversation()), 30).map(String))
      expectHandled(await admin.post('/conversations', body, JSON_HEADERS), body);
  });

  it('deeply nested JSON', async () => {
    const body = `{"topics":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
    expectHandled(await admin.post('/conversations', body, JSON_HEADERS), body);
  });

  it.each(UPLOAD_PATHS)('a multipart body for %s that ends at any byte', async (path) => {
    for (let length = 0; length < MULTIPART_BODY.length; length++) {
      const body = MULTIPART_BODY.slice(0, length);
      expectHandled(await admin.post(path, body, MULTIPART_HEADERS), body);
    }
  });

  it.each(UPLOAD_PATHS)('a corrupted multipart body for %s', async (path) => {
    for (const body of generateCorruptions(MULTIPART_BODY, 30).map(String))
      expectHandled(await admin.post(path, body, MULTIPART_HEADERS), body);
  });

  it.each([
    ['people', PEOPLE_ROWS],
    ['products', PRODUCT_ROWS],
  ])('a corrupted CSV file of %s, and imports what it previewed', async (kind, rows) => {
    for (const file of generateCorruptions(buildCsv(rows), 25)) {
      const preview = await requestPreview(admin, kind, file);
      expectHandled(preview, String(file));
      for (const items of preview.body.batches ?? [])
        expect((await admin.post(`/imports/${kind}/batches`, { eventId, items })).status, String(file)).toBe(200);
    }
  });

  it('a corrupted workbook', async () => {
    for (const file of generateCorruptions(await buildWorkbook({ People: PEOPLE_ROWS }), 3))
      expectHandled(await requestPreview(admin, 'people', file), file);
  });
});
