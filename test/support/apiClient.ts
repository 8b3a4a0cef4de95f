/** An HTTP client whose methods resolve to `{ status, body, headers }` for any status. */
export function createApiClient(serverUrl, token = undefined) {
  async function sendRequest(method, path, body = undefined, headers = {}) {
    const isRawBody = body === undefined || typeof body === 'string' || body instanceof FormData;
    const response = await fetch(serverUrl + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!isRawBody && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isRawBody ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const responseBody = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  async function requireBody(responsePromise) {
    const { status, body } = await responsePromise;
    if (status >= 300) throw new Error(`Expected a successful response, got ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  const get = (path, query = undefined) => sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path);

  return {
    token,
    sendRequest,
    get,
    post: (path, body = undefined, headers = {}) => sendRequest('POST', path, body, headers),
    put: (path, body, headers = {}) => sendRequest('PUT', path, body, headers),
    upload(path, bytes, fileName = 'file') {
      const form = new FormData();
      form.append('file', new Blob([bytes]), fileName);
      return sendRequest('POST', path, form);
    },
    /** These four throw on a refusal and return only the data, for arranging and inspecting state. */
    create: (path, body = undefined) => requireBody(sendRequest('POST', path, body)),
    update: (path, body) => requireBody(sendRequest('PUT', path, body)),
    read: (path, query = undefined) => requireBody(get(path, query)),
    list: async (path, query = undefined) => (await requireBody(get(path, query))).items,
  };
}
