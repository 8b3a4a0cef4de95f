import { translateKey } from '@/hooks';
import type { QueuedWrite } from '@/sync/queuedWrite';

/** Every command has a text under `writes` in the locale files. */
export function describeWrite({ command, subject }: QueuedWrite): string {
  return translateKey(`writes.${command}`, { subject });
}
