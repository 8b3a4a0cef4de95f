import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { useRefreshingApi, useWorkspace } from '@/hooks';
import type { RequestApi } from '@/services/api/publicApi';

const LIST_QUERY_KEY = 'serverList';

interface Page {
  items: { id: string }[];
  nextPage: number | null;
}

/** Reads from the server. Nothing stays cached after the screen closes, because the answers hold personal data. */
export function useServerResource<Body>(path: string, schema: z.ZodType<Body>) {
  const { requestApi } = useWorkspace();
  return useQuery({
    queryKey: ['serverResource', path],
    queryFn: () => requestApi({ method: 'GET', path }, schema),
    gcTime: 0,
  });
}

/** Like `useServerResource`, for a list that is read in pages. */
export function useServerPages<Body extends Page>(path: string, schema: z.ZodType<Body>, searchText?: string) {
  const { requestApi } = useWorkspace();
  return useInfiniteQuery({
    queryKey: [LIST_QUERY_KEY, path, searchText],
    queryFn: ({ pageParam }) =>
      requestApi({ method: 'GET', path, query: { q: searchText, page: String(pageParam) } }, schema),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** For requests that change people. */
export function usePeopleApi(): RequestApi {
  return useRefreshingApi(LIST_QUERY_KEY);
}
