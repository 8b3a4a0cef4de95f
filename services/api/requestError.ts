import type { RefusalBody } from '@/domain/protocol/http';
import type { ApiResult } from '@/sync/connection';

/** A request that needs the server did not succeed. `refusal` is null when the API did not answer. */
export class RequestError extends Error {
  constructor(readonly refusal: RefusalBody | null) {
    super(refusal ? `Request refused with code ${refusal.code}` : 'The API did not answer');
  }
}

export function unwrapResult<Body>(result: ApiResult<Body>): Body {
  if (result.kind !== 'accepted') throw new RequestError(result.kind === 'failed' ? null : result.refusal);
  return result.body;
}
