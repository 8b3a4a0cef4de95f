import { getContrast, type ContrastMap } from './contrastMap';

/** A connected area of ink: a letter, or several that touch. `x` and `y` are its center. */
export interface Glyph {
  x: number;
  y: number;
  width: number;
  height: number;
  /** 1 for light ink, -1 for dark ink. */
  polarity: number;
  peakContrast: number;
}

const BLOCK_SIZE = 8;
/** Lower contrast is sensor noise or paper texture. */
const MIN_CONTRAST = 10;
/** A pixel is ink if it has this fraction of the highest contrast nearby. */
const INK_RATIO = 0.4;
const MIN_GLYPH_HEIGHT = 5;
const MAX_ASPECT_RATIO = 14;
const MIN_FILL_RATIO = 0.12;

function computeBlockPeaks(map: ContrastMap): ContrastMap {
  const width = Math.ceil(map.width / BLOCK_SIZE);
  const height = Math.ceil(map.height / BLOCK_SIZE);
  const values = new Int16Array(width * height);
  for (let y = 0; y < map.height; y++) {
    for (let x = 0; x < map.width; x++) {
      const index = Math.floor(y / BLOCK_SIZE) * width + Math.floor(x / BLOCK_SIZE);
      values[index] = Math.max(values[index] ?? 0, Math.abs(getContrast(map, x, y)));
    }
  }
  return { width, height, values };
}

/** Returns the polarity of each ink pixel, and 0 for the background. */
function buildInkMask(map: ContrastMap): Int8Array {
  const peaks = computeBlockPeaks(map);
  const mask = new Int8Array(map.values.length);
  map.values.forEach((value, index) => {
    if (Math.abs(value) < MIN_CONTRAST) return;
    const blockX = Math.floor((index % map.width) / BLOCK_SIZE);
    const blockY = Math.floor(index / map.width / BLOCK_SIZE);
    let peak = 0;
    for (let y = blockY - 1; y <= blockY + 1; y++) {
      for (let x = blockX - 1; x <= blockX + 1; x++) peak = Math.max(peak, getContrast(peaks, x, y));
    }
    if (Math.abs(value) >= INK_RATIO * peak) mask[index] = Math.sign(value);
  });
  return mask;
}

/** Flood-fills the component at `startIndex`, clearing it from `mask`. Returns it if it has the shape of text. */
function extractGlyph(map: ContrastMap, mask: Int8Array, startIndex: number): Glyph | undefined {
  const polarity = mask[startIndex] ?? 0;
  const neighborOffsets = [-map.width, 0, map.width].flatMap((offset) => [offset - 1, offset, offset + 1]);
  const indexes = [startIndex];
  let [left, right, top, bottom, peakContrast] = [Infinity, 0, Infinity, 0, 0];
  mask[startIndex] = 0;
  for (const index of indexes) {
    const [x, y] = [index % map.width, Math.floor(index / map.width)];
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
    peakContrast = Math.max(peakContrast, polarity * getContrast(map, x, y));
    for (const offset of neighborOffsets) {
      if (mask[index + offset] !== polarity) continue;
      mask[index + offset] = 0;
      indexes.push(index + offset);
    }
  }
  const [width, height] = [right - left + 1, bottom - top + 1];
  const hasTextSize = height >= MIN_GLYPH_HEIGHT && height < map.height / 4 && width < MAX_ASPECT_RATIO * height;
  const isText = hasTextSize && indexes.length > MIN_FILL_RATIO * width * height && peakContrast >= 2 * MIN_CONTRAST;
  return isText ? { x: (left + right) / 2, y: (top + bottom) / 2, width, height, polarity, peakContrast } : undefined;
}

export function findGlyphs(map: ContrastMap): Glyph[] {
  const mask = buildInkMask(map);
  const glyphs: Glyph[] = [];
  for (let index = 0; index < mask.length; index++) {
    const glyph = mask[index] === 0 ? undefined : extractGlyph(map, mask, index);
    if (glyph) glyphs.push(glyph);
  }
  return glyphs;
}
