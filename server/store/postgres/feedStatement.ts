import { sql } from 'kysely';
import { COMPANY_SCOPE } from '@/domain/protocol/changeFeed';
import { COMPANY_COLLECTIONS, EVENT_COLLECTIONS } from '@/domain/records/collections';
import type { FeedRequest, FeedSlice } from '../store';
import type { Statement } from './connections';
import type { TableLookup } from './tables';

/** One statement, so the head, the entries and their records come from the same snapshot. */
export function buildFeedStatement(getTable: TableLookup, request: FeedRequest): Statement<FeedSlice> {
  const { scope, afterVersion, limit, visibleEventIds } = request;
  const isVisible = visibleEventIds ? sql`(event_id is null or event_id = any(${visibleEventIds}))` : sql`true`;
  const recordCases = (scope === COMPANY_SCOPE ? COMPANY_COLLECTIONS : EVENT_COLLECTIONS).map((collection) => {
    const table = getTable(collection);
    return sql`when ${sql.lit(collection)} then (
      select row_to_json(selected)
      from (select ${sql.raw(table.selectList)} from ${sql.id(table.name)} where id = entries.record_id) selected)`;
  });
  const builder = sql<FeedSlice>`
    with page as (
      select coalesce(json_agg(change), '[]')::text as json, coalesce(max(version), ${afterVersion}) as last_version
      from (
        select collection, record_id as id, version,
               case when not is_removed then case collection ${sql.join(recordCases, sql` `)} end end as record
        from feed_entries entries
        where scope = ${scope} and version > ${afterVersion} and ${isVisible}
        order by version
        limit ${limit}
      ) change
    )
    select json_build_object('version', version, 'commitId', commit_id) as head,
           page.json as "changesJson",
           last_version::float8 as "lastVersion",
           (select count(*)::int from feed_entries
            where scope = ${scope} and feed_entries.version > last_version and ${isVisible}) as "remainingCount"
    from change_counter, page`;
  return { builder, isPrepared: true };
}
