import { IDEMPOTENCY_KEY_HEADER } from '@/domain/protocol/http';

function removeIdempotencyKey(request) {
  const headers = Object.entries(request.headers ?? {}).filter(([name]) => name !== IDEMPOTENCY_KEY_HEADER);
  return { ...request, headers: Object.fromEntries(headers) };
}

/** Keeps queue entries in memory until a request has ended, like an app that sends first and stores afterwards. */
function deferQueueWrites(ports) {
  const deferredValues = new Map();
  const storage = {
    ...ports.storage,
    write: async (key, value) => void deferredValues.set(key, value),
    remove(key) {
      deferredValues.delete(key);
      return ports.storage.remove(key);
    },
  };
  async function sendRequest(request) {
    const response = await ports.sendRequest(request);
    for (const [key, value] of deferredValues) {
      await ports.storage.write(key, value);
      if (deferredValues.get(key) === value) deferredValues.delete(key);
    }
    return response;
  }
  return { ...ports, storage, sendRequest };
}

/** Each disables one safeguard from outside the product code, to show that the checks detect its absence. */
export const MUTATIONS = {
  idempotency: { mapRequest: removeIdempotencyKey },
  'write-before-send': { wrapPorts: deferQueueWrites },
};
