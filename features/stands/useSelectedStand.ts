import { useEffect } from 'react';
import { useRecordSelector, useWorkspace, type CurrentStand } from '@/hooks';
import { useDeviceState, type Selection } from '@/store';
import type { LocalReader } from '@/sync/localRecords';

function selectCurrentStand(records: LocalReader, selection: Selection | undefined): CurrentStand | null {
  if (!selection || !records.getActor().eventIds.includes(selection.eventId)) return null;
  const event = records.get('events', selection.eventId);
  const stand = records.get('stands', selection.standId);
  return event && stand ? { event, stand } : null;
}

/** Resolves the stored selection, if the user still reaches it, and loads that event into memory. */
export function useSelectedStand(): CurrentStand | null {
  const { engine, account } = useWorkspace();
  const selection = useDeviceState((state) => state.session.selectionsByUserId[account.userId]);
  const currentStand = useRecordSelector(selectCurrentStand, selection);
  const eventId = currentStand?.event.id ?? null;
  useEffect(() => {
    engine.confirmed.selectEvent(eventId).catch(console.error);
  }, [engine, eventId]);
  return currentStand;
}
