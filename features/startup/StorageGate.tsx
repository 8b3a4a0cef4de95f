import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlainFrame } from '@/components/layout';
import { Button, EmptyState } from '@/components/ui';
import { claimStorage } from '@/services/storageOwnership';

/** Renders `children` once this instance owns the storage, which in a browser another tab may hold. */
export function StorageGate({ children, onClaimed }: { children: ReactNode; onClaimed: () => void }) {
  const { t } = useTranslation();
  const {
    mutate: claim,
    data: isOwner,
    isError,
  } = useMutation({ mutationFn: claimStorage, onSuccess: (isClaimed) => isClaimed && onClaimed() });
  useEffect(() => claim({ takeOver: false }), [claim]);

  if (isOwner) return children;
  if (isOwner === undefined && !isError) return null;
  return (
    <PlainFrame>
      {isError ? (
        <EmptyState
          headingLevel={1}
          icon="lock-line"
          tone="error"
          title={t('startup.unsupportedTitle')}
          message={t('startup.unsupportedMessage')}
        />
      ) : (
        <EmptyState
          headingLevel={1}
          icon="window-line"
          title={t('startup.otherTabTitle')}
          message={t('startup.otherTabMessage')}
        >
          <Button label={t('startup.takeOver')} onPress={() => claim({ takeOver: true })} />
        </EmptyState>
      )}
    </PlainFrame>
  );
}
