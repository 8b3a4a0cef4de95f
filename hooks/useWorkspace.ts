import { createContext, use, useSyncExternalStore } from 'react';
import type { FairEvent, Stand } from '@/domain/events/schema';
import type { Workspace } from '@/services/workspace';
import type { Observable } from '@/sync/observable';

export interface CurrentStand {
  event: FairEvent;
  stand: Stand;
}

export const WorkspaceContext = createContext<Workspace | null>(null);
export const CurrentStandContext = createContext<CurrentStand | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace requires a signed-in user');
  return workspace;
}

export function useCurrentStand(): CurrentStand {
  const currentStand = use(CurrentStandContext);
  if (!currentStand) throw new Error('useCurrentStand requires a route that is registered with needsStand');
  return currentStand;
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

/** Renders only when the primitive that `select` derives from the value changes. */
export function useObservableSelector<Value, Selected extends string | number | boolean | null | undefined>(
  observable: Observable<Value>,
  select: (value: Value) => Selected,
): Selected {
  return useSyncExternalStore(observable.subscribe, () => select(observable.get()));
}
