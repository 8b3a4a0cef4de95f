import { timeoutManager } from '@tanstack/react-query';

// TanStack Query's cache timers run for five minutes after the app unmounts, and must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
