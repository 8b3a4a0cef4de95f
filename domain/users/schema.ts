import { z } from 'zod';
import { syncedRecordSchema } from '../records/syncedRecord';

export const ROLES = ['staff', 'manager', 'admin'] as const;
export const LANGUAGES = ['tr', 'en', 'de'] as const;
export const ACCOUNT_STATUSES = ['active', 'invited', 'disabled'] as const;

export type Role = (typeof ROLES)[number];
export type Language = (typeof LANGUAGES)[number];

export const userSchema = syncedRecordSchema.extend({
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  language: z.enum(LANGUAGES),
  status: z.enum(ACCOUNT_STATUSES),
  searchText: z.string(),
});

export type User = z.infer<typeof userSchema>;
