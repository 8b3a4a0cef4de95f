import { drawCatalog } from '@/dev/sample/catalogPdf';
import { eventId } from './builders';

/** Page 1 shows `title`, and each further page N shows "Chapter N". */
export function buildPdf(title, pageCount = 1) {
  const chapters = Array.from({ length: pageCount - 1 }, (_, index) => ({
    title: `Chapter ${index + 2}`,
    description: '',
    rows: [],
  }));
  return drawCatalog(title, chapters);
}

export async function uploadPdf(admin, bytes) {
  return { fileUrl: (await admin.upload('/media', bytes)).body.url, sizeBytes: bytes.length };
}

export async function createCatalogFile(admin, title, { bytes, ...fields } = {}) {
  const upload = await uploadPdf(admin, bytes ?? (await buildPdf(title)));
  return admin.create('/catalog-files', { eventId, title, ...upload, ...fields });
}
