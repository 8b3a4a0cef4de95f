import { showToast } from '@/components/ui';
import { Refusal } from '@/domain/commands/refusal';
import { describeRefusal, type Translate } from '@/domain/protocol/describeRefusal';
import type { RefusalBody } from '@/domain/protocol/http';
import { i18n } from '@/i18n';
import { RequestError } from '@/services/api/requestError';

/** Translates a key that is only known at run time, such as the code of a refusal. */
export const translateKey: Translate = (key, values) => (i18n.t as Translate)(key, values);

/** Describes a failed action for the user. An error that is not a refusal or a request error comes from storage. */
export function describeError(error: unknown): RefusalBody {
  if (error instanceof Refusal) return describeRefusal(error, translateKey);
  if (error instanceof RequestError)
    return error.refusal ?? { code: 'unreachable', message: i18n.t('errors.unreachable') };
  console.warn(error);
  return { code: 'storage_failed', message: i18n.t('errors.storage_failed') };
}

/** Field messages are more specific than the general one, so they take precedence. */
export function formatRefusal({ message, fields = {} }: RefusalBody): string {
  return [...new Set(Object.values(fields))].join(' ') || message;
}

export function showErrorToast(error: unknown): null {
  showToast({ tone: 'error', message: formatRefusal(describeError(error)) });
  return null;
}
