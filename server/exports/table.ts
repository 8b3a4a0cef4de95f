import { iterateChunks } from '../iterateChunks';

/** A `note` is long text, a `date` is YYYY-MM-DD and a `timestamp` is ISO 8601 in UTC. */
export type ColumnType = 'text' | 'note' | 'number' | 'money' | 'date' | 'timestamp';
export type CellValue = string | number | null | undefined;

export interface Column<Item> {
  heading: string;
  type: ColumnType;
  getValue: (item: Item) => CellValue;
}

export interface Table {
  name: string;
  columns: { heading: string; type: ColumnType }[];
  /** Yields to the event loop between chunks, so that other requests are served meanwhile. */
  iterateRowChunks: (convertTimestamp: (timestamp: string) => CellValue) => AsyncGenerator<CellValue[][]>;
}

export function createColumn<Item>(
  heading: string,
  type: ColumnType,
  getValue: Column<Item>['getValue'],
): Column<Item> {
  return { heading, type, getValue };
}

export function createTable<Item>(name: string, items: Item[], columns: Column<Item>[]): Table {
  return {
    name,
    columns: columns.map(({ heading, type }) => ({ heading, type })),
    async *iterateRowChunks(convertTimestamp) {
      const buildRow = (item: Item) =>
        columns.map(({ type, getValue }) => {
          const value = getValue(item);
          return type === 'timestamp' && typeof value === 'string' ? convertTimestamp(value) : value;
        });
      for await (const chunk of iterateChunks(items)) yield chunk.map(buildRow);
    },
  };
}
