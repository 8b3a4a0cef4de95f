import { randomUUID } from 'node:crypto';
import { DEV_USERS } from '@/dev/accounts';
import { DRAFT_FORMAT_VERSION } from '@/sync/drafts';
import { SyncEngine } from '@/sync/engine';
import { eventId } from './builders';
import { createMemoryAcceptedWriteLog, createMemoryKeyValueStorage, createMemoryReplica } from './memoryPorts';

const LONGER_THAN_ANY_BACKOFF_MS = 60_000;

export const FORBIDDEN_RESPONSE = { status: 403, body: { code: 'forbidden', message: 'Refused' } };

export function formatRequestUrl({ path, query = {} }) {
  return `${path}?${new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined))}`;
}

/** The draft of a form that was opened with Edit under "Needs attention". */
export function buildEditDraft(replacedWriteId) {
  return {
    formatVersion: DRAFT_FORMAT_VERSION,
    key: replacedWriteId,
    eventId: null,
    route: { name: 'Form' },
    subject: '',
    isOpen: true,
    replacedWriteId,
    updatedAt: 0,
    forms: {},
  };
}

/** The real sync engine over in-memory storage, driven step by step. */
export async function openTestDevice(server, userName, selectedEventId = eventId) {
  const client = await server.signIn(userName);
  let elapsedMs = 0;

  function forwardRequest(request) {
    const { method, headers, body } = request;
    const url = formatRequestUrl(request);
    return body instanceof Buffer ? client.upload(url, body) : client.sendRequest(method, url, body, headers);
  }

  const sendRequest = async (request) => device.network(request, forwardRequest);
  const files = new Map();
  const ports = {
    storage: createMemoryKeyValueStorage(),
    replica: createMemoryReplica(),
    acceptedWrites: createMemoryAcceptedWriteLog(),
    sendRequest,
    mediaOutbox: {
      upload: (id) => sendRequest({ method: 'POST', path: '/media', query: { id }, body: files.get(id) }),
      remove: async (id) => void files.delete(id),
    },
    clock: { getWallTime: () => Date.now(), getMonotonicTime: () => elapsedMs },
    createId: randomUUID,
  };

  const device = {
    ports,
    files,
    /** Replace this to inject faults. */
    network: (request, forward) => forward(request),
    goOffline: () => (device.network = () => null),
    goOnline: () => (device.network = (request, forward) => forward(request)),
    listWrites: () => device.engine.queue.writes.get(),
    submit: (command, input, options = {}) => device.engine.submit(command, input, { subject: '', ...options }),
    async restart() {
      device.engine = new SyncEngine(DEV_USERS[userName].id, ports);
      await device.engine.open();
      await device.engine.confirmed.selectEvent(selectedEventId);
    },
    async sync(roundCount = 1) {
      for (let round = 0; round < roundCount; round++) {
        elapsedMs += LONGER_THAN_ANY_BACKOFF_MS;
        await device.engine.pullChanges();
        await device.engine.uploadFiles();
        await device.engine.sendWrites();
        await device.engine.purgeErasedData();
      }
    },
  };
  await device.restart();
  await device.sync();
  return device;
}
