import type { CaptureResult } from './capture';

/** What a new follow-up is about. With neither id, its form offers to choose a lead. */
export type FollowUpOrigin = { leadId?: string; conversationId?: string };

export type LeadParams = {
  NewLead: CaptureResult;
  /** `targetStage` opens the sheet that moves the lead to that stage. */
  Lead: { leadId: string; targetStage?: string };
  NewFollowUp: { followUpId: string } & FollowUpOrigin;
  FollowUp: { followUpId: string };
  EditFollowUp: { followUpId: string };
};
