// pdf_viewer.mjs reads a global that pdf.mjs defines, so the order of these imports matters.
import { AnnotationMode, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { MAX_ZOOM, MIN_ZOOM, type ViewState } from '../protocol';

/** 16 MB for each page. Beyond it, pdf.js draws only the visible part of the page at full resolution. */
const MAX_CANVAS_PIXELS = 4 * 1024 * 1024;
/** During a gesture the existing canvas is stretched; it is redrawn after this pause. */
const REDRAW_DELAY_MS = 200;

export type Point = [x: number, y: number];

/** The scrolling pages. pdf.js draws the visible ones and the next, and releases those that are far away. */
export class DocumentView {
  private readonly eventBus = new EventBus();
  private readonly linkService = new PDFLinkService({ eventBus: this.eventBus, ignoreDestinationZoom: true });
  private readonly viewer: PDFViewer;
  private pageWidthScale = 1;
  private currentZoom = 1;

  constructor(
    private readonly container: HTMLDivElement,
    private readonly onChange: (view: ViewState) => void,
  ) {
    this.viewer = new PDFViewer({
      container,
      eventBus: this.eventBus,
      linkService: this.linkService,
      annotationMode: AnnotationMode.ENABLE,
      enableAutoLinking: false,
      maxCanvasPixels: MAX_CANVAS_PIXELS,
      removePageBorders: true,
    });
    // A table of contents works, but no link leads away from the document.
    this.linkService.externalLinkEnabled = false;
    this.linkService.setViewer(this.viewer);
    this.eventBus.on('pagechanging', () => this.reportView());
    this.eventBus.on('pagesinit', () => {
      this.fitToWidth();
      window.addEventListener('resize', () => this.fitToWidth());
    });
  }

  get zoom(): number {
    return this.currentZoom;
  }

  /** Rejects if the first page cannot be read. */
  async showDocument(pdfDocument: PDFDocumentProxy): Promise<void> {
    this.viewer.setDocument(pdfDocument);
    this.linkService.setDocument(pdfDocument);
    await this.viewer.pagesPromise;
  }

  setPage(pageNumber: number): void {
    this.viewer.currentPageNumber = pageNumber;
  }

  /** The content at `origin`, by default the center, stays in position. */
  setZoom(zoom: number, origin: Point = [this.container.clientWidth / 2, this.container.clientHeight / 2]): void {
    this.currentZoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
    const scaleFactor = (this.pageWidthScale * this.currentZoom) / this.viewer.currentScale;
    this.viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY_MS });
    this.reportView();
  }

  private fitToWidth(): void {
    if (this.container.clientWidth === 0) return;
    this.viewer.currentScaleValue = 'page-width';
    // `updateScale` rounds to two decimals; rounding up would make the page wider than the container.
    this.pageWidthScale = Math.floor(this.viewer.currentScale * 100) / 100;
    this.viewer.currentScale = this.pageWidthScale * this.currentZoom;
    this.reportView();
  }

  private reportView(): void {
    const { currentPageNumber, pagesCount } = this.viewer;
    this.onChange({ pageNumber: currentPageNumber, pageCount: pagesCount, zoom: this.currentZoom });
  }
}
