import { isDeepStrictEqual } from 'node:util';
import { getRevisionLabel } from '@/domain/quotations/schema';
import { recordSchemas } from '@/domain/records/collections';
import { OPERATOR, USERS } from '../fixture';
import { isMember } from '../model';
import { MAX_DELAY_MS } from '../network';
import { isAboutErasedVisitor } from '../visitors';

/** These records have ids that no user entered. */
const DERIVED_COLLECTIONS = ['users', 'companies', 'attendances', 'erasures'];

/** Reads the tables directly, without the change feed. */
export async function readTables({ store }) {
  const tables = {};
  for (const collection of Object.keys(recordSchemas)) tables[collection] = await store.find(collection, {});
  return tables;
}

function findRecord(tables, collection, id) {
  const alias = tables.aliases.find((record) => record.id === id);
  return alias ? findRecord(tables, collection, alias.targetId) : tables[collection].find((record) => record.id === id);
}

/** Each field has the value of the last save that set it, and one device's saves of a field commit in their order. */
function checkFields(world, record, saves) {
  for (const field of new Set(saves.flatMap((save) => Object.keys(save.fields)))) {
    const writers = saves.filter((save) => field in save.fields);
    const lastWriter = writers.at(-1);
    if (!isDeepStrictEqual(record[field], lastWriter.fields[field])) {
      world.reportViolation('wrong_value', lastWriter, `${field} is ${JSON.stringify(record[field])}`);
    }
    writers.forEach((save, index) => {
      const isLaterSave = (other) =>
        other.account === save.account && other.recordId === save.recordId && other.order > save.order;
      const laterSave = writers.slice(0, index).find(isLaterSave);
      if (laterSave && !save.mayBeWithdrawn) world.reportViolation('wrong_order', save, `overwrote ${laterSave.name}`);
    });
  }
}

function checkNotes(world, record, saves) {
  const noteSaves = saves.filter((save) => save.note);
  for (const save of noteSaves) {
    const isDeleted = noteSaves.some((other) => other.note.deletedText.includes(save.text));
    const storedNote = record[save.note.field];
    if (!isDeleted && !storedNote.includes(save.text))
      world.reportViolation('lost_text', save, JSON.stringify(storedNote));
  }
}

/** Returns the saves that committed after the last merge into the person of `record`, or undefined without a merge. */
function listSavesSinceMerge({ model }, tables, record, saves) {
  const isOfRecord = ({ personId }) => findRecord(tables, 'people', personId).id === (record.personId ?? record.id);
  const merge = model.merges.findLast(isOfRecord);
  return merge && saves.filter((save) => model.committedSaveIds.indexOf(save.id) >= merge.commitCount);
}

/** A merge keeps one of two values, and a later capture of the duplicate adds an alternate email. */
function checkMergedPerson(world, person, saves, laterSaves) {
  checkFields(
    world,
    person,
    laterSaves.filter((save) => !save.fields.email),
  );
  const emails = [person.email, ...person.alternateValues.map(({ value }) => value)];
  for (const save of saves)
    if (save.fields.email && !emails.includes(save.fields.email)) world.reportViolation('lost_email', save);
}

/** A merge orders the earlier moves of both leads by time. */
function checkMergedLead(world, lead, saves, laterSaves) {
  checkFields(world, lead, laterSaves);
  for (const save of saves.filter(({ input }) => input.moveId)) {
    const moveCount = lead.stageHistory.filter(({ id }) => id === save.input.moveId).length;
    if (moveCount !== 1) world.reportViolation('wrong_stage_history', save, `${moveCount} moves`);
  }
}

const MERGED_RECORD_CHECKS = { people: checkMergedPerson, leads: checkMergedLead };

function checkStageHistory(world, lead, saves) {
  const expectedIds = saves.flatMap((save) => save.input.moveId ?? []);
  const storedIds = lead.stageHistory.slice(1).map((move) => move.id);
  if (!isDeepStrictEqual(storedIds, expectedIds)) world.reportViolation('wrong_stage_history', saves[0]);
}

function checkBadges(world, tables, person, saves) {
  for (const save of saves.filter(({ input }) => input.badgeId)) {
    const attendance = tables.attendances.find(
      ({ eventId, personId }) => eventId === save.eventId && personId === person.id,
    );
    if (!attendance?.badgeIds.includes(save.input.badgeId)) world.reportViolation('lost_badge', save);
  }
}

