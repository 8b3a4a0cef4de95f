import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui';

/** Asks before the screen closes with input that no draft holds, however the user leaves it. */
export function DiscardGuard({ hasInput }: { hasInput: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasInput, ({ data }) => setPreventedAction(data.action));

  function leaveScreen(action: NavigationAction) {
    setPreventedAction(null);
    navigation.dispatch(action);
  }

  if (!preventedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('drafts.leaveTitle')}
      message={t('drafts.discardMessage')}
      confirmLabel={t('common.discard')}
      onConfirm={() => leaveScreen(preventedAction)}
      onClose={() => setPreventedAction(null)}
    />
  );
}
