import { eventId } from './builders';

export const HOUR_MS = 60 * 60_000;

export function getTimeFromNow(offsetMs) {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function buildFollowUp(fields = {}) {
  return { eventId, title: 'Send the price list', dueAt: getTimeFromNow(24 * HOUR_MS), ...fields };
}

export function createFollowUp(client, fields = {}) {
  return client.create('/followups', buildFollowUp(fields));
}

export async function createCompletedFollowUp(client, fields = {}) {
  const { id } = await createFollowUp(client, fields);
  return client.create(`/followups/${id}/complete`);
}
