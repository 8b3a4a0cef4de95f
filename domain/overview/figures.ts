import type { Conversation } from '../conversations/schema';
import { pickCountedQuotations, pickLeadsToFollowUp, type EventActivity } from './activity';
import { getEventClock } from './eventClock';
import { addToGroup, groupItems, type Groups } from './groups';

/** The collection whose records each figure counts. */
export const FIGURE_COLLECTIONS = {
  conversations: 'conversations',
  day: 'conversations',
  hour: 'conversations',
  stand: 'conversations',
  colleague: 'conversations',
  type: 'conversations',
  interestArea: 'conversations',
  leads: 'leads',
  stage: 'leads',
  noNextStep: 'leads',
  quoted: 'quotations',
  won: 'quotations',
} as const;

export type Figure = keyof typeof FIGURE_COLLECTIONS;

export function isFigure(name: string): name is Figure {
  return Object.keys(FIGURE_COLLECTIONS).includes(name);
}

/** The only group of a figure that is not broken down. */
export const TOTAL_GROUP = 'total';

export interface Period {
  timeZone: string;
  /** YYYY-MM-DD in `timeZone`. Undefined is the whole event. */
  day?: string;
}

function groupConversations(conversations: Conversation[], period: Period) {
  const clock = getEventClock(period.timeZone);
  const createGroups = (): Groups<Conversation> => new Map();
  const groups = {
    conversations: createGroups(),
    day: createGroups(),
    hour: createGroups(),
    stand: createGroups(),
    colleague: createGroups(),
    type: createGroups(),
    interestArea: createGroups(),
  };
  for (const conversation of conversations) {
    const { day, hour } = clock.getDayAndHour(conversation.createdAt);
    addToGroup(groups.day, day, conversation);
    if (period.day && day !== period.day) continue;
    addToGroup(groups.conversations, TOTAL_GROUP, conversation);
    addToGroup(groups.hour, String(hour), conversation);
    addToGroup(groups.stand, conversation.standId, conversation);
    addToGroup(groups.colleague, conversation.userId, conversation);
    addToGroup(groups.type, conversation.type, conversation);
    for (const area of conversation.interestAreas) addToGroup(groups.interestArea, area, conversation);
  }
  return groups;
}

/**
 * Groups the records that were created in `period` by figure; only `day` always covers the whole event.
 * The overview counts these groups and its lists show them, so the two cannot disagree.
 */
export function groupByFigure(activity: EventActivity, period: Period) {
  const clock = getEventClock(period.timeZone);
  const isInPeriod = ({ createdAt }: { createdAt: string }) =>
    !period.day || clock.getDayAndHour(createdAt).day === period.day;
  const leads = activity.leads.filter(isInPeriod);
  const { quoted, won } = pickCountedQuotations(activity);
  return {
    ...groupConversations(activity.conversations, period),
    leads: new Map([[TOTAL_GROUP, leads]]),
    stage: groupItems(leads, (lead) => lead.stage),
    noNextStep: new Map([[TOTAL_GROUP, pickLeadsToFollowUp({ ...activity, leads })]]),
    quoted: groupItems(quoted.filter(isInPeriod), (quotation) => quotation.currency),
    won: groupItems(won.filter(isInPeriod), (quotation) => quotation.currency),
  } satisfies Record<Figure, Groups<unknown>>;
}
