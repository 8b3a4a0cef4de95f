import { expect, it } from 'vitest';
import { buildConversation, createConversation } from '../support/builders';
import { describeContract } from '../support/contract';

const JSON_TYPE = { 'content-type': 'application/json' };

describeContract('bad requests', (context) => {
  it.each([
    ['malformed JSON', '{"type":', JSON_TYPE, 400, 'malformed_json'],
    ['a JSON array', '[]', JSON_TYPE, 400, 'invalid_input'],
    ['JSON null', 'null', JSON_TYPE, 400, 'invalid_input'],
    ['an empty body', '', JSON_TYPE, 400, 'invalid_input'],
    ['plain text', 'hello', { 'content-type': 'text/plain' }, 415, 'unsupported_content_type'],
    ['an oversized body', JSON.stringify({ generalNote: 'x'.repeat(1_100_000) }), JSON_TYPE, 413, 'body_too_large'],
  ])('refuses %s', async (_description, body, headers, status, code) => {
    expect(await context.staff.post('/conversations', body, headers)).toMatchObject({ status, body: { code } });
  });

  it('names a missing query parameter', async () => {
    expect((await context.staff.get('/conversations')).body.fields).toEqual({ eventId: 'This is required.' });
  });

  it('refuses a malformed id', async () => {
    expect((await context.staff.put('/conversations/%00', {})).status).toBe(400);
  });

  it('answers an unknown route with a refusal', async () => {
    expect(await context.staff.get('/unknown')).toMatchObject({ status: 404, body: { code: 'unknown_route' } });
  });

  it('stores text without NUL characters and unpaired surrogates', async () => {
    expect((await createConversation(context.staff, { generalNote: 'a\u0000b\ud800c 🦷' })).generalNote).toBe('abc 🦷');
  });

  it('answers in the language of the account', async () => {
    await context.manager.update('/me', { language: 'de' });
    const { body } = await context.manager.post(
      '/conversations',
      buildConversation({ generalNote: 'x'.repeat(10_001) }),
    );
    expect(body.fields).toEqual({ generalNote: 'Verwenden Sie höchstens 10.000 Zeichen.' });
  });

  it('publishes request schemas in the OpenAPI document without a token', async () => {
    const { paths } = await context.anonymous.read('/openapi.json');
    expect(paths['/conversations'].post.requestBody.content['application/json'].schema.required.sort()).toEqual([
      'eventId',
      'standId',
      'type',
    ]);
  });
});
