import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';
import { MAX_PHOTO_EDGE, PHOTO_JPEG_QUALITY } from '../cardPhotos/format';

/** About 7 cm at 300 dpi. */
const MAX_LOGO_EDGE = 800;

/** Returns the URI of a temporary copy. Encoding it anew applies the EXIF orientation and drops the location. */
async function shrinkImage(sourceUri: string, maxEdge: number, saveOptions: SaveOptions): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const scale = maxEdge / Math.max(original.width, original.height);
  const size = { width: Math.round(original.width * scale), height: Math.round(original.height * scale) };
  const image = scale < 1 ? await context.resize(size).renderAsync() : original;
  const { uri } = await image.saveAsync(saveOptions);
  // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
  for (const nativeObject of new Set([context, original, image])) nativeObject.release();
  return uri;
}

export function shrinkPhoto(sourceUri: string): Promise<string> {
  return shrinkImage(sourceUri, MAX_PHOTO_EDGE, { format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
}

/** PNG keeps transparency. The copy is small enough to embed in every quotation. */
export function shrinkLogo(sourceUri: string): Promise<string> {
  return shrinkImage(sourceUri, MAX_LOGO_EDGE, { format: SaveFormat.PNG });
}
