import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ConfirmSheet, DetailItem, Notice, Section, showToast } from '@/components/ui';
import { getFullName, type Person } from '@/domain/people/schema';
import { emptyResponseSchema } from '@/domain/users/signIn';
import { RequestErrorNotice } from '@/features/shell';
import { useStackNavigation } from '@/hooks';
import { usePeopleApi } from './usePeopleApi';

interface ErasureProps {
  person: Person;
  sentQuotationCount: number;
}

function ErasureSheet({ person, sentQuotationCount, onClose }: ErasureProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const callPeopleApi = usePeopleApi();
  const erasure = useMutation({
    mutationFn: () =>
      callPeopleApi({ method: 'POST', path: `/people/${person.id}/erase`, body: {} }, emptyResponseSchema),
    onSuccess() {
      showToast({ message: t('personalData.erasure.done') });
      onClose();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <ConfirmSheet
      isDestructive
      title={t('personalData.erasure.confirmTitle', { name: getFullName(person) })}
      message={t('personalData.erasure.confirmMessage')}
      confirmLabel={t('personalData.erasure.confirm')}
      isBusy={erasure.isPending}
      onConfirm={() => erasure.mutate()}
      onClose={onClose}
      errorNotice={erasure.error && <RequestErrorNotice error={erasure.error} />}
    >
      {sentQuotationCount > 0 && (
        <Notice tone="warning" message={t('personalData.erasure.sentQuotations', { count: sentQuotationCount })} />
      )}
    </ConfirmSheet>
  );
}

export function ErasureSection(props: ErasureProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Section title={t('personalData.erasure.title')}>
      <Card>
        <DetailItem label={t('personalData.erasure.removedLabel')}>{t('personalData.erasure.removed')}</DetailItem>
        <DetailItem label={t('personalData.erasure.keptLabel')}>{t('personalData.erasure.kept')}</DetailItem>
        <Button
          variant="danger"
          icon="delete-bin-line"
          label={t('personalData.erasure.action')}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && <ErasureSheet {...props} onClose={() => setIsConfirming(false)} />}
    </Section>
  );
}
