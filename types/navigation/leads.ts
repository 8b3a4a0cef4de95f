import type { CaptureResult } from './capture';

export type LeadParams = {
  NewLead: CaptureResult;
  Lead: { leadId: string };
};
