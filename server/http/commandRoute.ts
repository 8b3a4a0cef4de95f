import { z } from 'zod';
import { listPathParameters, type Command } from '@/domain/commands/command';
import { baseCommitField } from '@/domain/protocol/changeFeed';
import {
  BASE_COMMIT_HEADER,
  COMMIT_PREFERENCE,
  IDEMPOTENCY_KEY_HEADER,
  WRITE_AGE_HEADER,
  WRITE_TIME_HEADER,
} from '@/domain/protocol/http';
import { recordSchemas } from '@/domain/records/collections';
import { timestampField } from '@/domain/validation/fields';
import { executeCommand } from '../feed/executeCommand';
import type { Api } from './api';

/** A greater age can only come from a device whose clock was reset, so it is capped instead of refused. */
const MAX_WRITE_AGE_MS = 365 * 24 * 60 * 60_000;

const writeHeadersSchema = z.looseObject({
  [IDEMPOTENCY_KEY_HEADER]: z
    .string()
    .min(1)
    .max(200)
    .optional()
    .describe('A repeated key changes nothing and succeeds.'),
  [WRITE_AGE_HEADER]: z.coerce.number().min(0).default(0).describe('Milliseconds since the user made the write.'),
  [WRITE_TIME_HEADER]: timestampField.optional().describe('When the user made the write. Overrides the age.'),
  [BASE_COMMIT_HEADER]: baseCommitField.optional(),
  prefer: z.string().optional().describe(`"${COMMIT_PREFERENCE}" answers with every changed record.`),
});

function getOccurrenceTime(headers: z.output<typeof writeHeadersSchema>, serverTime: number): string {
  const writeTime = headers[WRITE_TIME_HEADER];
  const writeAgeMs = writeTime ? Math.max(0, serverTime - Date.parse(writeTime)) : headers[WRITE_AGE_HEADER];
  return new Date(serverTime - Math.min(writeAgeMs, MAX_WRITE_AGE_MS)).toISOString();
}

function describeInput(command: Command) {
  const parameterNames = listPathParameters(command.path);
  const fields = Object.entries<z.ZodType>(command.input.shape);
  const bodyFields = fields.filter(([name]) => !parameterNames.includes(name));
  return {
    params: z.object(Object.fromEntries(fields.filter(([name]) => parameterNames.includes(name)))),
    body: bodyFields.length > 0 ? z.object(Object.fromEntries(bodyFields)) : undefined,
  };
}

export function registerCommandRoute(api: Api, command: Command): void {
  const { store, clock } = api.dependencies;
  const status = command.method === 'POST' && listPathParameters(command.path).length === 0 ? 201 : 200;
  api.route({
    method: command.method,
    url: command.path,
    schema: {
      summary: command.summary,
      operationId: command.name,
      headers: writeHeadersSchema,
      body: z.looseObject({}),
    },
    config: {
      documentedSchema: { ...describeInput(command), response: { [status]: recordSchemas[command.collection] } },
    },
    async handler({ caller, headers, params, body }, reply) {
      const serverTime = clock.now().getTime();
      const occurredAt = getOccurrenceTime(headers, serverTime);
      const { record, commit } = await executeCommand(store, command, {
        actor: caller.actor,
        input: { ...body, ...(params as object) },
        occurredAt,
        baseCommitId: headers[BASE_COMMIT_HEADER],
        idempotencyKey: headers[IDEMPOTENCY_KEY_HEADER],
      });
      const responseBody = headers.prefer === COMMIT_PREFERENCE ? { ...commit, serverTime, occurredAt } : record;
      return reply.status(status).send(responseBody);
    },
  });
}
