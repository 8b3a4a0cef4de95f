import type { CaptureResult } from './capture';

export type QuotationParams = {
  NewQuotation: CaptureResult;
  Quotation: { quotationId: string };
  AddToQuotation: { productId: string };
};
