import { useQueryClient } from '@tanstack/react-query';
import type { RequestApi } from '@/services/api/publicApi';
import { useWorkspace } from './useWorkspace';

/** Like `requestApi`, for changes: a success refreshes the device's records and the queries under `queryKey`. */
export function useRefreshingApi(queryKey: string): RequestApi {
  const { requestApi, syncNow } = useWorkspace();
  const queryClient = useQueryClient();
  return async (request, schema) => {
    const body = await requestApi(request, schema);
    void syncNow();
    void queryClient.invalidateQueries({ queryKey: [queryKey] });
    return body;
  };
}
