import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';

export const EXPO_PORT = 8081;

/** The address at which a phone on the same network reaches this computer. */
export function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

export function startExpo(apiPort: number): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', String(EXPO_PORT)], {
    stdio: 'inherit',
    env: {
      // Development needs no Expo account and no internet.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      EXPO_PUBLIC_SERVER_URL: `http://${findLanAddress()}:${apiPort}`,
      EXPO_PUBLIC_WEB_SERVER_URL: `http://localhost:${apiPort}`,
      ...process.env,
    },
  });
}
