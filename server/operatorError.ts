/** A mistake in the settings or on the command line. Its message says how to correct it. */
export class OperatorError extends Error {}

/** Ends an entry point. An `OperatorError` is printed without a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
