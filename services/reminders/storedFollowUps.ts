import { getDatabase, readJsonRows } from '../database/database';
import type { FollowUpWithPerson } from './reminder';

/** SQLite filters the rows, so the events that are not selected never have to be loaded into memory. */
export async function readStoredFollowUps(eventIds: string[], assigneeId: string): Promise<FollowUpWithPerson[]> {
  return readJsonRows(
    await getDatabase(),
    `select json_object('followUp', json(follow_up.body), 'person', json(person.body)) as body
     from records follow_up
     left join records person
       on person.scope = follow_up.scope and person.collection = 'people' and person.id = follow_up.body ->> 'personId'
     where follow_up.scope in (select value from json_each(?)) and follow_up.collection = 'followUps'
       and follow_up.body ->> 'assigneeId' = ? and follow_up.body ->> 'status' = 'open'`,
    [JSON.stringify(eventIds), assigneeId],
  );
}
