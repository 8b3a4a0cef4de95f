import { z } from 'zod';
import { idField, requiredEmailField, requiredLineField } from '../validation/fields';
import { LANGUAGES, ROLES, userSchema } from './schema';

const MAX_INVITED_EVENT_COUNT = 100;

export const accountFieldsSchema = z.object({
  displayName: requiredLineField,
  email: requiredEmailField,
  role: z.enum(ROLES),
  language: z.enum(LANGUAGES),
});

export const invitationFieldsSchema = accountFieldsSchema.extend({
  eventIds: z.array(idField).max(MAX_INVITED_EVENT_COUNT),
});

export const inviteRequestSchema = invitationFieldsSchema
  .partial({ role: true, language: true, eventIds: true })
  .extend({ id: idField.optional().describe('Makes the request safe to repeat.') });

export const disableRequestSchema = z.object({
  successorId: idField.optional().describe('Takes over the leads and open follow-ups, and joins their events.'),
});

export const invitedUserSchema = userSchema.extend({ mailDelivery: z.enum(['sent', 'failed', 'not_configured']) });

export const invitationStateSchema = z.object({
  status: z.enum(['sent', 'expired', 'failed', 'not_sent', 'not_configured']),
  expiresAt: z.string().nullable(),
});

export const workloadSchema = z.object({
  leadCount: z.number(),
  openFollowUpCount: z.number(),
  eventIds: z.array(z.string()).describe('The events of those leads and follow-ups.'),
});

const signedInDeviceSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string().nullable(),
  signedInAt: z.string(),
  lastSyncAt: z.string().describe('When the device last reached the server, to within a minute.'),
  isCurrent: z.boolean().describe('Whether it is the device that asks.'),
});

export const deviceListSchema = z.object({ items: z.array(signedInDeviceSchema), nextPage: z.null() });

export type AccountFields = z.infer<typeof accountFieldsSchema>;
export type InvitationFields = z.infer<typeof invitationFieldsSchema>;
export type InviteRequest = z.infer<typeof inviteRequestSchema>;
export type InvitedUser = z.infer<typeof invitedUserSchema>;
export type MailDelivery = InvitedUser['mailDelivery'];
export type InvitationState = z.infer<typeof invitationStateSchema>;
export type Workload = z.infer<typeof workloadSchema>;
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
export type DeviceList = z.infer<typeof deviceListSchema>;
