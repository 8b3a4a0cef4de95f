import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canManageTeam, isAdministrator } from '@/domain/access/permissions';
import { useActor, useRecord, useWorkspace } from '@/hooks';
import { ForbiddenScreen, MissingRecordScreen } from './FallbackScreens';

function AdministratorGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const user = useRecord('users', useWorkspace().account.userId);
  // The role is unknown until the first download after sign-in.
  if (!user) return <MissingRecordScreen title={t('tabs.admin')} />;
  return isAdministrator(user) ? children : <ForbiddenScreen title={t('tabs.admin')} />;
}

/** Hiding the tab is not enough: a link opens any route, and a role can change while a screen is open. */
export function restrictToAdministrators<Props extends object>(Component: ComponentType<Props>): ComponentType<Props> {
  return function RestrictedScreen(props: Props) {
    return (
      <AdministratorGate>
        <Component {...props} />
      </AdministratorGate>
    );
  };
}

export function restrictToManagers<Props extends object>(Component: ComponentType<Props>): ComponentType<Props> {
  return function RestrictedScreen(props: Props) {
    const { t } = useTranslation();
    return canManageTeam(useActor()) ? <Component {...props} /> : <ForbiddenScreen title={t('overview.title')} />;
  };
}
