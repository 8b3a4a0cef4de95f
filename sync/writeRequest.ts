import { listPathParameters } from '@/domain/commands/command';
import { commands } from '@/domain/commands/registry';
import {
  BASE_COMMIT_HEADER,
  COMMIT_PREFERENCE,
  IDEMPOTENCY_KEY_HEADER,
  WRITE_AGE_HEADER,
  WRITE_TIME_HEADER,
} from '@/domain/protocol/http';
import type { HttpRequest } from './ports';
import type { QueuedWrite } from './queuedWrite';

export function buildWriteRequest(write: QueuedWrite, wallTime: number, baseCommitId?: string): HttpRequest {
  const command = commands[write.command];
  const parameterNames = listPathParameters(command.path);
  return {
    method: command.method,
    path: command.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(write.input[name]))),
    headers: {
      [IDEMPOTENCY_KEY_HEADER]: write.id,
      [WRITE_AGE_HEADER]: String(Math.max(0, wallTime - write.queuedAt)),
      ...(write.occurredAt && { [WRITE_TIME_HEADER]: write.occurredAt }),
      ...(baseCommitId && { [BASE_COMMIT_HEADER]: baseCommitId }),
      prefer: COMMIT_PREFERENCE,
    },
    body: Object.fromEntries(Object.entries(write.input).filter(([field]) => !parameterNames.includes(field))),
  };
}
