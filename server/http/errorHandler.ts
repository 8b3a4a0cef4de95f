import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '@/domain/commands/refusal';
import { describeRefusal } from '@/domain/protocol/describeRefusal';
import { getRequestLanguage, getTranslator } from './translation';

export const MAX_JSON_BODY_MEGABYTES = 1;

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status >= 500) return new Refusal(500, 'internal_error');
  if (status === 413) return new Refusal(413, 'body_too_large', { values: { megabytes: MAX_JSON_BODY_MEGABYTES } });
  if (status === 415) return new Refusal(415, 'unsupported_content_type');
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') return new Refusal(400, 'malformed_json');
  return new Refusal(status, 'malformed_request');
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: error }, 'Request failed');
  void reply.status(refusal.status).send(describeRefusal(refusal, getTranslator(getRequestLanguage(request))));
}
