import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useWorkspace } from '@/hooks';
import { i18n } from '@/i18n';
import { createNotifier } from '@/services/reminders/notifications';
import { ReminderScheduler } from '@/services/reminders/reminderScheduler';
import { readStoredFollowUps } from '@/services/reminders/storedFollowUps';
import { store } from '@/store';
import { Observable } from '@/sync/observable';
import type { RootParams } from '@/types/navigation';
import { useReminderTaps } from './useReminderTaps';

/** Keeps the update out of the task that saves a form, and lets a burst of changes share one. */
const UPDATE_DELAY_MS = 500;

export const areRemindersBlocked = new Observable(false);

/** Keeps the device's reminders in step with the user's follow-ups, and opens the follow-up of a tapped one. */
export function useReminders(
  navigation: NavigationContainerRef<RootParams>,
  selectedEventId: string | undefined,
): void {
  const { engine, account } = useWorkspace();
  useReminderTaps(navigation, selectedEventId);

  useEffect(() => {
    const scheduler = new ReminderScheduler({
      engine,
      notifier: createNotifier(i18n.t('tabs.followUps')),
      readStoredFollowUps,
      onPermissionChecked: (isGranted) => areRemindersBlocked.set(!isGranted),
    });
    const updateReminders = () => void scheduler.updateReminders().catch(console.error);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const updateLater = () => {
      timer ??= setTimeout(() => {
        timer = undefined;
        updateReminders();
      }, UPDATE_DELAY_MS);
    };
    const sources = [engine.records.changedCollections, engine.confirmed.isLoaded, engine.confirmed.scopeStates];
    const unsubscribers = sources.map((source) => source.subscribe(updateLater));
    // In the background the permission can change, and delivered reminders make room for later ones.
    const appStateSubscription = AppState.addEventListener('change', updateReminders);
    updateReminders();

    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      clearTimeout(timer);
      appStateSubscription.remove();
      // Android also unmounts the app when it destroys the activity, and reminders must outlive that.
      const isSignedOut = store.getState().session.userId !== account.userId;
      if (isSignedOut) scheduler.close().catch(console.error);
    };
  }, [engine, account.userId]);
}
