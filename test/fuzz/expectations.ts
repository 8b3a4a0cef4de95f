import { inspect } from 'node:util';
import { expect } from 'vitest';
import { refusalBodySchema } from '@/domain/protocol/http';

/** A response is a success or a refusal with translated messages. `request` appears in the failure message. */
export function expectHandled({ status, headers, body }, request) {
  const description = inspect(request, { depth: 6, maxStringLength: 300, maxArrayLength: 3 });
  expect(status, description).toBeLessThan(500);
  const isBrowserPage = headers.get('content-type')?.startsWith('text/html');
  if (status < 400 || isBrowserPage) return;

  expect(refusalBodySchema.safeParse(body).success, description).toBe(true);
  for (const message of [body.message, ...Object.values(body.fields ?? {})])
    expect(message, description).not.toMatch(/^(errors|validation)\./);
}
