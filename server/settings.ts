import { z } from 'zod';
import { OperatorError } from './operatorError';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const portField = z.coerce.number().int().min(0).max(65_535);
const secureUrlField = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => url.startsWith('https:') || LOOPBACK_HOSTS.includes(new URL(url).hostname));
const publicUrlField = secureUrlField.transform((url) => new URL(url).origin);
const ipRangeField = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const ipRangeListField = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .pipe(z.array(ipRangeField));
const PUBLIC_URL_DESCRIPTION =
  'the https:// address at which users reach this server, such as https://leads.company.example';

/** In these schemas, each description completes the sentence "Set it to …". */
const serverSettingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('a PostgreSQL URL such as postgres://user:password@localhost:5432/standbook'),
  MEDIA_DIRECTORY: z.string().default('media').describe('the directory for card photos and PDFs'),
  HOST: z.string().default('127.0.0.1').describe('the IP address to listen on'),
  PORT: portField.default(4000).describe('a TCP port from 0 to 65535'),
  PUBLIC_URL: publicUrlField.optional().describe(PUBLIC_URL_DESCRIPTION),
  TRUST_PROXY: ipRangeListField
    .optional()
    .describe('the comma-separated IP addresses or CIDR ranges of the reverse proxy'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info').describe('debug, info, warn or error'),
});

const mailSettingsSchema = z.object({
  SMTP_HOST: z.string().describe("the host name of the company's SMTP server"),
  SMTP_PORT: portField.optional().describe('a TCP port from 0 to 65535'),
  SMTP_SECURITY: z.enum(['starttls', 'tls', 'none']).default('starttls').describe('starttls, tls or none'),
  SMTP_USER: z.string().optional().describe('the user name at the SMTP server'),
  SMTP_PASSWORD: z.string().optional().describe('the password of SMTP_USER'),
  MAIL_FROM: z.email().describe('the sender address, such as standbook@company.example'),
});

const ssoSettingsSchema = z.object({
  OIDC_ISSUER: secureUrlField.describe("the https:// issuer URL of the company's OpenID provider"),
  OIDC_CLIENT_ID: z.string().describe('the client id that the OpenID provider assigned'),
  OIDC_CLIENT_SECRET: z.string().describe('the secret of OIDC_CLIENT_ID'),
  PUBLIC_URL: publicUrlField.describe(PUBLIC_URL_DESCRIPTION),
});

export type MailSettings = z.output<typeof mailSettingsSchema>;
export type SsoSettings = z.output<typeof ssoSettingsSchema>;
type Settings = z.output<typeof serverSettingsSchema> & { mail?: MailSettings; sso?: SsoSettings };

type Variables = Record<string, string | undefined>;

function listErrorLines(schema: z.ZodObject<Record<string, z.ZodType>>, variables: Variables): string[] {
  const issues = schema.safeParse(variables).error?.issues ?? [];
  return issues
    .map((issue) => String(issue.path[0]))
    .map(
      (name) =>
        `${name} is ${name in variables ? 'invalid' : 'missing'}. Set it to ${schema.shape[name]?.description}.`,
    );
}

/**
 * Throws an `OperatorError` with one line per missing or invalid variable. An empty value counts as unset. Any
 * SMTP_ variable enables mail, and any OIDC_ variable enables company sign-in.
 */
export function readSettings(environment: Variables): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const hasPrefix = (prefix: string) => Object.keys(variables).some((name) => name.startsWith(prefix));
  const mailSchema = hasPrefix('SMTP_') ? mailSettingsSchema : undefined;
  const ssoSchema = hasPrefix('OIDC_') ? ssoSettingsSchema : undefined;

  const schemas = [serverSettingsSchema, mailSchema, ssoSchema].filter((schema) => schema !== undefined);
  const errorLines = new Set(schemas.flatMap((schema) => listErrorLines(schema, variables)));
  if (errorLines.size > 0) throw new OperatorError([...errorLines].join('\n'));

  return {
    ...serverSettingsSchema.parse(variables),
    mail: mailSchema?.parse(variables),
    sso: ssoSchema?.parse(variables),
  };
}
