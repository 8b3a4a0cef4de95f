import { useLayout } from '@/theme';

const FIELD_WIDTH = 68;

/** The width at which a number field shows four digits. */
export function useFieldWidth(): number {
  return useLayout().hasLargeText ? 1.75 * FIELD_WIDTH : FIELD_WIDTH;
}
