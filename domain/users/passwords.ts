import { z } from 'zod';
import { requiredEmailField, sanitizeLine } from '../validation/fields';
import { deviceSchema, MAX_PASSWORD_LENGTH, passwordField } from './signIn';

export const MIN_PASSWORD_LENGTH = 10;
export const MAILED_CODE_LENGTH = 8;

export const newPasswordField = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** Ignores case, spaces and hyphens, so a code can be typed or pasted from the mail. */
const mailedCodeField = z
  .string()
  .overwrite((code) => sanitizeLine(code).replace(/[\s-]/g, '').toUpperCase())
  .min(1)
  .refine((code) => code.length === MAILED_CODE_LENGTH, 'incomplete_code');

export const resetRequestSchema = z.object({ email: requiredEmailField });

export const codeFieldsSchema = resetRequestSchema.extend({ code: mailedCodeField, password: newPasswordField });

export const codeRequestSchema = codeFieldsSchema.extend({ device: deviceSchema.optional() });

export const passwordChangeSchema = z.object({ currentPassword: passwordField, newPassword: newPasswordField });

/** The route that redeems each kind of mailed code. */
export const CODE_REDEMPTION_PATHS = {
  invitation: '/auth/invitation/accept',
  reset: '/auth/password-reset/confirm',
} as const;

export type CodePurpose = keyof typeof CODE_REDEMPTION_PATHS;
export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
