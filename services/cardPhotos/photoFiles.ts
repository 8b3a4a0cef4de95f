import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { MAX_PHOTO_EDGE, PHOTO_JPEG_QUALITY } from './format';

/** Resolves to the URI of a temporary copy, or to undefined if the user cancels. Needs no permission. */
export async function pickPhoto(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri;
}

/** Returns the URI of a temporary JPEG. Encoding it anew applies the EXIF orientation and drops the location. */
export async function shrinkPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const scale = MAX_PHOTO_EDGE / Math.max(original.width, original.height);
  const size = { width: Math.round(original.width * scale), height: Math.round(original.height * scale) };
  const image = scale < 1 ? await context.resize(size).renderAsync() : original;
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
  for (const nativeObject of new Set([context, original, image])) nativeObject.release();
  return uri;
}
