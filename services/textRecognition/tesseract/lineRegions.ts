import { findBest } from '@/domain/contacts/contact';
import type { ContrastMap } from './contrastMap';
import { findGlyphs, type Glyph } from './glyphs';

/** A strip around one line of text. `x` and `y` are its center; `width` and `height` are measured along the axes. */
export interface LineRegion {
  x: number;
  y: number;
  width: number;
  height: number;
  slope: number;
  polarity: number;
  glyphCount: number;
}

/** These two bound the work for a picture with a busy background. */
const MAX_GLYPH_COUNT = 2000;
const MAX_LINE_COUNT = 30;
/** In glyph heights. A wider gap separates columns. */
const MAX_GAP = 1.9;
/** A chain is continued from the average of its last glyphs, which evens out ascenders and descenders. */
const TAIL_LENGTH = 4;
/** In glyph heights. The slope of a shorter line depends more on its letters than on the card's tilt. */
const MIN_LENGTH_FOR_SLOPE = 12;

/** Chaining tolerates the difference between two of these, so together they cover a tilt of about 30 degrees. */
const TRIAL_SLOPES = [0, -0.15, 0.15, -0.3, 0.3, -0.5, 0.5];

const getLeft = (glyph: Glyph) => glyph.x - glyph.width / 2;
const getRight = (glyph: Glyph) => glyph.x + glyph.width / 2;
const getMean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
export const getMedian = (values: number[]) => [...values].sort((left, right) => left - right)[values.length >> 1] ?? 0;
const getLength = (chain: Glyph[]) => Math.max(...chain.map(getRight)) - Math.min(...chain.map(getLeft));
const getRelativeLength = (chain: Glyph[]) => getLength(chain) / getMedian(chain.map(({ height }) => height));

function isNearby(previous: Glyph, glyph: Glyph): boolean {
  const maxDistance = 4 * Math.max(previous.height, glyph.height);
  return getLeft(glyph) - getRight(previous) < maxDistance && Math.abs(glyph.y - previous.y) < maxDistance;
}

/** Returns how far `glyph` is from continuing `chain`, or Infinity if it cannot. */
function getLinkCost(chain: Glyph[], glyph: Glyph, slope: number): number {
  const tail = chain.slice(-TAIL_LENGTH);
  const tailHeight = Math.max(...tail.map(({ height }) => height));
  const height = Math.max(tailHeight, glyph.height);
  const gap = (getLeft(glyph) - Math.max(...tail.map(getRight))) / height;
  if (gap > MAX_GAP || tail[0]?.polarity !== glyph.polarity) return Infinity;
  const offset = Math.abs(getMean(tail.map(({ x, y }) => y + slope * (glyph.x - x))) - glyph.y) / height;
  const contrastRatio = glyph.peakContrast / getMean(tail.map(({ peakContrast }) => peakContrast));
  const isSimilar = glyph.height < 2.8 * tailHeight && contrastRatio > 0.35 && contrastRatio < 3;
  // Longer chains win, so that an accent or a comma does not take the rest of its line.
  return isSimilar && offset < 0.55 ? offset + 1 / tail.length : Infinity;
}

function chainGlyphs(glyphs: Glyph[], slope: number): Glyph[][] {
  const chains: Glyph[][] = [];
  for (const glyph of glyphs) {
    const nearbyChains = chains.filter((chain) => isNearby(chain[chain.length - 1] ?? glyph, glyph));
    const costs = nearbyChains.map((chain) => getLinkCost(chain, glyph, slope));
    const minCost = Math.min(...costs);
    if (minCost === Infinity) chains.push([glyph]);
    else nearbyChains[costs.indexOf(minCost)]?.push(glyph);
  }
  return chains.filter((chain) => chain.length > 1 && getRelativeLength(chain) > 1.8);
}

/** The Theil-Sen slope of the baseline, which descenders do not disturb. */
function fitSlope(chain: Glyph[]): number {
  const minDistance = getLength(chain) / 4;
  const getBottom = (glyph: Glyph) => glyph.y + glyph.height / 2;
  return getMedian(
    chain.flatMap((start) =>
      chain
        .filter((end) => end.x - start.x > minDistance)
        .map((end) => (getBottom(end) - getBottom(start)) / (end.x - start.x)),
    ),
  );
}

