import { create as createAxios, isAxiosError } from 'axios';
import type { SendRequest } from '@/sync/ports';

const DEFAULT_TIMEOUT_MS = 30_000;

export function getAuthorizationHeaders(token: string) {
  return { authorization: `Bearer ${token}` };
}

export function createRequestSender(serverUrl: string, defaultHeaders: Record<string, string>): SendRequest {
  const client = createAxios({ baseURL: serverUrl, headers: defaultHeaders, validateStatus: () => true });
  return async ({ method, path, query, headers, body, timeoutMs = DEFAULT_TIMEOUT_MS }) => {
    try {
      const response = await client.request<unknown>({
        method,
        url: path,
        params: query,
        headers,
        data: body,
        timeout: timeoutMs,
      });
      // XMLHttpRequest follows redirects silently, and may turn a POST into a GET on the way.
      const { responseURL } = response.request as XMLHttpRequest;
      const isRedirected =
        Boolean(responseURL) && !new URL(responseURL).href.startsWith(new URL(client.getUri({ url: path })).href);
      return isRedirected ? null : { status: response.status, body: response.data };
    } catch (error) {
      if (isAxiosError(error)) return null;
      throw error;
    }
  };
}
