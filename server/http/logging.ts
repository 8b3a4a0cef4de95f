import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogOptions {
  logLevel?: string;
  logStream?: { write(line: string): void };
}

/** `table`, `column` and `constraint` are set by PostgreSQL. */
type LoggedError = Error & Partial<Record<'code' | 'table' | 'column' | 'constraint', string>>;

/** Logs the route pattern instead of the URL, whose query string can hold search terms and codes. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, url: request.routeOptions.url };
}

/** Omits the message and unknown properties, because databases and parsers quote their input in them. */
function serializeError({ name, message, stack = '', code, table, column, constraint }: LoggedError) {
  const stackFrames = stack.replace(message, '').match(/^ {4}at .*$/gm) ?? [];
  return { type: name, message: '[omitted]', stack: stackFrames.join('\n'), code, table, column, constraint };
}

/** Stream libraries report a client that disconnects during a response with this message, not all with a code. */
function isPrematureClose(error: unknown): boolean {
  return error instanceof Error && error.message.toLowerCase() === 'premature close';
}

export function buildLoggerOptions({ logLevel = 'error', logStream }: LogOptions): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    stream: logStream,
    serializers: { req: serializeRequest, err: serializeError },
    // @fastify/multipart traces the request headers, including the bearer token.
    redact: ['busboyOptions.headers'],
    hooks: {
      logMethod(logArguments, writeEntry) {
        const [subject] = logArguments;
        const error = subject instanceof Error ? subject : (subject as { err?: unknown } | undefined)?.err;
        if (isPrematureClose(error)) this.debug('Client disconnected during the response');
        // Given only an error, the logger would copy its message into the entry.
        else if (subject instanceof Error) writeEntry.call(this, { err: subject }, 'Unexpected error');
        else writeEntry.apply(this, logArguments);
      },
    },
  };
}
