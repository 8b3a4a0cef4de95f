import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // By default TanStack Query pauses while the device is offline, even for queries over local data.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}
