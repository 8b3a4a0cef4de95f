import { useTranslation } from 'react-i18next';
import type { ScreenFrameProps } from '@/components/layout';
import { Notice } from '@/components/ui';
import type { ImportKind } from '@/domain/imports/schema';
import { Screen } from '@/features/shell';
import { useObservable, useWorkspace } from '@/hooks';

type ImportFrameProps = Pick<ScreenFrameProps, 'children' | 'footer' | 'footerKey' | 'layout'> & { kind: ImportKind };

export function ImportFrame({ kind, ...props }: ImportFrameProps) {
  const { t } = useTranslation();
  const isOffline = useObservable(useWorkspace().engine.connection.state) !== 'online';
  const toolbar = isOffline && <Notice tone="warning" icon="cloud-off-line" message={t('imports.offline')} />;
  return <Screen title={t(`imports.${kind}.title`)} toolbar={toolbar} {...props} />;
}
