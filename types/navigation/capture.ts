/** What the user is identifying a visitor for. */
export type CapturePurpose = 'conversation' | 'lead' | 'quotation';

/** `captureId` names the draft of the flow and becomes the id of the record that it creates. */
export type Capture = { purpose: CapturePurpose; captureId: string };

/** Without `personId`, the visitor is the new person in the draft. */
export type CaptureResult = { captureId: string; personId?: string };

export type CaptureParams = {
  IdentifyVisitor: Capture;
  ScanCode: Capture;
  ReadCard: Capture;
  NewPerson: Capture;
};
