import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Section, showToast } from '@/components/ui';
import { workloadSchema } from '@/domain/users/accounts';
import { userSchema, type User } from '@/domain/users/schema';
import { RequestErrorNotice } from '@/features/shell';
import { DisableSheet } from './DisableSheet';
import { useAccountApi, useAccountResource } from './useAccountApi';
import { useIsLastAdministrator } from './useIsLastAdministrator';
import { WorkloadNotice } from './WorkloadNotice';

function DisabledAccountActions({ userId, onHandOver }: { userId: string; onHandOver: () => void }) {
  const { t } = useTranslation();
  const callAccountApi = useAccountApi();
  const workload = useAccountResource(userId, 'workload', workloadSchema).data;
  const enabling = useMutation({
    mutationFn: () => callAccountApi({ method: 'POST', path: `/users/${userId}/enable`, body: {} }, userSchema),
    onSuccess: () => showToast({ message: t('accounts.enabled') }),
  });
  return (
    <>
      {workload && workload.eventIds.length > 0 && (
        <WorkloadNotice
          workload={workload}
          actions={<Button variant="link" label={t('accounts.handOver.confirm')} onPress={onHandOver} />}
        />
      )}
      <RequestErrorNotice error={enabling.error} />
      <Button
        variant="secondary"
        icon="user-follow-line"
        label={t('accounts.enable')}
        isBusy={enabling.isPending}
        onPress={() => enabling.mutate()}
      />
    </>
  );
}

function DisableButton({ userId, onPress }: { userId: string; onPress: () => void }) {
  const { t } = useTranslation();
  if (useIsLastAdministrator(userId)) return <Notice icon="lock-line" message={t('accounts.lastAdministrator')} />;
  return <Button variant="danger" icon="user-unfollow-line" label={t('accounts.disable.open')} onPress={onPress} />;
}

export function AccessSection({ user }: { user: User }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title={t('accounts.access')}>
      {user.status === 'disabled' ? (
        <DisabledAccountActions userId={user.id} onHandOver={() => setIsSheetOpen(true)} />
      ) : (
        <DisableButton userId={user.id} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && <DisableSheet user={user} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
