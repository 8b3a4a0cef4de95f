import { z } from 'zod';
import { companyFieldsSchema, letterheadSchema } from '../company/schema';
import { RULE_TYPES } from '../products/quantityRules';
import { PRODUCT_GROUPS } from '../products/schema';
import { syncedRecordSchema } from '../records/syncedRecord';
import { LANGUAGES } from '../users/schema';
import { dateField, emailField, lineField } from '../validation/fields';

export const QUOTATION_STATUSES = ['draft', 'saved', 'sent'] as const;

const lineSchema = z.object({
  componentName: z.string(),
  qty: z.number(),
  qtyManual: z.boolean(),
  priced: z.boolean(),
  unitPrice: z.number(),
  ruleType: z.enum(RULE_TYPES).nullable(),
  factor: z.number().nullable(),
});

const sectionSchema = z.object({
  productName: z.string(),
  brandName: z.string(),
  group: z.enum(PRODUCT_GROUPS).nullable(),
  templateId: z.string().nullable(),
  mainQty: z.number(),
  discountPct: z.number(),
  lines: z.array(lineSchema),
});

/** What a quotation copies from other records, so that later changes to those never alter it. */
export const snapshotSchema = z.object({
  buyer: z.object({
    firstName: lineField,
    lastName: lineField,
    company: lineField,
    jobTitle: lineField.nullable(),
    email: emailField.nullable(),
    phone: lineField.nullable(),
    country: lineField.nullable(),
  }),
  seller: letterheadSchema.extend({ contactName: lineField, contactEmail: emailField }),
  terms: companyFieldsSchema.shape.terms,
  vatStatement: companyFieldsSchema.shape.vatStatement,
  issuedOn: dateField,
  validUntil: dateField,
});

/** Everything that the buyer reads, apart from the number and revision. */
export const documentSchema = snapshotSchema.extend({
  language: z.enum(LANGUAGES),
  currency: z.string(),
  generalNote: z.string(),
  sections: z.array(sectionSchema),
});

export const quotationSchema = syncedRecordSchema.extend({
  clientRequestId: z.string(),
  eventId: z.string(),
  personId: z.string(),
  leadId: z.string().nullable(),
  number: z.string(),
  serverCounter: z.number().describe('The counter in a number that the server issued; otherwise 0.'),
  revision: z.number(),
  parentId: z.string().nullable(),
  installationCode: z
    .string()
    .nullable()
    .describe(
      'The installation on which the document was last changed, or a spare code that keeps its revision label unique.',
    ),
  status: z.enum(QUOTATION_STATUSES),
  ...documentSchema.shape,
  total: z.number(),
  editIds: z.array(z.string()).describe('The saves that led to this state, oldest first.'),
  searchText: z.string(),
  createdBy: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Line = z.infer<typeof lineSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type QuotationDocument = z.infer<typeof documentSchema>;
export type Quotation = z.infer<typeof quotationSchema>;
export type QuotationStatus = Quotation['status'];

/** The revision as it is shown on screen and on paper: "2", or "2-K7M4" from another installation than the number's. */
export function getRevisionLabel({
  number,
  revision,
  installationCode,
}: Pick<Quotation, 'number' | 'revision' | 'installationCode'>): string {
  const isForeign = installationCode !== null && !number.includes(`-${installationCode}-`);
  return isForeign ? `${revision}-${installationCode}` : String(revision);
}
