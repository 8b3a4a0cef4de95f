import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconBox, ListRow, Notice } from '@/components/ui';
import { useObservableSelector, useWorkspace } from '@/hooks';

export function SignOutRow() {
  const { t } = useTranslation();
  const { engine, signOut } = useWorkspace();
  const unsentCount = useObservableSelector(engine.queue.writes, (writes) => writes.length);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title={t('settings.signOut')}
        leading={<IconBox icon="logout-box-r-line" tone="error" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        >
          {unsentCount > 0 && <Notice tone="warning" message={t('settings.signOutUnsent', { count: unsentCount })} />}
        </ConfirmSheet>
      )}
    </>
  );
}
