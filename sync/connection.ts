import type { z } from 'zod';
import { healthSchema, refusalBodySchema, type RefusalBody } from '@/domain/protocol/http';
import { Observable } from './observable';
import type { HttpRequest, HttpResponse, SendRequest } from './ports';

const HEALTH_TIMEOUT_MS = 5000;

export type ApiResult<Body> =
  | { kind: 'accepted'; body: Body }
  | { kind: 'refused' | 'unauthorized'; refusal: RefusalBody }
  /** `refusal` is null when a proxy in front of the API answered. */
  | { kind: 'throttled'; refusal: RefusalBody | null }
  | { kind: 'failed' };

/** Trusts a status only when the body is ours, because a Wi-Fi login page can answer with any status. */
export function classifyResponse<Body>(response: HttpResponse | null, schema: z.ZodType<Body>): ApiResult<Body> {
  if (!response) return { kind: 'failed' };
  const { status, body } = response;
  if (status >= 200 && status < 300) {
    const parsed = schema.safeParse(body);
    return parsed.success ? { kind: 'accepted', body: parsed.data } : { kind: 'failed' };
  }
  const refusal = refusalBodySchema.safeParse(body).data;
  if (status === 429) return { kind: 'throttled', refusal: refusal ?? null };
  if (!refusal || status < 400 || status >= 500 || status === 408) return { kind: 'failed' };
  return { kind: status === 401 ? 'unauthorized' : 'refused', refusal };
}

/** `unauthorized` is final: a new sign-in creates a new engine. */
export type ConnectionState = 'online' | 'offline' | 'unauthorized';

/** Sends requests and derives the connection state from their answers. */
export class Connection {
  readonly state = new Observable<ConnectionState>('online');

  constructor(private readonly sendRequest: SendRequest) {}

  async request<Body>(request: HttpRequest, schema: z.ZodType<Body>): Promise<ApiResult<Body>> {
    return this.handleResponse(await this.sendRequest(request), schema);
  }

  handleResponse<Body>(response: HttpResponse | null, schema: z.ZodType<Body>): ApiResult<Body> {
    const result = classifyResponse(response, schema);
    if (result.kind !== 'failed') this.setState(result.kind === 'unauthorized' ? 'unauthorized' : 'online');
    return result;
  }

  /** Distinguishes a failing request from an unreachable API. */
  async checkHealth(): Promise<boolean> {
    const result = await this.request({ method: 'GET', path: '/health', timeoutMs: HEALTH_TIMEOUT_MS }, healthSchema);
    if (result.kind !== 'accepted') this.markOffline();
    return result.kind === 'accepted';
  }

  markOffline(): void {
    this.setState('offline');
  }

  private setState(state: ConnectionState): void {
    if (this.state.get() !== 'unauthorized') this.state.set(state);
  }
}
