import { useEffect } from 'react';
import { useObservableSelector, useRecordSelector, useWorkspace, type CurrentStand } from '@/hooks';
import { useDeviceState, type Selection } from '@/store';
import type { LocalReader } from '@/sync/localRecords';

function selectCurrentStand(records: LocalReader, selection: Selection | undefined): CurrentStand | null {
  if (!selection || !records.getActor().eventIds.includes(selection.eventId)) return null;
  const event = records.get('events', selection.eventId);
  const stand = records.get('stands', selection.standId);
  return event && stand ? { event, stand } : null;
}

/** Resolves the stored selection, if the user still reaches it and it is not archived, and loads that event into memory. */
export function useSelectedStand(): CurrentStand | null {
  const { engine, account, drafts } = useWorkspace();
  const selection = useDeviceState((state) => state.session.selectionsByUserId[account.userId]);
  const selectedStand = useRecordSelector(selectCurrentStand, selection);
  const isArchived = selectedStand !== null && (selectedStand.event.archived || selectedStand.stand.archived);
  // Archiving must not close a form that the user is filling in, so it takes effect once that is saved or left.
  const isClosed = useObservableSelector(
    drafts.all,
    (allDrafts) => isArchived && !allDrafts.some((draft) => draft.isOpen && draft.eventId === selection?.eventId),
  );
  const currentStand = isClosed ? null : selectedStand;
  const eventId = currentStand?.event.id ?? null;
  useEffect(() => {
    engine.confirmed.selectEvent(eventId).catch(console.error);
  }, [engine, eventId]);
  return currentStand;
}
