import { getRecordKey } from '@/domain/records/changeSet';

/** In-memory implementations of a device's storage ports. They outlive an engine, like a disk. */
export function createMemoryKeyValueStorage() {
  const values = new Map();
  return {
    values,
    readEntries: async (keyPrefix) => [...values].filter(([key]) => key.startsWith(keyPrefix)),
    write: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

export function createMemoryReplica() {
  const rowsByScope = new Map();
  const states = {};
  return {
    rowsByScope,
    readScopeStates: async () => ({ ...states }),
    readPreview: async () => ({}),
    readRecords: async (scope, collection, afterId, limit) =>
      [...(rowsByScope.get(scope)?.values() ?? [])]
        .filter((row) => row.collection === collection && row.record.id > afterId)
        .map((row) => row.record)
        .sort((left, right) => (left.id < right.id ? -1 : 1))
        .slice(0, limit),
    async updateScope(scope, { markStale, changes, removeStale, state }) {
      const rows = rowsByScope.get(scope) ?? new Map();
      rowsByScope.set(scope, rows);
      if (markStale) for (const row of rows.values()) row.record = { ...row.record, version: 0 };
      for (const { collection, id, version, record } of changes) {
        const key = getRecordKey(collection, id);
        if (rows.get(key)?.record.version > version) continue;
        if (record) rows.set(key, { collection, record });
        else rows.delete(key);
      }
      if (removeStale) for (const [key, row] of rows) if (row.record.version === 0) rows.delete(key);
      if (state) states[scope] = state;
    },
    async removeScope(scope) {
      rowsByScope.delete(scope);
      delete states[scope];
    },
  };
}

export function createMemoryAcceptedWriteLog() {
  let entries = [];
  const listOthers = (writeIds) => entries.filter((entry) => !writeIds.includes(entry.write.id));
  return {
    add: async (entry) => void (entries = [...listOthers([entry.write.id]), entry]),
    list: async ({ acceptedBefore = Infinity } = {}) => entries.filter((entry) => entry.acceptedAt < acceptedBefore),
    listMediaIds: async () => entries.flatMap((entry) => entry.write.mediaIds),
    remove: async (writeIds) => void (entries = listOthers(writeIds)),
    readLastSequence: async () => Math.max(0, ...entries.map((entry) => entry.write.sequence)),
    readLastCommitId: async () => entries.at(-1)?.commitId,
  };
}
