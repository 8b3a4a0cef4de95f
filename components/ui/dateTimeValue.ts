import type { FieldProps } from './Field';

export const VALUE_PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export interface DateTimeFieldProps extends FieldProps {
  mode: keyof typeof VALUE_PATTERNS;
  /** A local date as `YYYY-MM-DD`, a local time as `HH:mm`, or the empty string. */
  value: string;
  onChange: (value: string) => void;
}
