import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Row, showToast } from '@/components/ui';
import type { MergeRequest } from '@/domain/duplicates/schema';
import { personSchema, type Person } from '@/domain/people/schema';
import { emptyResponseSchema } from '@/domain/users/signIn';
import { PersonCard } from '@/features/people';
import { usePeopleApi } from '@/features/personalData';
import { RequestErrorNotice } from '@/features/shell';
import { showErrorToast, useStackNavigation } from '@/hooks';

interface MergeActionsProps {
  kept: Person;
  request: MergeRequest;
  onMergeError: () => void;
}

export function MergeActions({ kept, request, onMergeError }: MergeActionsProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const callPeopleApi = usePeopleApi();
  const [isConfirming, setIsConfirming] = useState(false);
  const result = { ...kept, ...request.values };

  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  function setDistinct(isDistinct: boolean) {
    const path = `/duplicates/${kept.id}/${request.duplicateId}`;
    return callPeopleApi({ method: 'PUT', path, body: { isDistinct } }, emptyResponseSchema);
  }

  const dismissal = useMutation({
    mutationFn: () => setDistinct(true),
    onSuccess() {
      const action = { label: t('common.undo'), onPress: () => setDistinct(false).catch(showErrorToast) };
      showToast({ message: t('duplicates.dismissed'), action });
      closeScreen();
    },
  });
  const merge = useMutation({
    mutationFn: () => callPeopleApi({ method: 'POST', path: `/people/${kept.id}/merge`, body: request }, personSchema),
    onSuccess() {
      setIsConfirming(false);
      showToast({ message: t('duplicates.merged') });
      closeScreen();
    },
    onError() {
      setIsConfirming(false);
      onMergeError();
    },
  });

  return (
    <>
      <RequestErrorNotice error={merge.submittedAt > dismissal.submittedAt ? merge.error : dismissal.error} />
      <Row wrap>
        <Button
          fill
          variant="secondary"
          label={t('duplicates.dismiss')}
          disabled={merge.isPending}
          isBusy={dismissal.isPending}
          onPress={() => dismissal.mutate()}
        />
        <Button
          fill
          label={t('duplicates.merge')}
          disabled={dismissal.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <ConfirmSheet
          title={t('duplicates.confirmTitle')}
          message={t('duplicates.confirmMessage')}
          confirmLabel={t('duplicates.confirm')}
          isBusy={merge.isPending}
          onConfirm={() => merge.mutate()}
          onClose={() => setIsConfirming(false)}
        >
          <PersonCard person={result} details={[result.company, result.email]} />
        </ConfirmSheet>
      )}
    </>
  );
}
