import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { useObservable } from '@/hooks';
import { areRemindersBlocked } from './useReminders';

/** Says that no reminder will appear, and how to allow it. */
export function ReminderNotice() {
  const { t } = useTranslation();
  if (!useObservable(areRemindersBlocked)) return null;
  const settingsButton = Platform.OS !== 'web' && (
    <Button variant="link" label={t('camera.openSettings')} onPress={() => Linking.openSettings()} />
  );
  return (
    <Notice
      tone="warning"
      icon="notification-off-line"
      message={t('followUps.remindersBlocked')}
      actions={settingsButton}
    />
  );
}
