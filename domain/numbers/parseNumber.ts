export type DecimalSeparator = '.' | ',';

interface ParsedNumber {
  value: number;
  /** The text has a second reading, as in "1.250", and `decimalSeparator` decided. */
  isAmbiguous: boolean;
}

export function getDecimalSeparator(language: string): DecimalSeparator {
  return language === 'en' ? '.' : ',';
}

/** Groups of three may be separated by the other separator, a space or an apostrophe. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(-?(?:\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+))(?:\.(\d*))?$/,
  ',': /^(-?(?:\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+))(?:,(\d*))?$/,
};

function readNumber(text: string, decimalSeparator: DecimalSeparator): number | undefined {
  const [, integerPart, fractionPart = ''] = NUMBER_PATTERNS[decimalSeparator].exec(text) ?? [];
  if (integerPart === undefined || !/\d/.test(text)) return undefined;
  return Number(`${integerPart.replace(/[^\d-]/g, '')}.${fractionPart}`);
}

/** Reads "89,90", "89.90", "1.250,50" and "1,250.50" alike. Returns undefined for text that is not a number. */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator): ParsedNumber | undefined {
  const preferredValue = readNumber(text.trim(), decimalSeparator);
  const otherValue = readNumber(text.trim(), decimalSeparator === '.' ? ',' : '.');
  const value = preferredValue ?? otherValue;
  if (value === undefined || !Number.isFinite(value)) return undefined;
  return { value, isAmbiguous: otherValue !== undefined && otherValue !== value };
}
