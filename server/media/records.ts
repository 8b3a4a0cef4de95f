import type { MediaType } from '@/domain/media/mediaTypes';

export interface MediaFile {
  id: string;
  /** The name in the media directory. It is not derived from `id`, which clients may choose. */
  fileName: string;
  mediaType: MediaType;
  sizeBytes: number;
  uploadedBy: string;
  createdAt: string;
}

export interface MediaRecordTypes {
  mediaFiles: MediaFile;
}
