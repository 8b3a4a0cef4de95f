import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { commands } from '@/domain/commands/registry';
import type { CollectionName } from '@/domain/records/collections';
import type { QueuedWrite } from '@/sync/queuedWrite';
import { useWorkspace } from './useWorkspace';

function isCreationIn(collection: CollectionName, write: QueuedWrite): boolean {
  return commands[write.command].collection === collection && write.createdIds.includes(write.recordId);
}

/**
 * Calls `revealRecord` when the user returns to a list after creating a record of `collection`, so that the list can
 * clear the filters that hide it. Returns the id of that record; passed to `usePaging`, it scrolls the list to its top.
 */
export function useOwnCreation(collection: CollectionName, revealRecord: (id: string) => void): string | undefined {
  const { queue, records } = useWorkspace().engine;
  const { writes } = queue;
  const navigation = useNavigation();
  const [createdId, setCreatedId] = useState<string>();
  const handleReturn = useEffectEvent((id: string) => {
    // The write may have been refused.
    if (!records.get(collection, id)) return;
    setCreatedId(id);
    revealRecord(id);
  });

  useEffect(() => {
    let lastSequence = writes.get().at(-1)?.sequence ?? 0;
    let pendingId: string | undefined;
    const unsubscribe = writes.subscribe(() => {
      const write = writes.get().at(-1);
      if (!write || write.sequence <= lastSequence) return;
      lastSequence = write.sequence;
      if (isCreationIn(collection, write)) pendingId = write.recordId;
    });
    // A covered list cannot scroll.
    const removeFocusListener = navigation.addListener('focus', () => {
      if (pendingId) handleReturn(pendingId);
      pendingId = undefined;
    });
    return () => {
      unsubscribe();
      removeFocusListener();
    };
  }, [collection, navigation, writes]);
  return createdId;
}
