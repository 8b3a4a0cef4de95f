import { createEmptyCounts, type ImportEntry, type ImportOutcome, type ImportPreview } from '@/domain/imports/schema';
import type { Language } from '@/domain/users/schema';
import { describeNote, truncateText, type Note } from './notes';

/** A batch holds the global write lock, so this bounds how long a save waits for an import. */
export const MAX_BATCH_SIZE = 200;
const MAX_ENTRIES_PER_OUTCOME = 1000;
const MAX_NOTES_PER_ENTRY = 20;

/** What an import does with one person or product. */
export interface PlannedEntry {
  rowNumber: number;
  title: string;
  outcome: ImportOutcome;
  notes: Note[];
  /** The batch item that makes the change. */
  item?: unknown;
  /** The share of MAX_BATCH_SIZE that `item` takes; 1 by default. */
  size?: number;
}

/** Collects the entries of one preview and divides their items into batches. */
export class ImportPlan {
  private readonly counts = createEmptyCounts();
  private readonly entries: ImportEntry[] = [];
  private readonly batches: { items: unknown[]; size: number }[] = [];

  constructor(private readonly language: Language) {}

  addEntry({ rowNumber, title, outcome, notes, item, size = 1 }: PlannedEntry): void {
    this.counts[outcome]++;
    if (this.counts[outcome] <= MAX_ENTRIES_PER_OUTCOME) {
      this.entries.push({ rowNumber, outcome, title: truncateText(title), notes: this.describeNotes(notes) });
    }
    if (outcome === 'added' || outcome === 'updated') this.addToBatch(item, size);
  }

  getResult(): Pick<ImportPreview, 'counts' | 'entries' | 'batches'> {
    return { counts: this.counts, entries: this.entries, batches: this.batches.map(({ items }) => items) };
  }

  private describeNotes(notes: Note[]): string[] {
    const shownNotes = notes.slice(0, MAX_NOTES_PER_ENTRY);
    const count = notes.length - shownNotes.length;
    if (count > 0) shownNotes.push({ key: 'imports.more', values: { count } });
    return shownNotes.map((note) => describeNote(note, this.language));
  }

  private addToBatch(item: unknown, size: number): void {
    const batch = this.batches.at(-1);
    if (batch && batch.size + size <= MAX_BATCH_SIZE) {
      batch.items.push(item);
      batch.size += size;
    } else {
      this.batches.push({ items: [item], size });
    }
  }
}
