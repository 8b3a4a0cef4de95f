import { z } from 'zod';

const MEDIA_URL_PATTERN = /^\/media\/([0-9a-f-]{36})$/;

/** Relative to the API's root, so stored URLs survive a change of the server's address. */
export function getMediaUrl(mediaId: string): string {
  return `/media/${mediaId}`;
}

export function findMediaId(url: string): string | undefined {
  return MEDIA_URL_PATTERN.exec(url)?.[1];
}

/** A URL from `POST /media`, or the empty string. Devices send their token with it, so no other URL is accepted. */
export const mediaUrlField = z.string().refine((url) => url === '' || MEDIA_URL_PATTERN.test(url), 'unknown_media');
