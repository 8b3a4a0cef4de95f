import type { Lead, StageMove } from '../leads/schema';
import { listStageMoves } from '../leads/stageMoves';

function sortByTime(moves: StageMove[]): StageMove[] {
  return [...moves].sort((left, right) => Date.parse(left.at) - Date.parse(right.at));
}

/** The earlier lead keeps its id and owner. It gets both histories and the stage that either was last moved to. */
export function mergeLeads(left: Lead, right: Lead, mergedAt: string): Lead {
  const leads = [left, right];
  const moves = leads.flatMap(listStageMoves);
  const creations = leads.flatMap((lead) => lead.stageHistory).filter((entry) => !moves.includes(entry));
  // Within one lead the order of arrival decides, so only the final move of each competes by time.
  const lastMove = sortByTime(leads.flatMap((lead) => listStageMoves(lead).slice(-1))).at(-1);
  const earlierMoves = moves.filter((move) => move !== lastMove);
  return {
    ...(left.createdAt <= right.createdAt ? left : right),
    stage: lastMove?.stage ?? 'new',
    stageHistory: [...sortByTime(creations), ...sortByTime(earlierMoves), ...(lastMove ? [lastMove] : [])],
    lastActivityAt: left.lastActivityAt > right.lastActivityAt ? left.lastActivityAt : right.lastActivityAt,
    updatedAt: mergedAt,
  };
}
