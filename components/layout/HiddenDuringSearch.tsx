import type { ReactNode } from 'react';
import { useIsViewportShort } from './useIsViewportShort';

/** Hides controls that would leave no room for the results of `query` above the keyboard of a small phone. */
export function HiddenDuringSearch({ query, children }: { query: string | undefined; children: ReactNode }) {
  return useIsViewportShort() && query ? null : children;
}
