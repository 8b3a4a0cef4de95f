import { z } from 'zod';
import { followUpFieldsSchema } from '@/domain/followUps/schema';
import { dateField } from '@/domain/validation/fields';

/** Only a new follow-up has `leadId`; the empty string means no lead. */
export const followUpFormSchema = followUpFieldsSchema.omit({ dueAt: true }).extend({
  dueDate: dateField,
  dueTime: z.iso.time({ error: 'invalid_time' }),
  leadId: z.string().optional(),
});

export type FollowUpFormValues = z.infer<typeof followUpFormSchema>;
