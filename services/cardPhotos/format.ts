/** Enough for the small print of a card that fills half of the picture, at about 200 kB. */
export const MAX_PHOTO_EDGE = 1600;
export const PHOTO_JPEG_QUALITY = 0.85;
