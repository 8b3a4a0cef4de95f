import { useLayout } from '@/theme';

const FIELD_WIDTH = 72;

/** The width at which a number field shows five digits. */
export function useFieldWidth(): number {
  return useLayout().hasLargeText ? 1.75 * FIELD_WIDTH : FIELD_WIDTH;
}
