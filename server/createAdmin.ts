import { parseArgs } from 'node:util';
import type { z } from 'zod';
import { describeFieldError } from '@/domain/protocol/describeRefusal';
import { accountFieldsSchema } from '@/domain/users/accounts';
import { newPasswordField } from '@/domain/users/passwords';
import { validateInput } from '@/domain/validation/parseInput';
import { createFirstAdministrator, resetAdministratorPassword } from './accounts/firstAdministrator';
import { readPassword } from './accounts/readPassword';
import { getTranslator } from './http/translation';
import { awaitStartupStep, exitWithError, OperatorError } from './operatorError';
import { readSettings } from './settings';
import { openPostgresStore } from './store/postgres/postgresStore';
import type { Store } from './store/store';

const USAGE = `Usage: npm run create-admin -- --email ADDRESS --name "FULL NAME" [--language tr|en|de]
       npm run create-admin -- --email ADDRESS --reset-password
The password is read from a prompt, or from standard input when that is not a terminal.`;

const OPTIONS = {
  email: { type: 'string' },
  name: { type: 'string' },
  language: { type: 'string', default: 'en' },
  'reset-password': { type: 'boolean' },
} as const;

function readFlags() {
  try {
    return parseArgs({ options: OPTIONS }).values;
  } catch {
    throw new OperatorError(USAGE);
  }
}

function parseValue<Schema extends z.ZodType>(label: string, schema: Schema, value: unknown): z.output<Schema> {
  const validation = validateInput(schema, value);
  if (validation.isValid) return validation.value;
  const messages = Object.values(validation.fields).map((error) => describeFieldError(error, getTranslator('en')));
  throw new OperatorError(`${label}: ${messages.join(' ')}\n${USAGE}`);
}

async function readNewPassword(): Promise<string> {
  return parseValue('Password', newPasswordField, await readPassword());
}

/** Returns the line that reports what was done. */
async function runAction(store: Store, flags: ReturnType<typeof readFlags>): Promise<string> {
  const { shape } = accountFieldsSchema;
  const email = parseValue('--email', shape.email, flags.email);
  if (flags['reset-password']) {
    await resetAdministratorPassword(store, email, await readNewPassword());
    return `Changed the password of ${email} and signed out their devices.`;
  }
  const displayName = parseValue('--name', shape.displayName, flags.name);
  const language = parseValue('--language', shape.language, flags.language);
  await createFirstAdministrator(store, { email, displayName, language }, await readNewPassword());
  return `Created the administrator ${email}.`;
}

async function runCommandLine(): Promise<void> {
  const flags = readFlags();
  const store = await awaitStartupStep('DATABASE_URL', openPostgresStore(readSettings(process.env).DATABASE_URL));
  try {
    console.log(await runAction(store, flags));
  } finally {
    await store.close();
  }
}

runCommandLine().catch(exitWithError);
