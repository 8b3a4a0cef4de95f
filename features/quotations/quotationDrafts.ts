import { useObservable, useWorkspace } from '@/hooks';
import type { Draft } from '@/sync/drafts';
import type { QuotationParams } from '@/types/navigation/quotations';

export function getQuotationDraftKey(quotationId: string): string {
  return `quotation/${quotationId}`;
}

function isRevisionOf({ route, replacedWriteId }: Draft, parentId: string): boolean {
  // The correction of a refused revision is the draft of that revision, which is already listed as a record.
  if (route.name !== 'ReviseQuotation' || replacedWriteId !== null) return false;
  return (route.params as QuotationParams['ReviseQuotation']).parentId === parentId;
}

/** Returns the edit and the revision of a quotation that the user left without saving. */
export function useQuotationDrafts(quotationId: string) {
  const drafts = useObservable(useWorkspace().drafts.closed);
  return {
    editDraft: drafts.find((draft) => draft.key === getQuotationDraftKey(quotationId)),
    revisionDraft: drafts.find((draft) => isRevisionOf(draft, quotationId)),
  };
}
