import type { StoreReader } from '../store';
import type { StoredTypes } from '../storedTypes';
import { getOnlyRow, type StatementRunner } from './connections';
import { buildFindAllStatement, buildFindStatement } from './findStatement';
import type { TableLookup } from './tables';

export function createReader(runStatement: StatementRunner, getTable: TableLookup): StoreReader {
  return {
    async find(collection, filter) {
      const rows = await runStatement(buildFindStatement<StoredTypes[typeof collection]>(getTable(collection), filter));
      return rows.map((row) => row.record);
    },
    async findAll(requests) {
      if (requests.length === 0) return [];
      return getOnlyRow(await runStatement(buildFindAllStatement(getTable, requests))).results;
    },
  };
}
