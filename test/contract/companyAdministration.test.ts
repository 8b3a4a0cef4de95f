import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCatalogFile } from '@/domain/catalogFiles/commands';
import { getMediaUrl } from '@/domain/media/mediaUrl';
import { eventId } from '../support/builders';
import { describeContract } from '../support/contract';
import { openTestDevice } from '../support/testDevice';

const PDF = Buffer.from('%PDF-1.7 first edition');
const PNG = Buffer.from('\x89PNG\r\n\x1a\n logo pixels', 'latin1');

describeContract('company administration', (context) => {
  const uploadFile = async (bytes) => (await context.admin.upload('/media', bytes)).body.url;

  describe('letterhead and privacy notice', () => {
    it('shows an edit to staff', async () => {
      await context.admin.update('/company', { name: 'Marmara Dental', validityDays: 14 });
      expect(await context.staff.read('/company')).toMatchObject({ name: 'Marmara Dental', validityDays: 14 });
    });

    it.each(['manager', 'staff'])('forbids editing to %s', async (userName) => {
      expect((await context[userName].put('/company', { name: 'Other' })).status).toBe(403);
    });

    it.each(['terms', 'vatStatement', 'privacyNotice'])('applies edits of two languages of %s', async (field) => {
      await context.admin.update('/company', { [field]: { de: 'Deutsch' } });
      await context.admin.update('/company', { [field]: { tr: 'Türkçe' } });
      expect((await context.staff.read('/company'))[field]).toEqual({ de: 'Deutsch', tr: 'Türkçe', en: '' });
    });

    it('keeps a replaced logo readable for the quotations that show it', async () => {
      const { logoUrl } = await context.admin.update('/company', { logoUrl: await uploadFile(PNG) });
      await context.admin.update('/company', { logoUrl: await uploadFile(PNG) });
      expect(await context.staff.read(logoUrl)).toEqual(PNG);
    });

    it('refuses a PDF as the logo', async () => {
      const { body } = await context.admin.put('/company', { logoUrl: await uploadFile(PDF) });
      expect(body.fields).toHaveProperty('logoUrl');
    });
  });

  describe('catalog files', () => {
    const buildSpecFile = async (bytes = PDF) => ({
      eventId,
      title: 'Implants',
      fileUrl: await uploadFile(bytes),
      sizeBytes: bytes.length,
    });
    const createFile = async () => context.admin.create('/catalog-files', await buildSpecFile());
    const listFileIds = async () => (await context.staff.list('/catalog-files', { eventId })).map((file) => file.id);

    it('lets an administrator create one from the fields of the specification', async () => {
      const body = await buildSpecFile();
      expect(await context.admin.post('/catalog-files', body)).toMatchObject({ status: 201, body });
    });

    it('forbids creating to a manager', async () => {
      expect((await context.manager.post('/catalog-files', await buildSpecFile())).status).toBe(403);
    });

    it('refuses a picture', async () => {
      const { body } = await context.admin.post('/catalog-files', await buildSpecFile(PNG));
      expect(body.fields).toHaveProperty('fileUrl');
    });

    it('serves the new content of a replaced file', async () => {
      const { id } = await createFile();
      const secondEdition = Buffer.from('%PDF-1.7 second edition');
      const { fileUrl } = await context.admin.update(`/catalog-files/${id}`, await buildSpecFile(secondEdition));
      expect(await context.staff.read(fileUrl)).toEqual(secondEdition);
    });

    it('omits a withdrawn file from the list', async () => {
      const { id } = await createFile();
      await context.admin.update(`/catalog-files/${id}`, { active: false });
      expect(await listFileIds()).not.toContain(id);
    });

    it('forbids editing to a manager', async () => {
      const { id } = await createFile();
      expect((await context.manager.put(`/catalog-files/${id}`, { active: false })).status).toBe(403);
    });

    it('accepts a file that was queued together with its upload', async () => {
      const device = await openTestDevice(context, 'admin');
      const [id, mediaId] = [randomUUID(), randomUUID()];
      device.files.set(mediaId, PDF);
      const input = { id, eventId, title: 'Kits', fileUrl: getMediaUrl(mediaId), sizeBytes: PDF.length };
      await device.submit(createCatalogFile, input, { mediaIds: [mediaId] });
      await device.sync();
      expect(await listFileIds()).toContain(id);
    });
  });
});
