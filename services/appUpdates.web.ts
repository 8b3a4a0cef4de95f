import { Workbox } from 'workbox-window';

const UPDATE_CHECK_INTERVAL_MS = 60 * 60_000;

/** Registers the service worker that caches the app. Calls `onUpdateReady` once a newer version is downloaded. */
export function watchForUpdates(onUpdateReady: (applyUpdate: () => void) => void): void {
  // Only an export has a service worker.
  if (process.env.NODE_ENV !== 'production' || !('serviceWorker' in navigator)) return;
  const workbox = new Workbox('/app/service-worker.js');

  workbox.addEventListener('waiting', ({ wasWaitingBeforeRegister }) => {
    workbox.addEventListener('controlling', () => location.reload());
    const applyUpdate = () => workbox.messageSkipWaiting();
    // Right after a page load, reloading interrupts nobody.
    if (wasWaitingBeforeRegister) applyUpdate();
    else onUpdateReady(applyUpdate);
  });

  // Both reject while the device is offline, and are tried again later.
  workbox.register().catch(() => undefined);
  setInterval(() => void workbox.update().catch(() => undefined), UPDATE_CHECK_INTERVAL_MS);
}
