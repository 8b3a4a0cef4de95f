import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` once the rest of the screen is drawn. For the end of a screen, which starts out of view. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
