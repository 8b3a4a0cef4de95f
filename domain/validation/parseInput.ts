import type { z } from 'zod';
import { Refusal, type FieldError, type FieldErrors } from '../commands/refusal';

/** A schema names its own error by passing a snake_case locale key as the message. */
const CUSTOM_CODE_PATTERN = /^[a-z]+(_[a-z]+)*$/;

function describeIssue(issue: z.core.$ZodIssue): FieldError {
  if (issue.code === 'invalid_type' && (issue.input === undefined || issue.input === null)) return { code: 'required' };
  if (CUSTOM_CODE_PATTERN.test(issue.message)) return { code: issue.message };
  if (issue.code === 'too_big') {
    const codesByOrigin: Record<string, string> = { string: 'too_long', array: 'too_many' };
    return { code: codesByOrigin[issue.origin] ?? 'too_large', limit: Number(issue.maximum) };
  }
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    if (issue.origin !== 'string' && issue.origin !== 'array') return { code: 'too_small', limit };
    return limit === 1 ? { code: 'required' } : { code: 'too_short', limit };
  }
  return { code: issue.input === undefined ? 'required' : 'invalid_value' };
}

export type Validation<Value> = { isValid: true; value: Value } | { isValid: false; fields: FieldErrors };

/** Validates `input` and reports the first error of each field. Forms and routes both call this. */
export function validateInput<Schema extends z.ZodType>(schema: Schema, input: unknown): Validation<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { isValid: true, value: result.data };
  const fields: FieldErrors = {};
  for (const issue of result.error.issues) fields[issue.path.join('.')] ??= describeIssue(issue);
  return { isValid: false, fields };
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const validation = validateInput(schema, input);
  if (!validation.isValid) throw new Refusal(400, 'invalid_input', { fields: validation.fields });
  return validation.value;
}
