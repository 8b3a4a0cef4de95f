import type { Lead, StageMove } from './schema';

/** Leaves out the leading history entries that record a creation. A merged lead has several. */
export function listStageMoves({ stageHistory }: Lead): StageMove[] {
  const firstMoveIndex = stageHistory.findIndex(({ stage }) => stage !== 'new');
  return firstMoveIndex === -1 ? [] : stageHistory.slice(firstMoveIndex);
}
