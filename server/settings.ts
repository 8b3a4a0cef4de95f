import { z } from 'zod';

/** Each description completes the sentence "Set it to …". */
const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('a PostgreSQL URL such as postgres://user:password@localhost:5432/standbook'),
  MEDIA_DIRECTORY: z.string().default('media').describe('the directory for card photos and PDFs'),
  HOST: z.string().default('127.0.0.1').describe('the IP address to listen on'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000).describe('a TCP port from 0 to 65535'),
  TRUST_PROXY: z.string().optional().describe('the comma-separated IP addresses or CIDR ranges of the reverse proxy'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info').describe('debug, info, warn or error'),
});

export type Settings = z.output<typeof settingsSchema>;

export class SettingsError extends Error {}

/** Throws a `SettingsError` with one line per missing or invalid variable. An empty value counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables);
  if (result.success) return result.data;

  const names = new Set(result.error.issues.map((issue) => issue.path[0] as keyof Settings));
  const lines = [...names].map(
    (name) =>
      `${name} is ${name in variables ? 'invalid' : 'missing'}. Set it to ${settingsSchema.shape[name].description}.`,
  );
  throw new SettingsError(lines.join('\n'));
}
