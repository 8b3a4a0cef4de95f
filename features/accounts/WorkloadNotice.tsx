import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import type { Workload } from '@/domain/users/accounts';

export function WorkloadNotice({ workload, actions }: { workload: Workload; actions?: ReactNode }) {
  const { t } = useTranslation();
  const { leadCount, openFollowUpCount } = workload;
  const counts = [
    leadCount > 0 && t('accounts.workload.leads', { count: leadCount }),
    openFollowUpCount > 0 && t('accounts.workload.followUps', { count: openFollowUpCount }),
  ].filter(Boolean);
  const message = t('accounts.workload.summary', { counts: counts.join(` ${t('accounts.workload.and')} `) });
  return <Notice tone="warning" icon="user-star-line" message={message} actions={actions} />;
}
