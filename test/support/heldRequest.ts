import { once } from 'node:events';
import { request as createRequest } from 'node:http';

/** Sends the headers of a JSON request and resolves once the server has read them. `sendBody` returns the status. */
export async function holdRequest(url, { method, token, body }) {
  const request = createRequest(url, {
    method,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' },
  });
  /** The status of the response, or the code of the connection error. */
  const outcome = once(request, 'response').then(
    ([response]) => response.resume().statusCode,
    (error) => error.code,
  );
  await once(request, 'continue');
  return {
    outcome,
    sendBody() {
      request.end(JSON.stringify(body));
      return outcome;
    },
  };
}
