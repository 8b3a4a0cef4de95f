import type { CaptureResult } from './capture';

/** A product in the brand that its screen showed. */
export type CatalogItem = { productId: string; brandId: string };

export type QuotationParams = {
  NewQuotation: CaptureResult;
  /** With `action`, the screen shares the PDF as soon as it opens. */
  Quotation: { quotationId: string; action?: 'share' };
  /** Adds a section for the catalog item, if there is one. */
  EditQuotation: { quotationId: string } & Partial<CatalogItem>;
  /** `quotationId` is the id of the new revision. */
  ReviseQuotation: { quotationId: string; parentId: string };
  /** `captureId` is set once the user has chosen a new quotation. */
  AddToQuotation: CatalogItem & { captureId?: string };
};
