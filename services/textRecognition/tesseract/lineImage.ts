import { findBest } from '@/domain/contacts/contact';
import { getContrast, type ContrastMap } from './contrastMap';
import { getMedian, type LineRegion } from './lineRegions';

/** The height in pixels to which every line is scaled. */
const TEXT_HEIGHT = 40;
/** Sampled around the text, for accents and for punctuation that is too small to be a glyph. */
const PADDING = { x: 24, y: 9 };
/** A white frame, without which Tesseract drops letters at the edges. */
const BORDER = 10;
/** Contrast is normalized within this distance, because a shadow can cover part of a line. */
const NORMALIZATION_RADIUS = 2 * TEXT_HEIGHT;
/** The fractions of the local peak contrast that become pure white and pure black. */
const WHITE_POINT = 0.15;
const BLACK_POINT = 0.95;

/** Perspective slants the letters, by this many pixels per pixel of height. */
const TRIAL_SLANTS = [0, -0.1, 0.1, -0.2, 0.2, -0.3, 0.3, -0.45, 0.45];

/** Catmull-Rom interpolation of `getValue`, which takes integers, at `position`. */
function interpolate(getValue: (index: number) => number, position: number): number {
  const index = Math.floor(position);
  const t = position - index;
  const p0 = getValue(index - 1);
  const p1 = getValue(index);
  const p2 = getValue(index + 1);
  const p3 = getValue(index + 2);
  return p1 + 0.5 * t * (p2 - p0 + t * (2 * p0 - 5 * p1 + 4 * p2 - p3 + t * (3 * (p1 - p2) + p3 - p0)));
}

/** Returns the amount of ink in `region` as columns, upright and scaled to TEXT_HEIGHT. */
function sampleColumns(map: ContrastMap, region: LineRegion, slant: number): number[][] {
  const angle = Math.atan(region.slope);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const step = (region.height * cosine) / TEXT_HEIGHT;
  const width = Math.round(region.width / cosine / step) + 2 * PADDING.x;
  const height = TEXT_HEIGHT + 2 * PADDING.y;
  return Array.from({ length: width }, (_column, columnIndex) =>
    Array.from({ length: height }, (_row, rowIndex) => {
      const along = (columnIndex - width / 2 + slant * (rowIndex - height / 2)) * step;
      const across = (rowIndex - height / 2) * step;
      const sourceX = region.x + along * cosine - across * sine;
      const sourceY = region.y + along * sine + across * cosine;
      return region.polarity * interpolate((y) => interpolate((x) => getContrast(map, x, y), sourceX), sourceY);
    }),
  );
}

/** Returns how sharply the ink of `columns` separates into vertical strokes once `slant` is removed. */
function measureStrokeAlignment(columns: number[][], slant: number): number {
  const sums = columns.map((column, x) =>
    column.reduce((sum, _ink, y) => sum + (columns[x + Math.round(slant * (y - column.length / 2))]?.[y] ?? 0), 0),
  );
  return sums.reduce((total, sum) => total + sum * sum, 0);
}

/** Returns the median slant of the first three `regions`, so that one line in italics does not count. */
export function estimateSlant(map: ContrastMap, regions: LineRegion[]): number {
  const slants = regions.slice(0, 3).map((region) => {
    const columns = sampleColumns(map, region, 0);
    return findBest(TRIAL_SLANTS, (slant) => measureStrokeAlignment(columns, slant)) ?? 0;
  });
  return getMedian(slants);
}

function encodePgmDataUri(pixels: Uint8ClampedArray, width: number): string {
  const binary = Array.from(pixels, (value) => String.fromCharCode(value)).join('');
  return `data:image/pgm;base64,${btoa(`P5\n${width} ${pixels.length / width}\n255\n${binary}`)}`;
}

/** Renders one line as level black text on white, which is what Tesseract was trained on. Returns a data URI. */
export function renderLineImage(map: ContrastMap, region: LineRegion, slant: number): string {
  const columns = sampleColumns(map, region, slant);
  const columnPeaks = columns.map((column) => Math.max(...column.slice(PADDING.y, -PADDING.y)));
  const width = columns.length + 2 * BORDER;
  const pixels = new Uint8ClampedArray(width * (TEXT_HEIGHT + 2 * PADDING.y + 2 * BORDER)).fill(255);
  columns.forEach((column, x) => {
    const peak = Math.max(1, ...columnPeaks.slice(Math.max(0, x - NORMALIZATION_RADIUS), x + NORMALIZATION_RADIUS));
    column.forEach((ink, y) => {
      pixels[(y + BORDER) * width + x + BORDER] = (255 * (BLACK_POINT - ink / peak)) / (BLACK_POINT - WHITE_POINT);
    });
  });
  return encodePgmDataUri(pixels, width);
}
