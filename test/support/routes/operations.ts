import { createMemoryStore } from '@/dev/memoryStore';
import { buildServer } from '@/server/buildServer';

/** Returns the operations of the OpenAPI document, each with a `route` such as "GET /leads/{id}". */
export async function listOperations() {
  const api = await buildServer({ store: createMemoryStore() });
  const { paths } = (await api.inject('/openapi.json')).json();
  await api.close();
  return Object.entries(paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      route: `${method.toUpperCase()} ${path}`,
    })),
  );
}

/** Unlike `encodeURIComponent`, which throws, this encodes a lone surrogate as invalid UTF-8. */
function encodeUrlPart(value) {
  return String(value)
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

/** An array in `query` repeats its parameter. */
export function sendRouteRequest(client, route, { path = {}, query = {}, header = {}, body, file }) {
  const [method, pathTemplate] = route.split(' ');
  const pathname = pathTemplate.replace(/\{(\w+)\}/g, (_, name) => encodeUrlPart(path[name]));
  const queryParts = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeUrlPart(item)}`));
  const form = new FormData();
  if (file !== undefined) form.append('file', new Blob([file]));
  return client.sendRequest(method, `${pathname}?${queryParts.join('&')}`, file === undefined ? body : form, header);
}
