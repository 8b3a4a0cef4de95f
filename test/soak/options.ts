import { parseArgs } from 'node:util';
import { z } from 'zod';
import { MUTATIONS } from './mutations';

const USAGE = `Usage: npm run soak -- [--seeds N] [--first-seed N] [--actions N] [--workers N] [--trace] [--without ${Object.keys(MUTATIONS).join('|')}]`;

export const DEFAULT_ACTION_COUNT = 200;

const countField = z.coerce.number().int().min(1);
const optionsSchema = z.object({
  seeds: countField.default(20),
  'first-seed': z.coerce.number().int().min(0).default(1),
  actions: countField.default(DEFAULT_ACTION_COUNT),
  workers: countField.default(2),
  without: z.enum(Object.keys(MUTATIONS)).optional(),
  trace: z.boolean().default(false),
});

/** Exits with the usage if the command line is invalid. */
export function readOptions() {
  const types = Object.keys(optionsSchema.shape).map((name) => [
    name,
    { type: name === 'trace' ? 'boolean' : 'string' },
  ]);
  try {
    return optionsSchema.parse(parseArgs({ options: Object.fromEntries(types) }).values);
  } catch (error) {
    console.error(`${error instanceof z.ZodError ? z.prettifyError(error) : error.message}\n${USAGE}`);
    return process.exit(2);
  }
}
