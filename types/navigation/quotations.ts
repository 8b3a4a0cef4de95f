import type { CaptureResult } from './capture';

export type QuotationParams = {
  NewQuotation: CaptureResult;
  /** With `action`, the screen shares the PDF as soon as it opens. */
  Quotation: { quotationId: string; action?: 'share' };
  /** `productId` starts a selection with that product. */
  EditQuotation: { quotationId: string; productId?: string };
  /** `quotationId` is the id of the new revision. */
  ReviseQuotation: { quotationId: string; parentId: string };
  /** `captureId` is set once the user has chosen a new quotation. */
  AddToQuotation: { productId: string; captureId?: string };
};
