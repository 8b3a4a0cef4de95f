import { findBest, sumWeights } from '@/domain/contacts/contact';
import { readCard, type RecognizedLine } from '@/domain/contacts/readCard';
import { buildContrastMap, rotateClockwise, type ContrastMap, type RgbaImage } from './contrastMap';
import { CORE_LANGUAGES, findCountryLanguage } from './languages';
import { estimateSlant, renderLineImage } from './lineImage';
import { findLineRegions, type LineRegion } from './lineRegions';
import { repairText } from './repairText';
import type { LineReading, WorkerPool } from './workerPool';

interface Line extends RecognizedLine, LineReading {
  imageUri: string;
  language: string;
}

/** Its model is the best at digits and email addresses. */
const FIRST_LANGUAGE = 'eng';
/** Lines below this are logos, ornaments and background. */
const MIN_LINE_CONFIDENCE = 30;
/** An orientation is right if one of its longest lines reaches this. */
const MIN_UPRIGHT_CONFIDENCE = 75;
const PROBE_LINE_COUNT = 4;
const MIN_PROBE_CHARACTER_COUNT = 8;

const countCharacters = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, '').length;
const hasEmailOrNumber = (text: string) => /\w@\w|(\d\W*){5}/.test(text);

async function readLines(
  pool: WorkerPool,
  language: string,
  lines: Pick<Line, 'imageUri' | 'frame'>[],
): Promise<Line[]> {
  if (lines.length === 0) return [];
  const readings = await pool.readLines(
    language,
    lines.map(({ imageUri }) => imageUri),
  );
  return lines.map((line, index) => {
    const { text = '', confidence = 0 } = readings[index] ?? {};
    return { ...line, language, text: repairText(text), confidence };
  });
}

function readRegions(pool: WorkerPool, map: ContrastMap, regions: LineRegion[], slant: number): Promise<Line[]> {
  const getFrame = ({ x, y, width, height }: LineRegion) => ({
    left: x - width / 2,
    top: y - height / 2,
    width,
    height,
  });
  const lines = regions.map((region) => ({ imageUri: renderLineImage(map, region, slant), frame: getFrame(region) }));
  return readLines(pool, FIRST_LANGUAGE, lines);
}

/** Reads the longest lines of `map` to measure whether its text is upright. */
async function probeOrientation(pool: WorkerPool, map: ContrastMap) {
  const regions = findLineRegions(map);
  const slant = estimateSlant(map, regions);
  const lines = await readRegions(pool, map, regions.slice(0, PROBE_LINE_COUNT), slant);
  const confidences = lines
    .filter(({ text }) => countCharacters(text) >= MIN_PROBE_CHARACTER_COUNT)
    .map((line) => line.confidence);
  return {
    map,
    slant,
    lines,
    remainingRegions: regions.slice(PROBE_LINE_COUNT),
    confidence: Math.max(0, ...confidences),
  };
}

async function readUprightLines(pool: WorkerPool, image: RgbaImage): Promise<Line[]> {
  let map = buildContrastMap(image);
  let best = await probeOrientation(pool, map);
  for (let turnCount = 1; turnCount < 4 && best.confidence < MIN_UPRIGHT_CONFIDENCE; turnCount++) {
    map = rotateClockwise(map);
    const probe = await probeOrientation(pool, map);
    if (probe.confidence > best.confidence) best = probe;
  }
  return [...best.lines, ...(await readRegions(pool, best.map, best.remainingRegions, best.slant))];
}

/** Reads the lines that may hold names in further languages, and keeps the most plausible reading of each. */
async function restoreAccents(pool: WorkerPool, lines: Line[]): Promise<Line[]> {
  const cardLanguage = findCountryLanguage(readCard(lines).contact.country);
  const languages = [...new Set([...CORE_LANGUAGES, cardLanguage ?? FIRST_LANGUAGE])].filter(
    (language) => language !== FIRST_LANGUAGE,
  );
  const wordLines = lines.filter(
    ({ text }) => countCharacters(text) >= 3 && !hasEmailOrNumber(text) && !text.includes('www'),
  );
  // A language that cannot be downloaded just now only costs its accents.
  const results = await Promise.allSettled(languages.map((language) => readLines(pool, language, wordLines)));
  const readings = [...lines, ...results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []))];
  const getScore = ({ text, confidence, language }: Line) =>
    confidence + sumWeights([8, language === cardLanguage], [3, /[À-ž]/.test(text)]);
  return lines.map(
    (line) =>
      findBest(
        readings.filter(({ frame }) => frame === line.frame),
        getScore,
      ) ?? line,
  );
}

/**
 * Tesseract's own layout analysis expects a scanned page. A photographed card is tilted, shaded and often light on
 * dark, so its lines are located here and recognized one by one. Frames refer to the upright picture.
 */
export async function recognizeImage(pool: WorkerPool, image: RgbaImage): Promise<RecognizedLine[]> {
  const lines = await restoreAccents(pool, await readUprightLines(pool, image));
  return lines
    .filter(
      ({ text, confidence }) =>
        hasEmailOrNumber(text) || (confidence >= MIN_LINE_CONFIDENCE && countCharacters(text) >= 3),
    )
    .map(({ text, frame }) => ({ text, frame }));
}
