import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { canManageTeam } from '@/domain/access/permissions';
import { ForbiddenScreen } from '@/features/shell';
import { useActor } from '@/hooks';

export function restrictToManagers<Props extends object>(Component: ComponentType<Props>): ComponentType<Props> {
  return function RestrictedScreen(props: Props) {
    const { t } = useTranslation();
    return canManageTeam(useActor()) ? <Component {...props} /> : <ForbiddenScreen title={t('overview.title')} />;
  };
}
