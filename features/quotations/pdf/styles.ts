import { PAGE_MARGINS } from '@/services/printing/page';
import { lightColors as colors } from '@/theme/colors';
import type { Markup } from './markup';

export const FONT_FAMILY = 'Inlined Noto Sans';
export const ARABIC_FONT_FAMILY = 'Inlined Noto Sans Arabic';

export interface InlinedFont {
  family: string;
  weight: number;
  dataUri: string;
}

const FONT_STACK = `'${FONT_FAMILY}', '${ARABIC_FONT_FAMILY}', sans-serif`;

const RULES = `
  @page {
    size: A4;
    margin: ${PAGE_MARGINS.top}pt ${PAGE_MARGINS.right}pt ${PAGE_MARGINS.bottom}pt ${PAGE_MARGINS.left}pt;
    font: 7.5pt ${FONT_STACK};
    color: ${colors.caption};
    @top-left { content: ''; }
    @bottom-right { content: counter(page) ' / ' counter(pages); }
  }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 9.5pt/1.45 ${FONT_STACK}; color: ${colors.text}; overflow-wrap: anywhere; }
  h1 { font-size: 21pt; line-height: 1.2; color: ${colors.primary}; }
  h2 { margin-bottom: 2pt; font-size: 8.5pt; color: ${colors.primary}; break-after: avoid; }
  table { border-collapse: collapse; }
  th, td { padding: 0; text-align: left; vertical-align: top; }
  tr { break-inside: avoid; }
  .muted { font-weight: 400; color: ${colors.caption}; }
  .number { text-align: right; white-space: nowrap; }
  .columns { display: flex; justify-content: space-between; gap: 24pt; }

  header { align-items: center; padding-bottom: 12pt; margin-bottom: 20pt; border-bottom: 1.5pt solid ${colors.primary}; }
  header img { display: block; max-width: 180pt; max-height: 56pt; }
  .wordmark { font-size: 15pt; line-height: 1.25; font-weight: 700; }
  .sender { flex: none; max-width: 50%; font-size: 8.5pt; text-align: right; }
  .parties { align-items: flex-start; margin: 12pt 0 18pt; }
  .facts { flex: none; max-width: 50%; }
  .facts th { padding-right: 14pt; white-space: nowrap; }

  .section { width: 100%; margin-bottom: 12pt; break-inside: avoid; }
  .section.long { break-inside: auto; }
  .section th, .section td { padding: 3pt 6pt; }
  .section .product th { padding: 5pt 6pt; font-size: 10.5pt; background: ${colors.tint}; }
  .section .headings th { font-size: 8pt; border-bottom: 0.75pt solid ${colors.fieldBorder}; }
  .section .headings .number { width: 16%; }
  .section .line td { border-bottom: 0.5pt solid ${colors.divider}; }
  .section .sum { break-before: avoid; }
  .section .sum:last-child { font-weight: 700; }

  .totals { break-inside: avoid; break-before: avoid; text-align: right; }
  .totals table { min-width: 48%; margin: 0 0 4pt auto; }
  .totals td { padding: 3pt 6pt; }
  .totals .total td { padding: 6pt; font-size: 13pt; font-weight: 700; border-top: 1.5pt solid ${colors.primary}; }
  .totals p { padding: 0 6pt; font-size: 8.5pt; white-space: pre-wrap; }
  .paragraph { margin-top: 14pt; }
  .paragraph p { white-space: pre-wrap; unicode-bidi: plaintext; }
  footer { margin-top: 22pt; padding-top: 8pt; border-top: 0.5pt solid ${colors.fieldBorder}; font-size: 7.5pt; break-inside: avoid; break-before: avoid; }
`;

/** Escapes every character that could end a CSS string or the style element. */
function escapeCssString(text: string): string {
  return text.replace(/['\\<\n]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `);
}

/** `pageLabel` is repeated at the bottom of each page. */
export function renderStyles(fonts: InlinedFont[], pageLabel: string): Markup {
  const fontFaces = fonts.map(
    ({ family, weight, dataUri }) =>
      `@font-face { font-family: '${family}'; font-weight: ${weight}; src: url('${dataUri}'); }`,
  );
  const pageLabelRule = `@page { @bottom-left { content: '${escapeCssString(pageLabel)}'; } }`;
  return { source: `<style>${[...fontFaces, RULES, pageLabelRule].join('\n')}</style>` };
}
