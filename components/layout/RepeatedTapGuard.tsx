import { useId, useSyncExternalStore } from 'react';
import { View, type ViewProps } from 'react-native';
import { AreButtonsDisabledContext } from '../ui';

/** Longer than the interval of a double tap, and shorter than the time to see a new screen and decide to tap. */
const REPEATED_TAP_INTERVAL_MS = 500;

/** The guard in which the current series of taps began. */
let tappedGuardId: string | undefined;
let seriesTimeout: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function subscribeToTaps(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setTappedGuardId(guardId: string | undefined): void {
  tappedGuardId = guardId;
  for (const listener of listeners) listener();
}

function recordTap(guardId: string): void {
  if (tappedGuardId === undefined) setTappedGuardId(guardId);
  clearTimeout(seriesTimeout);
  seriesTimeout = setTimeout(() => setTappedGuardId(undefined), REPEATED_TAP_INTERVAL_MS);
}

/**
 * Wraps each footer, since all share one position. Its buttons are disabled during a series of taps that began in
 * another footer or under another `actionKey`, so that a double tap on Save does not also run the next action.
 */
export function RepeatedTapGuard({ actionKey = '', children, ...viewProps }: ViewProps & { actionKey?: string }) {
  const guardId = useId() + actionKey;
  const isDisabled = useSyncExternalStore(
    subscribeToTaps,
    () => tappedGuardId !== undefined && tappedGuardId !== guardId,
  );

  /** Also sees a tap on a busy button. Returning false leaves the touch to the children. */
  function handleTouchStart(): boolean {
    recordTap(guardId);
    return false;
  }

  return (
    <View {...viewProps} onStartShouldSetResponderCapture={handleTouchStart}>
      <AreButtonsDisabledContext value={isDisabled}>{children}</AreButtonsDisabledContext>
    </View>
  );
}
