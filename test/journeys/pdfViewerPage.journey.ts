import { pathToFileURL } from 'node:url';
import { PDFDocument, PDFHexString } from 'pdf-lib';
import { BYTES_PER_MEGABYTE } from '@/domain/media/mediaTypes';
import { buildPdf } from '../support/catalogFiles';
import { expect, test } from './support/fixtures';

/** Opens the phones' viewer asset from file://, with a stand-in for Android's WebView bridge. Returns its messages. */
async function openViewerPage(page, bytes) {
  const messages = [];
  await page.exposeFunction('answerMessage', (message) => {
    messages.push(message);
    const { type, requestId, offset, byteCount } = message;
    if (type === 'ready') return { type: 'open', sizeBytes: bytes.length };
    if (type === 'read')
      return { type: 'readResult', requestId, base64: bytes.toString('base64', offset, offset + byteCount) };
    return null;
  });
  await page.addInitScript(() => {
    window.ReactNativeWebView = {
      async postMessage(text) {
        const answer = await window.answerMessage(JSON.parse(text));
        if (answer) document.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(answer) }));
      },
    };
  });
  await page.context().setOffline(true);
  await page.goto(pathToFileURL('assets/generated/pdfViewer.html').href);
  return messages;
}

/** Each page refers to one megabyte of content. */
async function buildLargePdf(pageCount) {
  const pdfDocument = await PDFDocument.load(await buildPdf('Large catalog', pageCount));
  const { context } = pdfDocument;
  for (const page of pdfDocument.getPages())
    page.node.addContentStream(context.register(context.stream(Buffer.alloc(BYTES_PER_MEGABYTE, ' '))));
  return Buffer.from(await pdfDocument.save());
}

/** The encryption dictionary's password hashes do not match the empty password. */
async function buildProtectedPdf() {
  const pdfDocument = await PDFDocument.load(await buildPdf('Dealer prices'));
  const { context } = pdfDocument;
  const hash = PDFHexString.of('ab'.repeat(32));
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -4 }),
  );
  return Buffer.from(await pdfDocument.save());
}

test('the phone viewer draws the first page from a fraction of the file', async ({ page }) => {
  const bytes = await buildLargePdf(30);
  const messages = await openViewerPage(page, bytes);
  await expect(page.getByText('Large catalog')).toBeInViewport();
  const readByteCount = messages.reduce((sum, { byteCount = 0 }) => sum + byteCount, 0);
  expect(readByteCount).toBeLessThan(bytes.length / 5);
});

test('the phone viewer reports a damaged PDF', async ({ page }) => {
  const messages = await openViewerPage(page, (await buildPdf('Implants')).subarray(0, 200));
  await expect.poll(() => messages).toContainEqual({ type: 'failed', reason: 'damaged' });
});

test('the phone viewer reports a password-protected PDF', async ({ page }) => {
  const messages = await openViewerPage(page, await buildProtectedPdf());
  await expect.poll(() => messages).toContainEqual({ type: 'failed', reason: 'passwordProtected' });
});
