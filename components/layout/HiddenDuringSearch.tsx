import type { ReactNode } from 'react';
import { useIsViewportShort } from './useIsViewportShort';

/** Hides controls that would push the results of `query` behind the keyboard of a small phone. */
export function HiddenDuringSearch({ query, children }: { query: string | undefined; children: ReactNode }) {
  return useIsViewportShort() && query ? null : children;
}
