import type { InterestArea } from '@/domain/conversations/schema';
import type { ExportSource } from '../exportSource';

const joinDistinct = (texts: string[], separator: string) => [...new Set(texts)].filter(Boolean).join(separator);

export const joinList = (texts: string[]) => joinDistinct(texts, '; ');
export const joinNotes = (notes: string[]) => joinDistinct(notes, '\n\n');

export function formatAnswer({ getLabel }: ExportSource, isYes: boolean): string {
  return getLabel(isYes ? 'imports.yes' : 'imports.no');
}

export function formatInterestAreas({ getLabel }: ExportSource, areas: InterestArea[]): string {
  return joinList(areas.map((area) => getLabel(`interestAreas.${area}`)));
}
