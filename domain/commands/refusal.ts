/** `code` is a key under `validation` in the locale files; `limit` is interpolated into its message. */
export interface FieldError {
  code: string;
  limit?: number;
}

/** Field errors by dotted input path, such as `person.email`. */
export type FieldErrors = Record<string, FieldError>;

interface RefusalDetails {
  fields?: FieldErrors;
  /** Values interpolated into the message. */
  values?: Record<string, string | number>;
  existingLeadId?: string;
}

/** An expected rejection of a request. `code` is a key under `errors` in the locale files. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: RefusalDetails = {},
  ) {
    super(`Request refused with status ${status} and code ${code}`);
  }
}

export function createFieldRefusal(field: string, code: string): Refusal {
  return new Refusal(400, 'invalid_input', { fields: { [field]: { code } } });
}
