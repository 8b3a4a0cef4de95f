import { decodeBase64, decodeQuotedPrintable } from './encodings';

export interface VCardProperty {
  name: string;
  /** The upper-cased parameters, followed by the label of the property's group. */
  parameters: string;
  /** Decoded, with its backslash escapes still in place. */
  value: string;
}

const PROPERTY_PATTERN = /^(?:([\w-]+)\.)?([\w-]+) ?(;(?:"[^"]*"|[^:"])*)?:(.*)$/s;
const KNOWN_PROPERTY_START = /^([\w-]+\.)?(N|FN|ORG|TITLE|ROLE|TEL|EMAIL|ADR|URL|NOTE|END)[;:]/i;
const QUOTED_PRINTABLE_HEADER = /^[^:]*QUOTED-PRINTABLE/i;
const LINE_END = /\r{0,2}\n|[\r\u0085\u2028\u2029]/;
/** A spreadsheet formula writes the whole card on one line, with these characters in place of line ends. */
const ESCAPED_LINE_END = /(?:\\r)?\\n/;

/** A card from an indented template has the same margin on every line after BEGIN, which is not folding. */
function removeMargin(lines: string[]): string[] {
  const [margin = ''] = /^\s*/.exec(lines.find((line) => line.trim() !== '') ?? '') ?? [];
  return lines.map((line) => (line.startsWith(margin) ? line.slice(margin.length) : line));
}

function unfoldLines(lines: string[]): string[] {
  const unfoldedLines: string[] = [];
  let current = '';
  for (const line of lines) {
    const hasSoftBreak = QUOTED_PRINTABLE_HEADER.test(current) && current.trimEnd().endsWith('=');
    if (hasSoftBreak) current = current.trimEnd().slice(0, -1);
    if (hasSoftBreak && !KNOWN_PROPERTY_START.test(line)) current += line;
    else if (/^[ \t]/.test(line)) current += line.slice(1);
    else {
      unfoldedLines.push(current);
      current = line;
    }
  }
  return [...unfoldedLines, current];
}

function decodeValue(value: string, parameters: string): string {
  const charset = /CHARSET="?([\w-]+)/.exec(parameters)?.[1] ?? '';
  if (parameters.includes('QUOTED-PRINTABLE')) return decodeQuotedPrintable(value, charset);
  return /ENCODING=B\b|BASE64/.test(parameters) ? decodeBase64(value, charset) : value;
}

function parseLine(line: string) {
  const [, group = '', name = '', rawParameters = '', value = ''] = PROPERTY_PATTERN.exec(line) ?? [];
  const parameters = rawParameters.toUpperCase();
  return { group, name: name.toUpperCase(), parameters, value: decodeValue(value, parameters) };
}

/** Returns the properties of the first card in `vCard`, which must start with its BEGIN line. */
export function parseVCardProperties(vCard: string): VCardProperty[] {
  const lines = vCard.split(LINE_END.test(vCard.trimEnd()) ? LINE_END : ESCAPED_LINE_END).slice(1);
  const allProperties = unfoldLines(removeMargin(lines)).map(parseLine);
  const endIndex = allProperties.findIndex(({ name }) => name === 'END' || name === 'BEGIN');
  const properties = endIndex < 0 ? allProperties : allProperties.slice(0, endIndex);
  const labelsByGroup = new Map(
    properties.filter(({ group, name }) => group && name === 'X-ABLABEL').map(({ group, value }) => [group, value]),
  );
  return properties.map(({ group, name, parameters, value }) => ({
    name,
    parameters: `${parameters};${labelsByGroup.get(group)?.toUpperCase() ?? ''}`,
    value,
  }));
}
