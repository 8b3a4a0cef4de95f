/** The app and the viewer page exchange these messages as JSON text, which is all that a WebView's bridge carries. */

/** Zoom is relative to the scale at which a page fills the width. */
export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 8;

export interface ViewState {
  pageNumber: number;
  pageCount: number;
  zoom: number;
}

export type FailureReason = 'damaged' | 'passwordProtected' | 'viewerFailed';

export type AppMessage =
  | { type: 'open'; sizeBytes: number }
  | { type: 'readResult'; requestId: number; base64: string }
  | { type: 'setPage'; pageNumber: number }
  | { type: 'setZoom'; zoom: number };

export type PageMessage =
  | { type: 'ready' }
  | { type: 'read'; requestId: number; offset: number; byteCount: number }
  | { type: 'viewChanged'; view: ViewState }
  | { type: 'failed'; reason: FailureReason };
