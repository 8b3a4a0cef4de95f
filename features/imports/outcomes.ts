import type { ImportOutcome } from '@/domain/imports/schema';
import type { Tone } from '@/theme';

export const OUTCOME_TONES: Record<ImportOutcome, Tone> = {
  added: 'success',
  updated: 'primary',
  unchanged: 'neutral',
  skipped: 'warning',
};
