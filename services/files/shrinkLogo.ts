import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** About 7 cm at 300 dpi. */
const MAX_EDGE_PIXELS = 800;

/** Returns the URI of a PNG copy, which keeps transparency and is small enough to embed in every quotation. */
export async function shrinkLogo(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_EDGE_PIXELS)
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.PNG })).uri;
}
