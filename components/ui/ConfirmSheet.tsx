import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
  errorNotice?: ReactNode;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onClose,
  errorNotice,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button fill variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      <Button
        fill
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <BottomSheet title={title} onClose={onClose} footer={buttons} errorNotice={errorNotice}>
      <Text color="secondaryText">{message}</Text>
      {children}
    </BottomSheet>
  );
}
