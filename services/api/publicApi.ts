import type { z } from 'zod';
import { classifyResponse } from '@/sync/connection';
import type { HttpRequest } from '@/sync/ports';
import { createRequestSender } from './httpClient';
import { unwrapResult } from './requestError';

/** Returns the validated body of a successful response, or throws a `RequestError`. */
export type RequestApi = <Body>(request: HttpRequest, schema: z.ZodType<Body>) => Promise<Body>;

/** Calls routes that need no token. Refusals arrive in `language`. */
export function createPublicApi(serverUrl: string, language: string): RequestApi {
  const sendRequest = createRequestSender(serverUrl, { 'accept-language': language });
  return async (request, schema) => unwrapResult(classifyResponse(await sendRequest(request), schema));
}
