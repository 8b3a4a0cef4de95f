import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { LONG_MESSAGE_DURATION_MS, showToast } from '@/components/ui';
import { buildStandFilter } from '@/domain/events/filters';
import { getStandLabel } from '@/domain/events/schema';
import { describeKeptDraft, useWorkspace } from '@/hooks';
import { subscribeToReminderTaps } from '@/services/reminders/notifications';
import type { Reminder } from '@/services/reminders/reminder';
import { selectStand, useDeviceDispatch } from '@/store';
import type { RootParams } from '@/types/navigation';

/** Opens the follow-up of a tapped reminder, after selecting its event if necessary. */
export function useReminderTaps(
  navigation: NavigationContainerRef<RootParams>,
  selectedEventId: string | undefined,
): void {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const { records, drafts } = useWorkspace().engine;
  // Waits here until the navigator is ready and the event is selected.
  const pendingReminder = useRef<Reminder | null>(null);

  function selectEvent(eventId: string): boolean {
    const event = records.get('events', eventId);
    const [stand] = records.find('stands', buildStandFilter({ eventId }));
    if (!event || !stand) return false;
    const previousEvent = selectedEventId && records.get('events', selectedEventId);
    const draftMessage = previousEvent && describeKeptDraft(drafts, previousEvent);
    // The open screens show records of the previous event.
    if (navigation.isReady()) navigation.resetRoot({ routes: [{ name: 'Home' }] });
    dispatch(selectStand({ eventId, standId: stand.id }));
    const message = t('followUps.switchedEvent', { event: event.name, stand: getStandLabel(stand) });
    showToast({
      tone: 'primary',
      message: draftMessage ? `${message}\n${draftMessage}` : message,
      durationMs: LONG_MESSAGE_DURATION_MS,
    });
    return true;
  }

  const openPendingReminder = useEffectEvent(() => {
    const reminder = pendingReminder.current;
    if (!reminder || reminder.eventId !== selectedEventId || !navigation.isReady()) return;
    pendingReminder.current = null;
    navigation.navigate('FollowUp', { followUpId: reminder.followUpId });
  });

  const handleTap = useEffectEvent((reminder: Reminder) => {
    if (reminder.eventId !== selectedEventId && !selectEvent(reminder.eventId)) {
      showToast({ tone: 'error', message: t('errors.event_forbidden') });
      return;
    }
    pendingReminder.current = reminder;
    openPendingReminder();
  });

  useEffect(() => subscribeToReminderTaps((reminder) => handleTap(reminder)), []);
  useEffect(() => {
    openPendingReminder();
    return navigation.addListener('ready', () => openPendingReminder());
  }, [navigation, selectedEventId]);
}
