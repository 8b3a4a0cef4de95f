import { useEffect, useRef, useState } from 'react';
import { fileStorage } from '@/services/files/fileStorage';
import type { StoredFile } from '@/services/files/types';
import { encodeBase64 } from './base64';
import type { AppMessage, FailureReason, PageMessage, ViewState } from './protocol';
import type { ViewerFrameHandle } from './viewerFrameProps';

/** A page whose script cannot run, as in an outdated WebView, sends no message at all. */
const OPEN_TIMEOUT_MS = 60_000;

/** The app's side of the viewer protocol. `view` is null until the document is open. */
export function useViewerBridge(file: StoredFile, onFailure: (reason: FailureReason) => void) {
  const frameRef = useRef<ViewerFrameHandle>(null);
  const [view, setView] = useState<ViewState | null>(null);
  const isOpen = view !== null;

  useEffect(() => {
    if (isOpen) return;
    const timer = setTimeout(() => onFailure('viewerFailed'), OPEN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isOpen, onFailure]);

  function sendToPage(message: AppMessage): void {
    frameRef.current?.postMessage(JSON.stringify(message));
  }

  async function handleMessage(message: PageMessage): Promise<void> {
    switch (message.type) {
      case 'ready':
        return sendToPage({ type: 'open', sizeBytes: file.sizeBytes });
      case 'read': {
        const bytes = await fileStorage.readBytes(file.path, message.offset, message.byteCount);
        return sendToPage({ type: 'readResult', requestId: message.requestId, base64: encodeBase64(bytes) });
      }
      case 'viewChanged':
        return setView(message.view);
      case 'failed':
        return onFailure(message.reason);
    }
  }

  function receiveFromPage(text: string): void {
    handleMessage(JSON.parse(text) as PageMessage).catch(() => onFailure('viewerFailed'));
  }

  return { frameRef, view, sendToPage, receiveFromPage };
}
