import { i18n } from '@/i18n';
import type { DraftStore } from '@/sync/drafts';

/** Returns the message for a user who leaves `event` with input in an open form. Call it before the forms close. */
export function describeKeptDraft(drafts: DraftStore, event: { name: string }): string | undefined {
  return drafts.hasOpenInput() ? i18n.t('drafts.keptInEvent', { event: event.name }) : undefined;
}
