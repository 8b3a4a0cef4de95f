import type { RecordTypes } from './collections';
import type { Collections, Identified } from './query';

export interface Change<Name extends string = string> {
  collection: Name;
  record: Identified;
  isRemoved: boolean;
}

export function getRecordKey(collection: string, id: string): string {
  return `${collection}/${id}`;
}

/** Collects the writes of one command. Reads do not see them; the last write of a record wins. */
export class ChangeSet<Types extends Collections<Types> = RecordTypes> {
  private readonly changesByKey = new Map<string, Change>();

  put<Name extends keyof Types & string>(collection: Name, record: Types[Name]): Types[Name] {
    this.changesByKey.set(getRecordKey(collection, record.id), { collection, record, isRemoved: false });
    return record;
  }

  remove<Name extends keyof Types & string>(collection: Name, record: Types[Name]): void {
    this.changesByKey.set(getRecordKey(collection, record.id), { collection, record, isRemoved: true });
  }

  has(collection: keyof Types & string, id: string): boolean {
    return this.changesByKey.has(getRecordKey(collection, id));
  }

  listChanges(): Change<keyof Types & string>[] {
    return [...this.changesByKey.values()] as Change<keyof Types & string>[];
  }
}

export type ChangeWriter = Pick<ChangeSet, 'put' | 'remove'>;
