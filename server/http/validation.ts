import type { z } from 'zod';
import { Refusal } from '@/domain/commands/refusal';
import { validateInput } from '@/domain/validation/parseInput';
import type { Api } from './api';

export function registerValidation(api: Api): void {
  // Many HTTP clients send the JSON content type even when a request has no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    void parseJson(request, body || '{}', done);
  });

  api.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
    const validation = validateInput(schema, input ?? {});
    if (validation.isValid) return { value: validation.value };
    return { error: new Refusal(400, 'invalid_input', { fields: validation.fields }) };
  });

  // Response schemas only document: the contract tests check them, so requests need not.
  api.setSerializerCompiler(() => (payload) => JSON.stringify(payload));
}
