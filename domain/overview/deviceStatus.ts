import type { SignedInDevice } from '../users/accounts';

export const UP_TO_DATE_MINUTES = 15;
const UP_TO_DATE_MS = UP_TO_DATE_MINUTES * 60_000;

export interface DeviceStatus extends SignedInDevice {
  isUpToDate: boolean;
}

export interface DeviceReport {
  checkedAt: string;
  /** The device with the oldest sync is first. */
  devices: DeviceStatus[];
}

/**
 * Returns null without devices. The request for the list is itself the latest sync, so ages are measured from that
 * on the server's clock, and a stored list keeps its meaning.
 */
export function buildDeviceReport(devices: SignedInDevice[]): DeviceReport | null {
  const getSyncTime = (device: SignedInDevice) => Date.parse(device.lastSyncAt);
  const sortedDevices = [...devices].sort((left, right) => getSyncTime(left) - getSyncTime(right));
  const latestDevice = sortedDevices.at(-1);
  if (!latestDevice) return null;
  return {
    checkedAt: latestDevice.lastSyncAt,
    devices: sortedDevices.map((device) => ({
      ...device,
      isUpToDate: getSyncTime(latestDevice) - getSyncTime(device) <= UP_TO_DATE_MS,
    })),
  };
}
