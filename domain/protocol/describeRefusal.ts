import type { FieldError, Refusal } from '../commands/refusal';
import type { RefusalBody } from './http';

export type Translate = (key: string, values?: Record<string, string | number | undefined>) => string;

export function describeFieldError({ code, limit }: FieldError, translate: Translate): string {
  return translate(`validation.${code}`, { limit });
}

/** Translates a refusal into the body that the API sends, so local and remote refusals display alike. */
export function describeRefusal({ code, details }: Refusal, translate: Translate): RefusalBody {
  const fieldEntries = Object.entries(details.fields ?? {}).map(
    ([path, error]) => [path, describeFieldError(error, translate)] as const,
  );
  return {
    code,
    message: translate(`errors.${code}`, details.values),
    fields: details.fields && Object.fromEntries(fieldEntries),
    existingLeadId: details.existingLeadId,
  };
}
