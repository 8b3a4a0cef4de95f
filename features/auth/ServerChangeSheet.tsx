import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconBox, ListRow, Notice } from '@/components/ui';
import { healthSchema } from '@/domain/protocol/http';
import { formatServerUrl } from '@/domain/users/serverAddress';
import { useStackNavigation } from '@/hooks';
import { createPublicApi } from '@/services/api/publicApi';
import { changeServer, useDeviceDispatch } from '@/store';

const HEALTH_REQUEST = { method: 'GET', path: '/health', timeoutMs: 10_000 } as const;

/** Asks before the first request to `serverUrl`, and switches to it only if a Standbook server answers there. */
export function ServerChangeSheet({ serverUrl, onClose }: { serverUrl: string; onClose: () => void }) {
  const { t, i18n } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useDeviceDispatch();
  const requestApi = createPublicApi(serverUrl, i18n.language);
  const healthCheck = useMutation({ mutationFn: () => requestApi(HEALTH_REQUEST, healthSchema) });

  function switchServer() {
    dispatch(changeServer(serverUrl));
    navigation.popTo('SignIn');
  }

  return (
    <ConfirmSheet
      title={t('server.confirmTitle')}
      message={t('server.confirmMessage')}
      confirmLabel={t('server.connect')}
      isBusy={healthCheck.isPending}
      onConfirm={() => healthCheck.mutate(undefined, { onSuccess: switchServer })}
      onClose={onClose}
      errorNotice={healthCheck.isError && <Notice tone="error" message={t('server.noAnswer')} />}
    >
      <ListRow title={formatServerUrl(serverUrl)} leading={<IconBox icon="server-line" />} />
    </ConfirmSheet>
  );
}
