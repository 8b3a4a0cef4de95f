import { useQuery } from '@tanstack/react-query';
import { buildDeviceReport } from '@/domain/overview/deviceStatus';
import { deviceListSchema } from '@/domain/users/accounts';
import { useCurrentStand, useObservable, useWorkspace } from '@/hooks';
import { createAccountStorage } from '@/services/accountStorage';
import { readDocuments } from '@/sync/storedDocuments';

const REFETCH_INTERVAL_MS = 30_000;

/** When the devices of the event's team last synced. The last answer is stored, for use without a connection. */
export function useDeviceReport() {
  const { account, requestApi, engine } = useWorkspace();
  const eventId = useCurrentStand().event.id;
  const isOnline = useObservable(engine.connection.state) === 'online';
  const storage = createAccountStorage(account);
  const storageKey = `eventDevices/${eventId}/list`;

  const stored = useQuery({
    queryKey: ['storedEventDevices', eventId],
    queryFn: () => readDocuments(storage, storageKey, deviceListSchema),
    gcTime: 0,
  });
  const fetched = useQuery({
    queryKey: ['eventDevices', eventId],
    async queryFn() {
      const list = await requestApi({ method: 'GET', path: `/events/${eventId}/devices` }, deviceListSchema);
      await storage.write(storageKey, JSON.stringify(list));
      return list;
    },
    enabled: isOnline,
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: 0,
  });

  const list = fetched.data ?? stored.data?.documents[0];
  return {
    report: buildDeviceReport(list?.items ?? []),
    /** False while `report` is only the last known state. */
    isLive: isOnline && fetched.isSuccess,
    isLoading: stored.isLoading || fetched.isLoading,
    error: isOnline ? fetched.error : null,
    refetch: fetched.refetch,
  };
}
