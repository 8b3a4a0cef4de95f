import { z } from 'zod';
import { isSingleItem, listRuleQuantities, type PricedLine, type PricedSection } from '@/domain/quotations/arithmetic';
import { discountField, mainQuantityField, sectionsField } from '@/domain/quotations/fields';
import type { Line, Section } from '@/domain/quotations/schema';
import { LANGUAGES } from '@/domain/users/schema';
import { currencyField, noteField } from '@/domain/validation/fields';
import type { NumberInput } from '@/features/shell';
import type { SchemaForm } from '@/hooks';

type WithNumberInputs<Item, Field extends keyof Item> = Omit<Item, Field> & Record<Field, NumberInput>;

export type LineValues = WithNumberInputs<Line, 'qty' | 'unitPrice'>;
export type SectionValues = WithNumberInputs<Omit<Section, 'lines'>, 'mainQty' | 'discountPct'> & {
  lines: LineValues[];
};

const fieldsSchema = z.object({
  personId: z.string(),
  /** Null until the first save. */
  number: z.string().nullable(),
  baseEditIds: z.array(z.string()),
  /** Replaces the stored buyer, letterhead and terms with the current ones. */
  shouldRefreshSnapshot: z.boolean(),
  language: z.enum(LANGUAGES),
  currency: currencyField,
  generalNote: noteField,
  sections: sectionsField.min(1, 'product_required'),
});

export type QuotationFields = z.output<typeof fieldsSchema>;
export type QuotationValues = Omit<QuotationFields, 'sections'> & { sections: SectionValues[] };
export type QuotationForm = SchemaForm<QuotationValues, QuotationFields>;

/** The preprocessor only widens the input type, because a number field holds text until that is a number. */
export const quotationFormSchema = z.preprocess((values: QuotationValues) => values, fieldsSchema);

export type SectionPath = `sections.${number}`;
export type LinePath = `${SectionPath}.lines.${number}`;
export type NumberPath = `${SectionPath}.${'mainQty' | 'discountPct'}` | `${LinePath}.${'qty' | 'unitPrice'}`;

/** A single item has one quantity field. That is the line's only if it was stored with a manual quantity. */
export function getVisibleQuantities(lines: LineValues[], isFirstLineManual: boolean | undefined) {
  if (!isSingleItem(lines)) return { hasMainQuantity: true, hasLineQuantities: true };
  return { hasMainQuantity: !isFirstLineManual, hasLineQuantities: Boolean(isFirstLineManual) };
}

/** Returns the visible number fields from top to bottom. */
export function listNumberPaths(sections: SectionValues[]): NumberPath[] {
  return sections.flatMap(({ lines }, sectionIndex): NumberPath[] => {
    const { hasMainQuantity, hasLineQuantities } = getVisibleQuantities(lines, lines[0]?.qtyManual);
    const paths: NumberPath[] = hasMainQuantity ? [`sections.${sectionIndex}.mainQty`] : [];
    for (const [lineIndex, line] of lines.entries()) {
      const path: LinePath = `sections.${sectionIndex}.lines.${lineIndex}`;
      if (hasLineQuantities) paths.push(`${path}.qty`);
      if (line.priced) paths.push(`${path}.unitPrice`);
    }
    return [...paths, `sections.${sectionIndex}.discountPct`];
  });
}

/**
 * Rule quantities are derived while rendering and stored only on save, so that a keystroke in the main quantity is one
 * change of the form instead of one per line. The list is empty while `mainQuantity` is invalid.
 */
export function deriveQuantities(lines: LineValues[], mainQuantity: NumberInput): (number | undefined)[] {
  const { success, data } = mainQuantityField.safeParse(mainQuantity);
  return success ? listRuleQuantities(lines, data) : [];
}

function isComputable(line: Pick<LineValues, keyof PricedLine>): line is PricedLine {
  return [line.qty, line.unitPrice].every((value) => typeof value === 'number' && value >= 0);
}

/** Returns undefined while a number is invalid, so that no amount is computed as if it were 0. */
export function toPricedLine(line: Pick<LineValues, keyof PricedLine>): PricedLine | undefined {
  return isComputable(line) ? line : undefined;
}

export function toPricedSection({ mainQty, discountPct, lines }: SectionValues): PricedSection | undefined {
  const discount = discountField.safeParse(discountPct);
  if (!discount.success || !mainQuantityField.safeParse(mainQty).success) return undefined;
  const quantities = deriveQuantities(lines, mainQty);
  const pricedLines = lines.map(({ qty, qtyManual, priced, unitPrice }, index) => ({
    qty: qtyManual ? qty : (quantities[index] ?? qty),
    priced,
    unitPrice,
  }));
  return pricedLines.every(isComputable) ? { discountPct: discount.data, lines: pricedLines } : undefined;
}
