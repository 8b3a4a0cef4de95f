import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { buildPerson, createPerson, eventId } from '../support/builders';
import { describeContract } from '../support/contract';

const buildFile = (signature, sizeBytes = 100) => Buffer.concat([Buffer.from(signature, 'latin1')], sizeBytes);
const JPEG = buildFile('\xFF\xD8\xFF\xE0');
const OVER_IMAGE_LIMIT_BYTES = 15 * 1024 * 1024 + 1;

describeContract('media', (context) => {
  const uploadFile = async (client, bytes = JPEG) => (await client.upload('/media', bytes, 'misleading.txt')).body.url;

  it('serves an upload to its uploader with the type of its content', async () => {
    const { body, headers } = await context.staff.get(await uploadFile(context.staff));
    expect([headers.get('content-type'), body]).toEqual(['image/jpeg', JPEG]);
  });

  it('requires a token', async () => {
    expect((await context.anonymous.get(await uploadFile(context.staff))).status).toBe(401);
  });

  it.each([
    ['manager', 200],
    ['newcomer', 404],
  ])('answers %s with %i for a card photo', async (userName, status) => {
    const { cardImageUrl } = await createPerson(context.staff, { cardImageUrl: await uploadFile(context.staff) });
    expect((await context[userName].get(cardImageUrl)).status).toBe(status);
  });

  it('refuses to attach a file that the writer cannot read', async () => {
    const cardImageUrl = await uploadFile(context.newcomer);
    expect((await context.staff.post('/people', buildPerson({ eventId, cardImageUrl }))).body.fields).toHaveProperty(
      'cardImageUrl',
    );
  });

  it('refuses a card photo at another host', async () => {
    expect(
      (await context.staff.post('/people', buildPerson({ eventId, cardImageUrl: 'https://other.example/card.jpg' })))
        .status,
    ).toBe(400);
  });

  it.each([
    ['HTML', buildFile('<html><script>')],
    ['an empty file', Buffer.alloc(0)],
  ])('refuses %s', async (_description, bytes) => {
    expect(await context.staff.upload('/media', bytes, 'card.jpg')).toMatchObject({
      status: 415,
      body: { code: 'unsupported_file' },
    });
  });

  it('refuses a picture over 15 MB and keeps no part of it', async () => {
    const fileNamesBefore = await readdir(context.mediaDirectory);
    const response = await context.staff.upload('/media', buildFile('\xFF\xD8\xFF', OVER_IMAGE_LIMIT_BYTES));
    expect(response).toMatchObject({ status: 413, body: { message: 'The file is larger than 15 MB.' } });
    expect(await readdir(context.mediaDirectory)).toEqual(fileNamesBefore);
  });

  it('accepts a PDF over the limit for pictures', async () => {
    expect((await context.admin.upload('/media', buildFile('%PDF-1.7', OVER_IMAGE_LIMIT_BYTES))).status).toBe(201);
  });

  it('names the missing file field', async () => {
    expect((await context.staff.post('/media', {})).body.fields).toEqual({ file: 'This is required.' });
  });

  it('keeps the first file when an upload is repeated', async () => {
    const id = randomUUID();
    await context.staff.upload(`/media?id=${id}`, JPEG);
    const { body } = await context.staff.upload(`/media?id=${id}`, buildFile('%PDF-1.7'));
    expect(await context.staff.read(body.url)).toEqual(JPEG);
  });

  it('refuses the media id of another user', async () => {
    const id = randomUUID();
    await context.staff.upload(`/media?id=${id}`, JPEG);
    expect((await context.manager.upload(`/media?id=${id}`, JPEG)).status).toBe(409);
  });
});
