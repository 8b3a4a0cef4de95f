import { readEventActivity } from '@/domain/overview/activity';
import type { Figure, Period } from '@/domain/overview/figures';
import { computeOverview, listFigureRecords, type CountedRecord, type Overview } from '@/domain/overview/overview';
import { runReading } from '@/domain/records/reading';
import { selectConversationRow } from '@/features/conversations';
import { selectLeadRow } from '@/features/leads';
import type { LocalReader } from '@/sync/localRecords';

export function selectOverview(records: LocalReader, eventId: string, period: Period): Overview {
  return computeOverview(runReading(records, readEventActivity(eventId)), period);
}

function selectListItem(records: LocalReader, record: CountedRecord) {
  const { id } = record;
  if ('standId' in record) return { id, kind: 'conversation', row: selectConversationRow(records, record) } as const;
  if ('stage' in record) return { id, kind: 'lead', row: selectLeadRow(records, record) } as const;
  return { id, kind: 'quotation', quotation: record } as const;
}

export type FigureListItem = ReturnType<typeof selectListItem>;

/** Identifies the records behind a number of the overview. */
export interface FigureSelection extends Pick<Period, 'day'> {
  figure: Figure;
  /** One group of `figure`, such as a stage or the id of a stand. */
  group?: string;
}

type FigureListCriteria = FigureSelection & Period & { eventId: string };

export function selectFigureList(records: LocalReader, criteria: FigureListCriteria, limit: number) {
  const { eventId, figure, group, ...period } = criteria;
  const matches = listFigureRecords(runReading(records, readEventActivity(eventId)), period, figure, group);
  return {
    totalCount: matches.length,
    items: matches.slice(0, limit).map((record) => selectListItem(records, record)),
  };
}
