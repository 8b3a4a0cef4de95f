import { z } from 'zod';
import { deviceSchema } from './signIn';

/** The path of the app's screen to which a company sign-in returns. */
export const SSO_RETURN_PATH = 'company-sign-in';

export const ssoStartRequestSchema = z.object({
  returnUrl: z.string().max(500).describe('One of the addresses of the app.'),
  codeChallenge: z.base64url().length(43).describe('The SHA-256 digest of a secret that stays on the device.'),
});

export const ssoStartResponseSchema = z.object({ authorizationUrl: z.url({ protocol: /^https?$/ }) });

export const ssoTokenRequestSchema = z.object({
  code: z.string().min(1).max(128),
  codeVerifier: z.string().min(43).max(128).describe('The secret behind codeChallenge.'),
  device: deviceSchema.optional(),
});

export type SsoStartRequest = z.infer<typeof ssoStartRequestSchema>;
export type SsoTokenRequest = z.infer<typeof ssoTokenRequestSchema>;
