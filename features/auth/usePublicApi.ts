import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { signInOptionsSchema } from '@/domain/users/signIn';
import { useServerUrl } from '@/hooks';
import { createPublicApi, type RequestApi } from '@/services/api/publicApi';

const OPTIONS_RETRY_DELAY_MS = 3000;

export function usePublicApi(): RequestApi {
  return createPublicApi(useServerUrl(), useTranslation().i18n.language);
}

/** Whether the server has company sign-in and mail. Undefined until it has answered. */
export function useSignInOptions() {
  const requestApi = usePublicApi();
  return useQuery({
    queryKey: ['signInOptions', useServerUrl()],
    queryFn: () => requestApi({ method: 'GET', path: '/auth/options' }, signInOptionsSchema),
    retry: true,
    retryDelay: OPTIONS_RETRY_DELAY_MS,
  }).data;
}