function checkConversation(world, tables, conversation, save) {
  const { leadId, personId, person } = save.input;
  const errorMs = Math.abs(Date.parse(conversation.createdAt) - save.savedAt);
  // The server cannot know how long a request was in transit.
  if (errorMs > 2 * MAX_DELAY_MS && !save.hasClockJumped)
    world.reportViolation('wrong_time', save, `off by ${errorMs} ms`);
  if (findRecord(tables, 'people', personId ?? person.id)?.id !== conversation.personId)
    world.reportViolation('wrong_person', save);
  if (leadId && findRecord(tables, 'leads', leadId)?.personId !== conversation.personId)
    world.reportViolation('lost_lead', save);
}

/** Every version of a quotation is stored, unless a later save was based on it. */
function checkQuotations(world, tables, saves) {
  const supersededEditIds = saves.flatMap((save) => save.input.baseEditIds ?? []);
  for (const save of saves.filter(({ input }) => !supersededEditIds.includes(input.editId))) {
    const copyCount = tables.quotations.filter((quotation) => quotation.generalNote === save.text).length;
    if (copyCount !== 1) world.reportViolation('wrong_quotation_count', save, `${copyCount} records`);
  }
}

function checkCommittedSaves(world, tables, saves) {
  const savesByRecord = new Map();
  for (const save of saves) {
    const record = findRecord(tables, save.collection, save.recordId);
    if (record) savesByRecord.set(record, [...(savesByRecord.get(record) ?? []), save]);
    else world.reportViolation('lost_record', save);
  }
  for (const [record, recordSaves] of savesByRecord) {
    const [firstSave] = recordSaves;
    const checkMergedRecord = MERGED_RECORD_CHECKS[firstSave.collection];
    const savesSinceMerge = checkMergedRecord && listSavesSinceMerge(world, tables, record, recordSaves);
    if (savesSinceMerge) checkMergedRecord(world, record, recordSaves, savesSinceMerge);
    else checkFields(world, record, recordSaves);
    checkNotes(world, record, recordSaves);
    if (firstSave.collection === 'people') checkBadges(world, tables, record, recordSaves);
    if (firstSave.collection === 'leads' && !savesSinceMerge) checkStageHistory(world, record, recordSaves);
    if (firstSave.collection === 'conversations') checkConversation(world, tables, record, firstSave);
  }
}

function listLabels(tables) {
  const getKey = ({ eventId, personId, number }) => `${eventId}/${personId}/${number}`;
  return tables.quotations.map((quotation) => `${getKey(quotation)}/${getRevisionLabel(quotation)}`);
}

function checkTables(world, tables) {
  for (const [name, records] of Object.entries(tables)) {
    if (DERIVED_COLLECTIONS.includes(name)) continue;
    for (const { id } of records)
      if (!world.model.originsById.has(id)) world.reportViolation('unexpected_record', { name }, id);
  }
  const leadKeys = tables.leads.map((lead) => `${lead.eventId}/${findRecord(tables, 'people', lead.personId).id}`);
  if (new Set(leadKeys).size < leadKeys.length) world.reportViolation('duplicate_lead', { name: 'leads' });
  const labels = listLabels(tables);
  if (new Set(labels).size < labels.length) world.reportViolation('duplicate_label', { name: 'quotations' });
  for (const { id, memberIds } of tables.events) {
    const expectedIds = USERS.map((user) => user.id).filter((userId) => isMember(world.model, id, userId));
    if (!isDeepStrictEqual(memberIds.toSorted(), expectedIds.sort()))
      world.reportViolation('wrong_members', { name: 'events' }, id);
  }
}

async function checkFile(world, save) {
  const request = { method: 'GET', path: `/media/${save.file.id}` };
  const { response } = await world.server.handleRequest(world.server.initialTokens.get(OPERATOR.id), request);
  if (response.body !== save.file.content) world.reportViolation('lost_file', save);
}

/** Compares the database with what the committed saves should have produced. */
export async function checkServerRecords(world, tables) {
  const saves = world.model.committedSaveIds
    .map((id) => world.savesById.get(id))
    .filter((save) => !isAboutErasedVisitor(world, save));
  checkQuotations(
    world,
    tables,
    saves.filter((save) => save.collection === 'quotations'),
  );
  checkCommittedSaves(
    world,
    tables,
    saves.filter((save) => save.collection !== 'quotations'),
  );
  checkTables(world, tables);
  for (const save of saves) if (save.file) await checkFile(world, save);
}
