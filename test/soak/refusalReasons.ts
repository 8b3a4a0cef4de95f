import { canReachEvent, hasMissingReference, hasRole, isMember } from './model';

function isOwnRecord(model, { userId, recordId, input }) {
  if (model.fieldsById.get(recordId)?.assigneeId === userId) return true;
  return [recordId, ...(input.baseEditIds ?? [])].every(
    (id) => (model.originsById.get(id)?.userId ?? userId) === userId,
  );
}

function lacksPermission(model, save) {
  if (save.permission === 'admin') return !hasRole(model, save.userId, 'admin');
  if (!hasRole(model, save.userId, 'staff')) return false;
  return save.permission === 'manager' || (save.permission === 'owner' && !isOwnRecord(model, save));
}

function hasUnreachableReference(model, save) {
  if (hasMissingReference(model, save)) return true;
  return save.referencedIds.some((id) => !canReachEvent(model, model.originsById.get(id).eventId, save.userId));
}

const isFileMissing = (model, { file }) => !model.uploadedMediaIds.has(file.id);

const FIELD_REASONS = {
  standId: (model, { input }) => !model.originsById.has(input.standId),
  parentId: (model, { input }) => !model.originsById.has(input.parentEditId),
  brandIds: (model, { input }) => input.brandIds.some((id) => !model.originsById.has(id)),
  brandId: (model, { input }) => !model.fieldsById.get(input.productId)?.brandIds.includes(input.brandId),
  ownerId: (model, { eventId, input }) => !isMember(model, eventId, input.ownerId),
  assigneeId: (model, { eventId, input }) => !isMember(model, eventId, input.assigneeId),
  cardImageUrl: isFileMissing,
  logoUrl: isFileMissing,
  fileUrl: isFileMissing,
};

const REASONS = {
  forbidden: lacksPermission,
  not_found: hasUnreachableReference,
  event_forbidden: (model, { eventId, userId }) => !canReachEvent(model, eventId, userId),
  invalid_input: (model, save, { fields }) => Object.keys(fields).every((field) => FIELD_REASONS[field]?.(model, save)),
  follow_up_completed: (model, { recordId }) => model.fieldsById.get(recordId)?.status === 'completed',
  template_exists: (model, { input }) =>
    [...model.fieldsById.values()].some(
      ({ productId, brandId }) => productId === input.productId && brandId === input.brandId,
    ),
  // The user edited a save whose first version had committed without the device learning of it.
  id_in_use: (model, { id, createdIds }) =>
    createdIds.some((createdId) => (model.originsById.get(createdId)?.saveId ?? id) !== id),
};

/** Whether `model` gives a cause for refusing `save` with `refusal`. An unlisted code or field has none. */
export function isTrueReason(model, save, refusal) {
  return REASONS[refusal.code]?.(model, save, refusal) ?? false;
}
