import { pickCountedQuotations } from '@/domain/overview/activity';
import { getFullName } from '@/domain/people/schema';
import { computeLineTotal } from '@/domain/quotations/arithmetic';
import { getRevisionLabel, type Line, type Quotation, type Section } from '@/domain/quotations/schema';
import type { ExportSource } from '../exportSource';
import { createColumn, createTable, type Column, type Table } from '../table';
import { formatAnswer } from './cells';

interface QuotationLine {
  quotation: Quotation;
  section: Section;
  line: Line;
}

function buildLineTable({ getLabel, quotations }: ExportSource, sharedColumns: Column<Quotation>[]): Table {
  const lines = quotations.flatMap((quotation) =>
    quotation.sections.flatMap((section) => section.lines.map((line) => ({ quotation, section, line }))),
  );
  return createTable<QuotationLine>(getLabel('exports.lineSheetName'), lines, [
    ...sharedColumns.map(({ heading, type, getValue }) =>
      createColumn<QuotationLine>(heading, type, ({ quotation }) => getValue(quotation)),
    ),
    createColumn(getLabel('imports.fields.product'), 'text', ({ section }) => section.productName),
    createColumn(getLabel('imports.fields.brand'), 'text', ({ section }) => section.brandName),
    createColumn(getLabel('quotations.item'), 'text', ({ line }) => line.componentName),
    createColumn(getLabel('quotations.quantity'), 'number', ({ line }) => line.qty),
    createColumn(getLabel('exports.columns.pricing'), 'text', ({ line }) =>
      getLabel(line.priced ? 'quotations.priced' : 'quotations.included'),
    ),
    createColumn(getLabel('quotations.unitPrice'), 'money', ({ line }) => (line.priced ? line.unitPrice : 0)),
    createColumn(getLabel('quotations.beforeDiscount'), 'money', ({ line }) => computeLineTotal(line)),
    createColumn(getLabel('quotations.discountPercent'), 'number', ({ section }) => section.discountPct),
  ]);
}

/** Returns a table of all revisions and a table of their lines. Both mark the revisions that the overview counts. */
export function buildQuotationTables(source: ExportSource): Table[] {
  const { getLabel, userNames } = source;
  const counted = pickCountedQuotations(source);
  const quoted = new Set(counted.quoted);
  const won = new Set(counted.won);
  const sharedColumns: Column<Quotation>[] = [
    createColumn(getLabel('quotations.number'), 'text', ({ number }) => number),
    createColumn<Quotation>(getLabel('quotations.revision'), 'text', getRevisionLabel),
    createColumn(getLabel('person.fields.company'), 'text', ({ buyer }) => buyer.company),
    createColumn(getLabel('exports.columns.isQuoted'), 'text', (quotation) =>
      formatAnswer(source, quoted.has(quotation)),
    ),
    createColumn(getLabel('exports.columns.isWon'), 'text', (quotation) => formatAnswer(source, won.has(quotation))),
    createColumn(getLabel('quotations.currency'), 'text', ({ currency }) => currency),
  ];
  const quotationTable = createTable<Quotation>(getLabel('tabs.quotes'), source.quotations, [
    ...sharedColumns,
    createColumn(getLabel('quotations.total'), 'money', ({ total }) => total),
    createColumn(getLabel('followUps.status'), 'text', ({ status }) => getLabel(`quotationStatuses.${status}`)),
    createColumn(getLabel('person.title'), 'text', ({ buyer }) => getFullName(buyer)),
    createColumn(getLabel('quotations.issuedOn'), 'date', ({ issuedOn }) => issuedOn),
    createColumn(getLabel('quotations.validUntil'), 'date', ({ validUntil }) => validUntil),
    createColumn(getLabel('followUps.author'), 'text', ({ createdBy }) => userNames.get(createdBy)),
    createColumn(getLabel('quotations.generalNote'), 'note', ({ generalNote }) => generalNote),
    createColumn(getLabel('exports.columns.personId'), 'text', ({ personId }) => personId),
  ]);
  return [quotationTable, buildLineTable(source, sharedColumns)];
}
