import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AreButtonsDisabledContext, Button, Row, ScrollableNotice, useInputLock } from '@/components/ui';
import { formatRefusal, type Saver } from '@/hooks';

/** Shows why a save failed, or offers to stop waiting for a slow one. */
export function SaveFeedback({ saver }: { saver: Saver }) {
  const { t } = useTranslation();
  useInputLock(saver.status !== 'idle');
  if (saver.error) return <ScrollableNotice tone="error" message={formatRefusal(saver.error)} />;
  if (saver.status !== 'slow') return null;
  return (
    <ScrollableNotice
      message={t('saving.slow')}
      actions={<Button variant="link" label={t('saving.continue')} onPress={saver.stopWaiting} />}
    />
  );
}

interface SaveBarProps {
  saver: Saver;
  onSave: () => unknown;
  label?: string;
  /** Controls that share the row with the button. */
  children?: ReactNode;
}

/** The footer of a form. It is exempt from `RepeatedTapGuard`, because a prefilled form may be saved at once. */
export function SaveBar({ saver, onSave, label, children }: SaveBarProps) {
  const { t } = useTranslation();
  return (
    <AreButtonsDisabledContext value={false}>
      <SaveFeedback saver={saver} />
      <Row wrap gap="md">
        {children}
        <Button fill label={label ?? t('common.save')} isBusy={saver.status !== 'idle'} onPress={onSave} />
      </Row>
    </AreButtonsDisabledContext>
  );
}
