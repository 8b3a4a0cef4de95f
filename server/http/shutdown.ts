import type { Api } from './api';

const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops listening, lets running requests finish for up to `timeoutMs`, and then drops their connections. */
export async function closeServer(api: Api, timeoutMs: number): Promise<void> {
  // Node closes only the connections that are idle now. The others would stay open until their keep-alive timeout.
  const idleCheck = setInterval(() => api.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => api.server.closeAllConnections(), timeoutMs);
  try {
    await api.close();
  } finally {
    clearInterval(idleCheck);
    clearTimeout(timeout);
  }
}
