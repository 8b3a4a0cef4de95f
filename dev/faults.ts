import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { Refusal } from '@/domain/commands/refusal';
import type { Api } from '@/server/http/api';

const CODES_BY_STATUS = { 401: 'session_expired', 403: 'forbidden', 500: 'internal_error' };
const EXEMPT_PATH_PATTERN = /^\/(dev|app)\b/;

export const faultsSchema = z.object({
  delayMs: z.coerce.number().min(0).default(0),
  status: z.coerce
    .number()
    .pipe(z.literal([401, 403, 500]))
    .optional(),
});

export type Faults = z.infer<typeof faultsSchema>;

/** Delays or refuses every API request. `PUT /dev/faults` replaces the switches; an empty object clears them. */
export function registerFaults(api: Api, initialFaults: Faults): void {
  let faults = initialFaults;

  api.put(
    '/dev/faults',
    { config: { isPublic: true }, schema: { hide: true, body: faultsSchema } },
    ({ body }) => (faults = body),
  );

  api.addHook('onRequest', async (request) => {
    if (EXEMPT_PATH_PATTERN.test(request.url)) return;
    const { delayMs, status } = faults;
    if (delayMs > 0) await sleep(delayMs);
    if (status) throw new Refusal(status, CODES_BY_STATUS[status]);
  });
}
