/** Few enough that several devices capture the same visitor. */
export const VISITOR_COUNT = 25;
/** The visitors up to this number may be erased, and the others merged. */
const ERASABLE_VISITOR_COUNT = 8;

export function getVisitorName(visitorNumber) {
  return `Number ${visitorNumber}`;
}

export function isErasable({ lastName }) {
  return Number(lastName.split(' ').at(-1)) <= ERASABLE_VISITOR_COUNT;
}

/** Returns the last name of the visitor that `save` captures, or undefined if it captures nobody. */
export function findCapturedName({ input }) {
  return (input.person ?? input).lastName;
}

/** Returns the last name of the visitor that `save` is about, through the saves that created the ids which it uses. */
export function findVisitorName(world, save) {
  const isCreator = (other) => other.visitorName && other.createdIds.some((id) => save.referencedIds.includes(id));
  return findCapturedName(save) ?? [...world.savesById.values()].find(isCreator)?.visitorName;
}

/** Whether the operator has erased the visitor of `save`, even if a restore lost that erasure. */
export function isAboutErasedVisitor(world, save) {
  return world.erasedIdsByName.has(save.visitorName);
}
