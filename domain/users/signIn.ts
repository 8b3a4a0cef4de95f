import { z } from 'zod';
import { lineField, requiredEmailField } from '../validation/fields';
import { userSchema } from './schema';

export const MAX_PASSWORD_LENGTH = 256;

/** Omits 0, 1, I, L and O, which are misread on paper. */
export const INSTALLATION_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INSTALLATION_CODE_LENGTH = 4;

export const installationCodeField = z
  .string()
  .regex(new RegExp(`^[${INSTALLATION_CODE_ALPHABET}]{${INSTALLATION_CODE_LENGTH}}$`));

export const deviceSchema = z.object({ name: lineField, installationCode: installationCodeField.optional() });

export const passwordField = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const credentialsSchema = z.object({ email: requiredEmailField, password: passwordField });

export const signInRequestSchema = credentialsSchema.extend({ device: deviceSchema.optional() });

export const signInResponseSchema = z.object({
  token: z.string(),
  user: userSchema,
  installationCode: z.string().optional().describe('Present when the request described a device.'),
});

export const signInOptionsSchema = z.object({ hasCompanySignIn: z.boolean(), hasMail: z.boolean() });

export const emptyResponseSchema = z.object({});

export type Device = z.infer<typeof deviceSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
