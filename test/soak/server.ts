import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { isSyncedCollection } from '@/domain/records/collections';
import { buildServer } from '@/server/buildServer';
import { openPostgresStore } from '@/server/store/postgres/postgresStore';
import { createTestDatabase, disableSynchronousCommit } from '../support/database';
import { openSnapshotClient } from '../support/snapshots';
import { formatRequestUrl } from '../support/testDevice';
import { seedFixture, START_TIME } from './fixture';
import { ReadCache } from './readCache';

const MULTIPART_BOUNDARY = 'soak-boundary';

/** `content` has one character for each byte. */
function encodeUpload(content) {
  const partHeader = 'content-disposition: form-data; name="file"; filename="file"';
  return {
    headers: { 'content-type': `multipart/form-data; boundary=${MULTIPART_BOUNDARY}` },
    body: Buffer.from(
      `--${MULTIPART_BOUNDARY}\r\n${partHeader}\r\n\r\n${content}\r\n--${MULTIPART_BOUNDARY}--`,
      'latin1',
    ),
  };
}

/** The real server on a PostgreSQL database of its own, called in process. It is reused for many seeds. */
export class SoakServer {
  getTime = () => START_TIME;
  private files = new Map();
  private readCache = new ReadCache();
  /** The fault to inject into the current request, and what was observed of it. */
  private observation = {};

  static async start() {
    const server = new SoakServer();
    server.database = await createTestDatabase();
    await disableSynchronousCommit(server.database);
    await server.startProcess();
    server.snapshotClient = await openSnapshotClient(server.database.url);
    server.initialTokens = await seedFixture(server.dependencies);
    server.initialBackup = await server.takeBackup();
    return server;
  }

  async stop() {
    await this.stopProcess();
    await this.snapshotClient.close();
    await this.database.drop();
  }

  async restartProcess() {
    await this.stopProcess();
    await this.startProcess();
  }

  async takeBackup() {
    return { snapshot: await this.snapshotClient.takeSnapshot(), files: new Map(this.files) };
  }

  async restoreBackup({ snapshot, files }) {
    await this.snapshotClient.restoreSnapshot(snapshot);
    this.files = new Map(files);
    this.readCache.clear();
  }

  /** `crashPoint` is `beforeCommit` or `afterCommit`, and applies to a transaction that changes replicated records. */
  async handleRequest(token, request, crashPoint = undefined) {
    const observation = { crashPoint, hasCommitted: false, hasCrashed: false, errorLog: '' };
    this.observation = observation;
    const { headers, body } = request.file ? encodeUpload(request.file) : request;
    const reply = await this.api.inject({
      method: request.method,
      url: formatRequestUrl(request),
      headers: { ...headers, authorization: `Bearer ${token}` },
      body,
    });
    const isJson = reply.headers['content-type'].startsWith('application/json');
    return {
      ...observation,
      response: { status: reply.statusCode, body: isJson ? reply.json() : reply.rawPayload.toString('latin1') },
    };
  }

  private async startProcess() {
    const postgresStore = await openPostgresStore(this.database.url);
    const store = {
      ...postgresStore,
      ...this.readCache.wrapReader(postgresStore),
      runTransaction: (work, expectedReads) => this.observeTransaction(postgresStore, work, expectedReads),
    };
    this.dependencies = { store, media: this.createMediaStorage(), clock: { now: () => new Date(this.getTime()) } };
    const logStream = { write: (line) => (this.observation.errorLog += line) };
    this.api = await buildServer(this.dependencies, { logStream });
  }

  private async stopProcess() {
    await this.api.close();
    await this.dependencies.store.close();
  }

  private async observeTransaction(postgresStore, work, expectedReads) {
    let hasChanges = false;
    const result = await postgresStore.runTransaction(async (reader, head) => {
      const output = await work(reader, head);
      this.readCache.invalidateChanges(output.changes);
      hasChanges = output.changes.some((change) => isSyncedCollection(change.collection));
      if (hasChanges) this.crashAt('beforeCommit');
      return output;
    }, expectedReads);
    this.observation.hasCommitted ||= hasChanges;
    if (hasChanges) this.crashAt('afterCommit');
    return result;
  }

  private crashAt(crashPoint) {
    if (this.observation.crashPoint !== crashPoint) return;
    this.observation.hasCrashed = true;
    throw new Error(`Injected crash at ${crashPoint}`);
  }

  private createMediaStorage() {
    return {
      writeFile: async (chunks) => {
        const fileName = randomUUID();
        this.files.set(fileName, await buffer(chunks));
        return fileName;
      },
      openFile: async (fileName) => Readable.from(this.files.get(fileName)),
      hasFile: (fileName) => this.files.has(fileName),
      removeFile: async (fileName) => void this.files.delete(fileName),
    };
  }
}