const hasReliableSlope = (chain: Glyph[]) => chain.length >= 8 && getRelativeLength(chain) >= MIN_LENGTH_FOR_SLOPE;

function encloseChain(chain: Glyph[], slope: number): LineRegion {
  const width = getLength(chain);
  const x = Math.min(...chain.map(getLeft)) + width / 2;
  const edges = chain.flatMap((glyph) => {
    const centerY = glyph.y - slope * (glyph.x - x);
    const halfHeight = Math.max(glyph.height / 2, glyph.height - (Math.abs(slope) * glyph.width) / 2) / 2;
    return [centerY - halfHeight, centerY + halfHeight];
  });
  const [top, bottom] = [Math.min(...edges), Math.max(...edges)];
  return {
    x,
    y: (top + bottom) / 2,
    width,
    height: bottom - top,
    slope,
    polarity: chain[0]?.polarity ?? 0,
    glyphCount: chain.length,
  };
}

/** Perspective gives each line its own slope. It is used if it encloses the line more tightly than the card's. */
function buildRegion(chain: Glyph[], cardSlope: number): LineRegion {
  const [ownRegion, cardRegion] = [encloseChain(chain, fitSlope(chain)), encloseChain(chain, cardSlope)];
  return hasReliableSlope(chain) || ownRegion.height < cardRegion.height ? ownRegion : cardRegion;
}

const getCenterY = (region: LineRegion, x: number) => region.y + region.slope * (x - region.x);

/** Accents and the counters of bold letters form chains of their own inside a line. */
function isInside(inner: LineRegion, outer: LineRegion): boolean {
  const offsetY = inner.y - getCenterY(outer, inner.x);
  return (
    inner.width < outer.width && Math.abs(inner.x - outer.x) < outer.width / 2 && Math.abs(offsetY) < outer.height / 2
  );
}

/** Text forms the longest chains along its own direction. */
function estimateCardSlope(glyphs: Glyph[]): number {
  const trials = TRIAL_SLOPES.map((slope) => chainGlyphs(glyphs, slope).filter(hasReliableSlope));
  const bestChains = findBest(trials, (chains) => Math.hypot(...chains.map((chain) => chain.length))) ?? [];
  return getMedian(bestChains.map(fitSlope));
}

function continuesRegion(next: LineRegion, previous: LineRegion): boolean {
  const height = Math.max(previous.height, next.height);
  const startX = next.x - next.width / 2;
  const gap = startX - previous.x - previous.width / 2;
  const isSimilar = next.polarity === previous.polarity && Math.min(previous.height, next.height) > 0.6 * height;
  return isSimilar && gap < height && Math.abs(getCenterY(next, startX) - getCenterY(previous, startX)) < 0.4 * height;
}

/** Joins the chains of a line that broke at small or low glyphs. `chains` are ordered by their left edge. */
function mergeChains(chains: Glyph[][], cardSlope: number): LineRegion[] {
  const lines: { chain: Glyph[]; region: LineRegion }[] = [];
  for (const chain of chains) {
    const region = buildRegion(chain, cardSlope);
    const line = lines.find((previous) => continuesRegion(region, previous.region));
    if (line) {
      line.chain.push(...chain);
      line.region = buildRegion(line.chain, cardSlope);
    } else lines.push({ chain, region });
  }
  return lines.map(({ region }) => region);
}

/** Returns the roughly horizontal lines of text, those with the most glyphs first. */
export function findLineRegions(map: ContrastMap): LineRegion[] {
  const glyphs = findGlyphs(map)
    .sort((left, right) => right.peakContrast - left.peakContrast)
    .slice(0, MAX_GLYPH_COUNT)
    .sort((left, right) => getLeft(left) - getLeft(right));
  const cardSlope = estimateCardSlope(glyphs);
  const regions = mergeChains(chainGlyphs(glyphs, cardSlope), cardSlope);
  return regions
    .filter((region) => !regions.some((other) => isInside(region, other)))
    .sort((left, right) => right.glyphCount - left.glyphCount)
    .slice(0, MAX_LINE_COUNT);
}
