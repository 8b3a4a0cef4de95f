import { z } from 'zod';
import { createDecimalField, MAX_QUANTITY, priceField, quantityField } from '../numbers/decimals';
import { doSharesAddUp, RULE_TYPES } from '../products/quantityRules';
import { factorField, MAX_COMPONENT_COUNT, PRODUCT_GROUPS } from '../products/schema';
import { LANGUAGES } from '../users/schema';
import { installationCodeField } from '../users/signIn';
import { currencyField, idField, lineField, noteField, requiredLineField } from '../validation/fields';
import { applyQuantityRules, computeLineTotal, hasRule } from './arithmetic';
import { QUOTATION_STATUSES, snapshotSchema, type Section } from './schema';

export const MAX_EDIT_HISTORY_LENGTH = 200;
const MAX_SECTION_COUNT = 100;
const MAX_REVISION = 100_000;
/** Keeps every amount exact to the cent as a JSON number. */
const MAX_AMOUNT = 1_000_000_000_000;

export const mainQuantityField = createDecimalField(MAX_QUANTITY, 0);
export const discountField = createDecimalField(100, 2);

const lineFieldsSchema = z.object({
  componentName: requiredLineField,
  qty: quantityField.describe('Recomputed when the line has a rule and qtyManual is false.'),
  qtyManual: z.boolean().default(false),
  priced: z.boolean().default(false),
  unitPrice: priceField.default(0),
  ruleType: z.enum(RULE_TYPES).nullable().default(null),
  factor: factorField.nullable().default(null),
});

/** Skips a check across fields while one of those fields has an error of its own. */
const hasNoIssues = ({ issues }: z.core.ParsePayload) => issues.length === 0;

function areQuantitiesInRange(section: Section): boolean {
  return applyQuantityRules(section).lines.every((line) => line.qty <= MAX_QUANTITY);
}

function areAmountsInRange(sections: Section[]): boolean {
  const lines = sections.flatMap((section) => applyQuantityRules(section).lines);
  return lines.reduce((sum, line) => sum + computeLineTotal(line), 0) <= MAX_AMOUNT;
}

const sectionFieldsSchema = z
  .object({
    productName: requiredLineField,
    brandName: lineField.default(''),
    group: z.enum(PRODUCT_GROUPS).nullable().default(null),
    templateId: lineField.nullable().default(null),
    mainQty: mainQuantityField,
    discountPct: discountField.default(0),
    lines: z
      .array(lineFieldsSchema)
      .max(MAX_COMPONENT_COUNT)
      .refine((lines) => doSharesAddUp(lines.filter(hasRule)), 'shares_must_add_up'),
  })
  .refine(areQuantitiesInRange, { path: ['mainQty'], error: 'rule_quantity_too_large', when: hasNoIssues });

export const sectionsField = z
  .array(sectionFieldsSchema)
  .max(MAX_SECTION_COUNT)
  .refine(areAmountsInRange, { error: 'amount_too_large', when: hasNoIssues });

export const quotationInputSchema = snapshotSchema.partial().extend({
  clientRequestId: idField,
  eventId: idField,
  personId: idField.describe('With editId, an edit or a revision keeps the person of its quotation.'),
  buyer: snapshotSchema.shape.buyer.optional().describe('The buyer as printed. Ignored without editId.'),
  number: lineField.nullish().catch(null).describe('Final at the first save. The server issues a missing one.'),
  revision: createDecimalField(MAX_REVISION, 0).optional(),
  parentId: idField.nullish().describe('Makes a new record a revision of this quotation.'),
  installationCode: installationCodeField.nullish(),
  status: z.enum(QUOTATION_STATUSES).default('saved'),
  language: z.enum(LANGUAGES).optional(),
  currency: currencyField,
  generalNote: noteField.default(''),
  sections: sectionsField,
  editId: idField.optional().describe('Identifies this save. With it, a concurrent edit survives as its own record.'),
  baseEditIds: z
    .array(idField)
    .max(MAX_EDIT_HISTORY_LENGTH)
    .default([])
    .describe('The editIds of the state that this save is based on.'),
  parentEditId: idField.optional().describe('The last of the editIds of the parent when it was copied.'),
});

export type QuotationInput = z.output<typeof quotationInputSchema>;
