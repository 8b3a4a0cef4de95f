import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { get as sendGetRequest } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildPerson, eventId } from '../support/builders';
import { runSql } from '../support/database';
import { createRouteFixture, createUser, openSession } from '../support/routes/fixture';
import { listOperations, sendRouteRequest } from '../support/routes/operations';
import { buildValidRequest } from '../support/routes/validRequests';
import { startTestServer } from '../support/testServer';

const WARN_LEVEL = 40;
const SENSITIVE_FIELD_PATTERN = /token|password|^code|^state$|email|phone|(first|last|display)Name|company|note/i;

let server;
let admin;
let webAppDirectory;
let logLines = [];

beforeAll(async () => {
  webAppDirectory = await mkdtemp(join(tmpdir(), 'standbook-web-'));
  const logStream = { write: (line) => logLines.push(line) };
  server = await startTestServer({ hasOpenIdProvider: true, logLevel: 'trace', logStream, webAppDirectory });
  admin = await server.signIn('admin');
});
afterAll(() => Promise.all([server.stop(), rm(webAppDirectory, { recursive: true })]));
beforeEach(() => {
  logLines = [];
});

const readLog = () => logLines.join('');
const listProblems = () => logLines.map((line) => JSON.parse(line)).filter(({ level }) => level >= WARN_LEVEL);

function listSensitiveValues(value, fieldName = '') {
  if (typeof value === 'string') return value && SENSITIVE_FIELD_PATTERN.test(fieldName) ? [value] : [];
  if (Buffer.isBuffer(value)) return [];
  return Object.entries(value ?? {}).flatMap(([name, child]) => listSensitiveValues(child, name));
}

it('logs no token, password, code or contact data on any route', async () => {
  const fixture = await createRouteFixture(server);
  const user = await createUser(server, 'admin');
  const sensitiveValues = [];
  for (const { route } of await listOperations()) {
    const client = await openSession(server, user);
    const request = await buildValidRequest(route, fixture);
    const { body } = await sendRouteRequest(client, route, request);
    sensitiveValues.push(client.token, ...listSensitiveValues([request, body]));
  }

  const log = readLog();
  expect(log).toContain('/auth/login');
  expect(sensitiveValues.filter((value) => log.includes(value))).toEqual([]);
});

it.each([
  ['a search term', () => admin.get('/people', { eventId, q: 'confidential' })],
  ['an unknown path', () => admin.get('/confidential')],
  ['an undecodable path', () => admin.get('/people/confidential%')],
  ['malformed JSON', () => admin.post('/auth/login', 'confidential', { 'content-type': 'application/json' })],
  ['a file name', () => admin.upload('/media', 'text', 'confidential.jpg')],
])('does not log %s', async (_description, sendRequest) => {
  await sendRequest();
  expect(readLog()).not.toContain('confidential');
});

it('does not log the bytes of a request that is not valid HTTP', async () => {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.end(`GET /me HTTP/1.1\r\nauthorization: Bearer ${admin.token}\r\nprefer: \0\r\n\r\n`);
  await once(socket.resume(), 'close');

  expect(readLog()).toContain('HPE_INVALID_HEADER_TOKEN');
  expect(readLog()).not.toContain([...Buffer.from(admin.token)].join());
});

describe('a database error', () => {
  it.each([
    ['detail', "job_title <> 'confidential'", '23514'],
    ['message', 'job_title::integer > 0', '22P02'],
  ])('is logged by its code, without the row values in its %s', async (_property, condition, code) => {
    await runSql(server.databaseUrl, `alter table people add constraint failing check (${condition}) not valid`);
    onTestFinished(() => runSql(server.databaseUrl, 'alter table people drop constraint failing'));

    const { body } = await admin.post('/people', buildPerson({ eventId, jobTitle: 'confidential' }));

    expect(listProblems()).toMatchObject([{ err: { code, stack: expect.stringContaining('store/postgres') } }]);
    expect(readLog() + JSON.stringify(body)).not.toContain('confidential');
  });
});

describe('a client that disconnects during a download', () => {
  /** Exceeds the socket buffers even when compressed, so the response cannot finish unread. */
  const content = randomBytes(12 * 1024 * 1024).toString('base64');

  async function abortDownload(path) {
    const headers = { authorization: `Bearer ${admin.token}`, 'accept-encoding': 'gzip' };
    const [response] = await once(sendGetRequest(server.url + path, { headers }), 'response');
    response.destroy();
    await vi.waitUntil(() => readLog().includes('stream closed prematurely'), { timeout: 20_000 });
    // The streams of the response report their closing before a later request is answered.
    await admin.read('/health');
  }

  it('is no error for a compressed file', async () => {
    await writeFile(join(webAppDirectory, 'bundle.js'), content);
    await abortDownload('/app/bundle.js');
    expect(listProblems()).toEqual([]);
  });

  it('is no error for a PDF', async () => {
    await abortDownload((await admin.upload('/media', `%PDF-1.7 ${content}`)).body.url);
    expect(listProblems()).toEqual([]);
  });
});
