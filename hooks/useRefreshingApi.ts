import { useQueryClient } from '@tanstack/react-query';
import type { CallApi } from '@/services/api/publicApi';
import { useWorkspace } from './useWorkspace';

/** Like `callApi`, for changes: a success refreshes the device's records and the queries under `queryKey`. */
export function useRefreshingApi(queryKey: string): CallApi {
  const { callApi, syncNow } = useWorkspace();
  const queryClient = useQueryClient();
  return async (request, schema) => {
    const body = await callApi(request, schema);
    void syncNow();
    void queryClient.invalidateQueries({ queryKey: [queryKey] });
    return body;
  };
}
