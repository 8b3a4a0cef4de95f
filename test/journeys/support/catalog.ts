import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect } from '@playwright/test';

export function getViewer(device) {
  return device.page.locator('iframe').filter({ visible: true }).contentFrame();
}

export async function openCatalogFile(device, title) {
  await device.openTab('Catalog');
  await device.tap(device.getRows('catalog-file-row').filter({ hasText: title }));
}

/** pdf.js adds a page's text layer after it has drawn that page. */
export function expectPdfText(device, text) {
  return expect(getViewer(device).getByText(text, { exact: true })).toBeInViewport();
}

/** Makes the server send half of the next file and stall. Returns a function that drops that connection. */
export function stallNextDownload(server) {
  const { media } = server.api.dependencies;
  const { openFile } = media;
  const stream = new PassThrough();
  media.openFile = async (fileName) => {
    media.openFile = openFile;
    const bytes = await buffer(await openFile(fileName));
    stream.write(bytes.subarray(0, bytes.length / 2));
    return stream;
  };
  return () => stream.destroy();
}
