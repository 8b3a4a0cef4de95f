export interface RgbaImage {
  width: number;
  height: number;
  data: ArrayLike<number>;
}

/** The luminance of each pixel minus that of its background: negative for dark ink, positive for light ink. */
export interface ContrastMap {
  width: number;
  height: number;
  values: Int16Array;
}

/** The radius of the background window as a fraction of the longer edge. It must exceed the thickest stroke. */
const WINDOW_RADIUS_RATIO = 1 / 30;
/** The window samples this many rows on either side of its center. */
const SAMPLED_ROW_COUNT = 8;

const clampIndex = (index: number, length: number) => Math.min(length - 1, Math.max(0, index));

function computeLuminance({ width, height, data }: RgbaImage): Uint8Array {
  const luminance = new Uint8Array(width * height);
  for (let index = 0; index < luminance.length; index++) {
    const offset = 4 * index;
    luminance[index] = 0.299 * (data[offset] ?? 0) + 0.587 * (data[offset + 1] ?? 0) + 0.114 * (data[offset + 2] ?? 0);
  }
  return luminance;
}

/** Returns the median of a window that slides along `rows`, using Huang's running histogram. */
function computeSlidingMedians(rows: Uint8Array[], width: number, radius: number): Uint8Array {
  const medians = new Uint8Array(width);
  const histogram = new Int32Array(256);
  const halfCount = (rows.length * (2 * radius + 1)) / 2;
  let median = 0;
  let countBelowMedian = 0;

  function countColumn(x: number, increment: number): void {
    const column = clampIndex(x, width);
    for (const row of rows) {
      const value = row[column] ?? 0;
      histogram[value] = (histogram[value] ?? 0) + increment;
      if (value < median) countBelowMedian += increment;
    }
  }

  for (let x = -radius; x < radius; x++) countColumn(x, 1);
  for (let x = 0; x < width; x++) {
    countColumn(x + radius, 1);
    while (countBelowMedian > halfCount) countBelowMedian -= histogram[--median] ?? 0;
    while (countBelowMedian + (histogram[median] ?? 0) < halfCount) countBelowMedian += histogram[median++] ?? 0;
    medians[x] = median;
    countColumn(x - radius, -1);
  }
  return medians;
}

/** A median preserves edges, so subtracting it removes shadows, colored bands and the card's outline alike. */
export function buildContrastMap(image: RgbaImage): ContrastMap {
  const { width, height } = image;
  const luminance = computeLuminance(image);
  const rowStep = Math.ceil((Math.max(width, height) * WINDOW_RADIUS_RATIO) / SAMPLED_ROW_COUNT);
  const getRow = (y: number) => luminance.subarray(clampIndex(y, height) * width);
  const values = new Int16Array(width * height);
  for (let y = 0; y < height; y++) {
    const rows = Array.from({ length: 2 * SAMPLED_ROW_COUNT + 1 }, (_item, index) =>
      getRow(y + (index - SAMPLED_ROW_COUNT) * rowStep),
    );
    const medians = computeSlidingMedians(rows, width, rowStep * SAMPLED_ROW_COUNT);
    for (let x = 0; x < width; x++) values[y * width + x] = (luminance[y * width + x] ?? 0) - (medians[x] ?? 0);
  }
  return { width, height, values };
}

export function getContrast({ width, height, values }: ContrastMap, x: number, y: number): number {
  return values[clampIndex(y, height) * width + clampIndex(x, width)] ?? 0;
}

export function rotateClockwise(map: ContrastMap): ContrastMap {
  const values = new Int16Array(map.values.length);
  for (let y = 0; y < map.width; y++) {
    for (let x = 0; x < map.height; x++) values[y * map.height + x] = getContrast(map, y, map.height - 1 - x);
  }
  return { width: map.height, height: map.width, values };
}
