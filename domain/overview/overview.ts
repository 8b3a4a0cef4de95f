import Big from 'big.js';
import type { Conversation } from '../conversations/schema';
import type { Lead } from '../leads/schema';
import type { Quotation } from '../quotations/schema';
import { compareByCreation, type EventActivity } from './activity';
import { groupByFigure, type Figure, type Period } from './figures';
import type { Groups } from './groups';

/** The number of records in each group. A group without records may be absent. */
export type Counts = Record<string, number>;
export type CountedRecord = Conversation | Lead | Quotation;

export interface CurrencyTotal {
  currency: string;
  amount: number;
}

export interface Overview {
  counts: Record<Figure, Counts>;
  /** The currency with the most quotations is first. */
  totals: Record<'quoted' | 'won', CurrencyTotal[]>;
}

function countGroups(groups: Groups<unknown>): Counts {
  return Object.fromEntries([...groups].map(([key, records]) => [key, records.length]));
}

function sumByCurrency(groups: Groups<Quotation>): CurrencyTotal[] {
  return [...groups]
    .sort(
      ([leftCurrency, left], [rightCurrency, right]) =>
        right.length - left.length || (leftCurrency < rightCurrency ? -1 : 1),
    )
    .map(([currency, quotations]) => ({
      currency,
      amount: quotations.reduce((sum, { total }) => sum.plus(total), Big(0)).toNumber(),
    }));
}

export function computeOverview(activity: EventActivity, period: Period): Overview {
  const groupsByFigure = groupByFigure(activity, period);
  const countEntries = Object.entries(groupsByFigure).map(([figure, groups]) => [figure, countGroups(groups)]);
  return {
    counts: Object.fromEntries(countEntries) as Overview['counts'],
    totals: { quoted: sumByCurrency(groupsByFigure.quoted), won: sumByCurrency(groupsByFigure.won) },
  };
}

/** Returns the records of one `group` of `figure`, or of all its groups, newest first. */
export function listFigureRecords(
  activity: EventActivity,
  period: Period,
  figure: Figure,
  group?: string,
): CountedRecord[] {
  const groups: Groups<CountedRecord> = groupByFigure(activity, period)[figure];
  const records = group === undefined ? [...new Set([...groups.values()].flat())] : (groups.get(group) ?? []);
  return records.sort(compareByCreation).reverse();
}
