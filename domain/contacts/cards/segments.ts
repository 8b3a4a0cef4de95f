import { hasIndustryTerm, hasLegalForm, hasOrganizationTerm } from '../vocabulary/companies';
import { hasDepartmentTerm, hasRoleTerm } from '../vocabulary/jobTitles';
import { hasStreetTerm, POSTAL_CODE_PATTERNS } from '../vocabulary/places';
import { findWebsite } from './internetAddresses';

/** An axis-aligned bounding box in image pixels. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface RecognizedLine {
  text: string;
  frame: Frame;
}

/** A line, or a part of one, that holds a single piece of information. */
export interface Segment extends RecognizedLine {
  /** Only `words` can be a name, a job title or a company. */
  kind: 'words' | 'address' | 'channel';
  fontSize: number;
}

/** The ratio of a line's height to the width of an average character. */
const CHARACTER_ASPECT_RATIO = 2.2;

/** The frame of a tilted line is taller than its text, so the character width limits the estimate. */
function estimateFontSize({ text, frame }: RecognizedLine): number {
  return Math.max(1, Math.min(frame.height, (CHARACTER_ASPECT_RATIO * frame.width) / text.length));
}

function classifyText(text: string): Segment['kind'] {
  if (text.includes('@') || findWebsite(text)) return 'channel';
  const digitCount = text.replace(/\D/g, '').length;
  if (digitCount === 0 || (digitCount < 5 && hasLegalForm(text))) return 'words';
  if (digitCount >= 7 && !/\p{L}{3}.*\s\p{L}{3}/u.test(text)) return 'channel';
  const hasPostalCode = digitCount >= 4 || Object.values(POSTAL_CODE_PATTERNS).some((pattern) => pattern.test(text));
  const hasHouseNumber = /^\d+,? | \d+ ?[a-z]?$/.test(text) && !hasOrganizationTerm(text) && !hasIndustryTerm(text);
  return hasPostalCode || hasHouseNumber || hasStreetTerm(text) ? 'address' : 'words';
}

/** Separates a job title from a name before it or a company after it, but keeps "Director, Sales" whole. */
function splitAtJobTitle(text: string): string[] {
  const [, before = '', after = ''] = /^(.+?)(?:, | [-–—/] | at | bei )(.+)$/.exec(text) ?? [];
  const precedesCompany =
    hasRoleTerm(before) && !hasRoleTerm(after) && (hasLegalForm(after) || hasOrganizationTerm(after));
  const followsName = before.includes(' ') && !hasRoleTerm(before) && !hasDepartmentTerm(before) && hasRoleTerm(after);
  return precedesCompany || followsName ? [before, after] : [text];
}

/** Returns the parts of a line between its separators, without bullets and logo marks. */
function splitLine(text: string): string[] {
  return text
    .split(/[|·•●▪◆]/)
    .flatMap(splitAtJobTitle)
    .map((part) => part.replace(/^[^\p{L}\p{N}+(@]+|[^\p{L}\p{N}.)»!+&]+$/gu, ''))
    .filter((part) => part.length > 1);
}

export function buildSegments(lines: RecognizedLine[]): Segment[] {
  return lines.flatMap((line) => {
    const characterWidth = line.frame.width / line.text.length;
    return splitLine(line.text).map((text) => ({
      text,
      kind: classifyText(text),
      fontSize: estimateFontSize(line),
      frame: {
        ...line.frame,
        left: line.frame.left + characterWidth * line.text.indexOf(text),
        width: characterWidth * text.length,
      },
    }));
  });
}

export const getCenterY = ({ frame }: RecognizedLine) => frame.top + frame.height / 2;

/** Whether `lower` is the next line in the column of `upper`. */
export function isDirectlyBelow(lower: Segment, upper: Segment): boolean {
  const distance = (getCenterY(lower) - getCenterY(upper)) / (lower.fontSize + upper.fontSize);
  const overlapsHorizontally =
    lower.frame.left < upper.frame.left + upper.frame.width && upper.frame.left < lower.frame.left + lower.frame.width;
  return overlapsHorizontally && distance > 0.2 && distance < 1.3;
}

/** Whether `lower` could be the rest of a text that wraps after `upper`. */
export function isContinuation(lower: Segment, upper: Segment): boolean {
  const sizeRatio = lower.fontSize / upper.fontSize;
  return isDirectlyBelow(lower, upper) && sizeRatio > 0.7 && sizeRatio < 1.4;
}

export function joinTexts(segments: Segment[]): string {
  return segments.map(({ text }) => text).join(' ');
}

/** Returns the font size of `segment` as a fraction of the largest among `segments`. */
export function getRelativeSize(segment: Segment, segments: Segment[]): number {
  return segment.fontSize / Math.max(...segments.map(({ fontSize }) => fontSize));
}
