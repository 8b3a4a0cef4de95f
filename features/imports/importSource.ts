import type { ImportKind } from '@/domain/imports/schema';
import type { PickedFile } from '@/services/files/pickFile';

export interface ImportSource {
  kind: ImportKind;
  /** Set for people only. */
  eventId: string | undefined;
  file: PickedFile;
}
