import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { isAdministrator } from '@/domain/access/permissions';
import { ForbiddenScreen, MissingRecordScreen } from '@/features/shell';
import { useRecord, useWorkspace } from '@/hooks';

export function restrictToAdministrators<Props extends object>(Component: ComponentType<Props>): ComponentType<Props> {
  return function RestrictedScreen(props: Props) {
    const title = useTranslation().t('tabs.admin');
    const ownUser = useRecord('users', useWorkspace().account.userId);
    if (!ownUser) return <MissingRecordScreen title={title} />;
    return isAdministrator(ownUser) ? <Component {...props} /> : <ForbiddenScreen title={title} />;
  };
}
