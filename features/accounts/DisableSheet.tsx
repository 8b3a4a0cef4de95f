import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Notice, showToast } from '@/components/ui';
import { createFieldRefusal } from '@/domain/commands/refusal';
import { workloadSchema } from '@/domain/users/accounts';
import { userSchema, type User } from '@/domain/users/schema';
import { RequestErrorNotice } from '@/features/shell';
import { useWorkspace } from '@/hooks';
import { NO_SUCCESSOR, SuccessorField } from './SuccessorField';
import { useAccountApi, useAccountResource } from './useAccountApi';
import { WorkloadNotice } from './WorkloadNotice';

/** Disables an account and offers to hand over its work. For a disabled account only the handover remains. */
export function DisableSheet({ user, onClose }: { user: User; onClose: () => void }) {
  const { t } = useTranslation();
  const callAccountApi = useAccountApi();
  const isOwnAccount = useWorkspace().account.userId === user.id;
  const workload = useAccountResource(user.id, 'workload', workloadSchema);
  const [successorId, setSuccessorId] = useState(NO_SUCCESSOR);
  const hasSuccessor = successorId !== NO_SUCCESSOR;
  const action = user.status === 'disabled' ? 'handOver' : 'disable';

  const disabling = useMutation({
    mutationFn() {
      if (action === 'handOver' && !hasSuccessor) throw createFieldRefusal('successorId', 'successor_required');
      const body = hasSuccessor ? { successorId } : {};
      return callAccountApi({ method: 'POST', path: `/users/${user.id}/disable`, body }, userSchema);
    },
    onSuccess() {
      showToast({ message: t(`accounts.${action}.done`) });
      onClose();
    },
  });
  const error = disabling.error ?? workload.error;

  return (
    <ConfirmSheet
      isDestructive={action === 'disable'}
      title={t(`accounts.${action}.title`)}
      message={t(`accounts.${action}.message`, { name: user.displayName })}
      confirmLabel={t(`accounts.${action}.confirm`)}
      isBusy={disabling.isPending || workload.isPending}
      onConfirm={() => disabling.mutate()}
      onClose={onClose}
      errorNotice={error && <RequestErrorNotice error={error} />}
    >
      {isOwnAccount && <Notice tone="warning" message={t('accounts.disable.ownAccount')} />}
      {workload.data && workload.data.eventIds.length > 0 && (
        <>
          <WorkloadNotice workload={workload.data} />
          <SuccessorField
            predecessorId={user.id}
            eventIds={workload.data.eventIds}
            value={successorId}
            onChange={setSuccessorId}
          />
        </>
      )}
    </ConfirmSheet>
  );
}
