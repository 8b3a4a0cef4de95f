import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { FailureScreen } from '@/components/layout';
import { subscribeToRecords, useServerUrl, WorkspaceContext } from '@/hooks';
import { openWorkspace } from '@/services/workspace';
import { endSession, useDeviceDispatch } from '@/store';
import { createQueryClient } from './queryClient';

/** Opens the workspace of `userId`, with a query cache of its own that ends with the session. */
export function WorkspaceProvider({ userId, children }: { userId: string; children: ReactNode }) {
  const dispatch = useDeviceDispatch();
  const serverUrl = useServerUrl();
  const [queryClient] = useState(createQueryClient);
  const {
    data: workspace,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['workspace', serverUrl, userId],
    queryFn: () =>
      openWorkspace({ serverUrl, userId }, (reason) => dispatch(endSession({ isExpired: reason === 'expired' }))),
    staleTime: Infinity,
    gcTime: 0,
  });

  useLayoutEffect(
    () => workspace && subscribeToRecords(queryClient, workspace.engine.records),
    [workspace, queryClient],
  );

  if (isError) return <FailureScreen onRetry={() => void refetch()} />;
  if (!workspace) return null;
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}
