import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { showToast } from '@/components/ui';
import { invitedUserSchema } from '@/domain/users/accounts';
import { useRefreshingApi, useWorkspace } from '@/hooks';
import type { RequestApi } from '@/services/api/publicApi';

const ACCOUNT_QUERY_KEY = 'account';
const REFETCH_INTERVAL_MS = 15_000;

/** Reads a part of an account that is not replicated to devices. */
export function useAccountResource<Body>(
  userId: string,
  resource: 'devices' | 'invitation' | 'workload',
  schema: z.ZodType<Body>,
) {
  const { requestApi } = useWorkspace();
  return useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, userId, resource],
    queryFn: () => requestApi({ method: 'GET', path: `/users/${userId}/${resource}` }, schema),
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: 0,
  });
}

/** For requests that change an account. */
export function useAccountApi(): RequestApi {
  return useRefreshingApi(ACCOUNT_QUERY_KEY);
}

export function useInvitationResend(userId: string) {
  const { t } = useTranslation();
  const callAccountApi = useAccountApi();
  return useMutation({
    mutationFn: () =>
      callAccountApi({ method: 'POST', path: `/users/${userId}/invitation`, body: {} }, invitedUserSchema),
    onSuccess({ mailDelivery }) {
      if (mailDelivery === 'sent') showToast({ message: t('accounts.invite.sent') });
    },
  });
}
