import { computeTotals } from './arithmetic';
import type { Line, QuotationDocument, Section } from './schema';

type ComparedDocument = Pick<QuotationDocument, 'currency' | 'generalNote' | 'sections'>;

export interface ValueDifference {
  kind: 'quantity' | 'unitPrice' | 'discount' | 'total';
  /** The product, followed by the component if the difference is in a line. */
  names: string[];
  /** A unit price is null while the line is included. */
  before: number | null;
  after: number | null;
}

export type Difference = ValueDifference | { kind: 'added' | 'removed' | 'note'; names: string[] };

/** Pairs the items of equal name in order, and reports the others as added or removed. */
function compareLists<Item>(
  beforeItems: Item[],
  afterItems: Item[],
  getNames: (item: Item) => string[],
  compareItems: (before: Item, after: Item) => Difference[],
): Difference[] {
  const unpairedItems = [...beforeItems];
  const differences = afterItems.flatMap((after): Difference[] => {
    const index = unpairedItems.findIndex((item) => getNames(item).join('\n') === getNames(after).join('\n'));
    const [before] = index === -1 ? [] : unpairedItems.splice(index, 1);
    return before ? compareItems(before, after) : [{ kind: 'added', names: getNames(after) }];
  });
  return [...differences, ...unpairedItems.map((item): Difference => ({ kind: 'removed', names: getNames(item) }))];
}

function compareLines(before: Line, after: Line, names: string[]): Difference[] {
  const getPrice = (line: Line) => (line.priced ? line.unitPrice : null);
  const price: Difference = { kind: 'unitPrice', names, before: getPrice(before), after: getPrice(after) };
  // A quantity that only followed the main quantity is not a change of its own.
  const followsRule = after.ruleType !== null && !before.qtyManual && !after.qtyManual;
  return followsRule ? [price] : [{ kind: 'quantity', names, before: before.qty, after: after.qty }, price];
}

function compareSections(before: Section, after: Section): Difference[] {
  const names = [after.productName];
  const getLineNames = (line: Line) => [...new Set([...names, line.componentName])];
  return [
    { kind: 'quantity', names, before: before.mainQty, after: after.mainQty },
    ...compareLists(before.lines, after.lines, getLineNames, (beforeLine, afterLine) =>
      compareLines(beforeLine, afterLine, getLineNames(afterLine)),
    ),
    { kind: 'discount', names, before: before.discountPct, after: after.discountPct },
  ];
}

/** Returns what a revision changed against its parent, in the order of the document. */
export function listDifferences(before: ComparedDocument, after: ComparedDocument): Difference[] {
  function isChanged(difference: Difference): boolean {
    if (difference.kind === 'note') return before.generalNote !== after.generalNote;
    if (!('before' in difference) || difference.before !== difference.after) return true;
    const isAmount = difference.after !== null && (difference.kind === 'unitPrice' || difference.kind === 'total');
    return isAmount && before.currency !== after.currency;
  }

  const getSectionNames = (section: Section) => [section.productName, section.brandName].filter(Boolean);
  const getTotal = (document: ComparedDocument) => computeTotals(document.sections).total;
  const candidates: Difference[] = [
    ...compareLists(before.sections, after.sections, getSectionNames, compareSections),
    { kind: 'note', names: [] },
    { kind: 'total', names: [], before: getTotal(before), after: getTotal(after) },
  ];
  return candidates.filter(isChanged);
}
