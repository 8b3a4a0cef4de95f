import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import type { Workload } from '@/domain/users/accounts';

export function WorkloadNotice({ workload, actions }: { workload: Workload; actions?: ReactNode }) {
  const { t } = useTranslation();
  const message = t('accounts.workload.summary', {
    leads: t('accounts.workload.leads', { count: workload.leadCount }),
    followUps: t('accounts.workload.followUps', { count: workload.openFollowUpCount }),
  });
  return <Notice tone="warning" icon="user-star-line" message={message} actions={actions} />;
}
