import { getMediaUrl } from '@/domain/media/mediaUrl';
import { USERS } from '../fixture';

const FILE_SIGNATURES = { photo: '\xFF\xD8\xFF', pdf: '%PDF-' };

/** The device shows no record that the command could apply to. */
export class NoRecordError extends Error {}

/** What a generator works with. It notes in `save` which ids, text and file the user has entered. */
export function createGeneratorContext({ random, erasedIdsByName }, records, save) {
  return {
    random,
    isErased: (lastName) => erasedIdsByName.has(lastName),
    eventId: records.eventId,
    userId: save.userId,
    /** Occurs in no other save. */
    text: save.text,
    createId() {
      save.createdIds.push(random.drawId());
      return save.createdIds.at(-1);
    },
    attachFile(kind) {
      const id = random.drawId();
      save.file = { id, content: FILE_SIGNATURES[kind] + id };
      return getMediaUrl(id);
    },
    pickUserId: () => random.pickItem(USERS).id,
    /** Prefers the records with the lowest ids, so that devices often change the same one. */
    pickRecord(collection, isEligible = () => true) {
      const candidates = records.find(collection, { orderBy: { field: 'id', direction: 'asc' } }).filter(isEligible);
      if (candidates.length === 0) throw new NoRecordError(`No eligible record in ${collection}`);
      return random.pickItem(random.drawBoolean() ? candidates.slice(0, 2) : candidates);
    },
  };
}

/** Describes a save after which the record `id` is expected to have `fields`. */
export function assignFields(id, fields, otherInput = {}) {
  return { recordId: id, fields, input: { id, ...fields, ...otherInput } };
}

/** Appends to the note in `field` or rewrites it. Only text that the user saw and deleted may disappear. */
export function editNote({ random, text }, record, field) {
  const isRewrite = random.drawBoolean(0.25);
  const editedNote = isRewrite ? text : `${record[field]}${random.pickItem([' ', '\n'])}${text}`;
  return { editedNote, note: { field, deletedText: isRewrite ? record[field] : '' } };
}
