/** A mistake in the settings or on the command line. Its message says how to correct it. */
export class OperatorError extends Error {}

/** A connection that every address of a host refused has a `code` but no `message`. */
function describeError({ message, code, cause }: Error & { code?: string }): string {
  const description = message || String(code);
  return cause instanceof Error ? `${description}: ${describeError(cause)}` : description;
}

/** Awaits a start-up `step` that depends on `settingNames`, and turns its failure into an `OperatorError`. */
export function awaitStartupStep<Result>(settingNames: string, step: Promise<Result>): Promise<Result> {
  return step.catch((error: Error) => {
    throw new OperatorError(`Check ${settingNames}. ${describeError(error)}`);
  });
}

/** Ends an entry point. An `OperatorError` is printed without a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
