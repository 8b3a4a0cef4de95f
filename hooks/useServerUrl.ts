import { DEFAULT_SERVER_URL } from '@/services/api/defaultServer';
import { useDeviceState } from '@/store';

export function useServerUrl(): string {
  return useDeviceState((state) => state.session.serverUrl) ?? DEFAULT_SERVER_URL;
}
