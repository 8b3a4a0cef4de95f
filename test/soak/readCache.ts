const CACHED_COLLECTIONS = ['sessions', 'users', 'events', 'commits'];

/**
 * Answers a repeated read outside a transaction from memory until its table changes. Authentication and cursor checks
 * would otherwise be a third of the queries of a seed. The results are exact, because requests run one at a time.
 */
export class ReadCache {
  private resultsByCollection = new Map(CACHED_COLLECTIONS.map((collection) => [collection, new Map()]));
  /** Only authentication reads several collections at once. */
  private resultsByRequests = new Map();

  wrapReader(reader) {
    return {
      find: async (collection, filter) => {
        const resultsByFilter = this.resultsByCollection.get(collection);
        if (!resultsByFilter) return reader.find(collection, filter);
        const key = JSON.stringify(filter);
        if (!resultsByFilter.has(key)) resultsByFilter.set(key, await reader.find(collection, filter));
        return resultsByFilter.get(key);
      },
      findAll: async (requests) => {
        const key = JSON.stringify(requests);
        if (!this.resultsByRequests.has(key)) this.resultsByRequests.set(key, await reader.findAll(requests));
        return this.resultsByRequests.get(key);
      },
    };
  }

  /** A new commit has a random id that no earlier read can have asked for. */
  invalidateChanges(changes) {
    if (changes.some(({ collection }) => ['sessions', 'users'].includes(collection))) this.resultsByRequests.clear();
    for (const { collection } of changes)
      if (collection !== 'commits') this.resultsByCollection.get(collection)?.clear();
  }

  clear() {
    this.resultsByRequests.clear();
    for (const resultsByFilter of this.resultsByCollection.values()) resultsByFilter.clear();
  }
}
