import {
  getDocument,
  GlobalWorkerOptions,
  PDFDataRangeTransport,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { decodeBase64 } from '../base64';
import { sendToApp, subscribeToApp } from './bridge';

/** Both are inlined by scripts/buildPdfViewer.ts. */
declare const PDFJS_WORKER_SOURCE: string;
declare const PDFJS_RESOURCES: Record<string, string>;

/** Bounds the size of a bridge message, and the time for which one read blocks the app's JavaScript thread. */
const MAX_READ_BYTE_COUNT = 256 * 1024;

/** Requests from the app only the byte ranges that pdf.js needs for the pages on screen. */
class AppRangeTransport extends PDFDataRangeTransport {
  private readonly resolversByRequestId = new Map<number, (bytes: Uint8Array) => void>();
  private nextRequestId = 0;

  constructor(sizeBytes: number) {
    super(sizeBytes, null);
    subscribeToApp((message) => {
      if (message.type !== 'readResult') return;
      this.resolversByRequestId.get(message.requestId)?.(decodeBase64(message.base64));
      this.resolversByRequestId.delete(message.requestId);
    });
  }

  override requestDataRange(begin: number, end: number): void {
    void this.readRange(begin, end).then((bytes) => this.onDataRange(begin, bytes));
  }

  private async readRange(begin: number, end: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += MAX_READ_BYTE_COUNT)
      bytes.set(await this.requestBytes(offset, Math.min(MAX_READ_BYTE_COUNT, end - offset)), offset - begin);
    return bytes;
  }

  private requestBytes(offset: number, byteCount: number): Promise<Uint8Array> {
    const requestId = this.nextRequestId++;
    return new Promise((resolve) => {
      this.resolversByRequestId.set(requestId, resolve);
      sendToApp({ type: 'read', requestId, offset, byteCount });
    });
  }
}

class InlinedResourceFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = PDFJS_RESOURCES[filename];
    if (base64 === undefined) return Promise.reject(new Error(`No pdf.js resource with filename "${filename}"`));
    return Promise.resolve(decodeBase64(base64));
  }
}

export function loadDocument(sizeBytes: number): Promise<PDFDocumentProxy> {
  // A file:// page cannot start a worker from a file, but can from a blob.
  const worker = new Worker(URL.createObjectURL(new Blob([PDFJS_WORKER_SOURCE], { type: 'text/javascript' })));
  worker.addEventListener('error', () => sendToApp({ type: 'failed', reason: 'viewerFailed' }));
  GlobalWorkerOptions.workerPort = worker;
  return getDocument({
    range: new AppRangeTransport(sizeBytes),
    disableAutoFetch: true,
    disableStream: true,
    BinaryDataFactory: InlinedResourceFactory,
    // Android has none of the standard PDF fonts.
    useSystemFonts: false,
    isEvalSupported: false,
  }).promise;
}
