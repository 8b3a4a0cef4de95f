import { expect, it } from 'vitest';
import { mergeLeads } from './mergeLeads';

const MERGED_AT = '2027-03-20T00:00:00.000Z';

/** `hoursByStage` lists the history in order of arrival. */
function buildLead(hoursByStage) {
  const stageHistory = Object.entries(hoursByStage).map(([stage, hour]) => ({
    stage,
    at: `2027-03-16T${hour}:00:00Z`,
  }));
  const { stage, at } = stageHistory.at(-1);
  return { stage, stageHistory, createdAt: stageHistory[0].at, lastActivityAt: at };
}

it('does not count the later creation of a lead as a move back to New', () => {
  expect(mergeLeads(buildLead({ new: 10, won: 11 }), buildLead({ new: 12 }), MERGED_AT).stage).toBe('won');
});

it('does not count it as a move in a second merge either', () => {
  const merged = mergeLeads(buildLead({ new: 12 }), buildLead({ new: 13 }), MERGED_AT);
  expect(mergeLeads(merged, buildLead({ new: 10, won: 11 }), MERGED_AT).stage).toBe('won');
});

it('counts a deliberate move back to New', () => {
  const reopened = buildLead({ new: 10, lost: 11 });
  reopened.stageHistory.push({ stage: 'new', at: '2027-03-16T14:00:00Z' });
  expect(mergeLeads(reopened, buildLead({ new: 12, qualified: 13 }), MERGED_AT).stage).toBe('new');
});

it('keeps the stage of a move that arrived last although it was made earlier', () => {
  const lead = buildLead({ new: 10, won: 14, proposal: 12 });
  expect(mergeLeads(lead, buildLead({ new: 11 }), MERGED_AT).stage).toBe('proposal');
});
