import { beforeAll, expect, it } from 'vitest';
import { getStandLabel } from '@/domain/events/schema';
import { readEventActivity } from '@/domain/overview/activity';
import { computeOverview } from '@/domain/overview/overview';
import { getTranslator } from '@/server/http/translation';
import { findById, runStoreReading } from '@/server/store/reads';
import { createLead, eventId } from '../support/builders';
import { describeContract } from '../support/contract';
import { readSheets } from '../support/exports';
import { buildSection, createQuotation } from '../support/quotations';

const translate = getTranslator('en');
const getTime = (row) => row['Time (Europe/Berlin)'];

function countValues(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

function defineTests(context) {
  let overview;
  let sheets;
  beforeAll(async () => {
    const { id: leadId, personId } = await createLead(context.staff);
    const { id: parentId } = await createQuotation(context.staff, { personId, currency: 'CHF' });
    await createQuotation(context.staff, {
      personId,
      parentId,
      currency: 'CHF',
      sections: [buildSection({ discountPct: 20 })],
    });
    await context.manager.create(`/leads/${leadId}/stage`, { stage: 'won' });

    overview = computeOverview(await runStoreReading(context.store, readEventActivity(eventId)), {
      timeZone: 'Europe/Berlin',
    });
    sheets = await readSheets(await context.manager.read(`/events/${eventId}/export`, { language: 'en' }));
  });

  it.each([
    ['day', 'Conversations', (row) => getTime(row).toISOString().slice(0, 10), String],
    ['hour', 'Conversations', (row) => getTime(row).getUTCHours(), String],
    [
      'stand',
      'Conversations',
      (row) => row.Stand,
      async (id) => getStandLabel(await findById(context.store, 'stands', id)),
    ],
    [
      'colleague',
      'Conversations',
      (row) => row.Colleague,
      async (id) => (await findById(context.store, 'users', id)).displayName,
    ],
    ['type', 'Conversations', (row) => row.Type, (type) => translate(`conversationTypes.${type}`)],
    [
      'interestArea',
      'Conversations',
      (row) => row['Interest areas']?.split('; ') ?? [],
      (area) => translate(`interestAreas.${area}`),
    ],
    ['stage', 'Leads', (row) => row.Stage, (stage) => translate(`leadStages.${stage}`)],
  ])('has the counts by %s', async (figure, sheetName, readGroups, getGroupLabel) => {
    const expectedCounts = {};
    for (const [group, count] of Object.entries(overview.counts[figure]))
      expectedCounts[await getGroupLabel(group)] = count;
    expect(expectedCounts).not.toEqual({});
    expect(countValues(sheets[sheetName].flatMap(readGroups))).toEqual(expectedCounts);
  });

  it('has the count of leads with no next step', () => {
    expect(countValues(sheets.Leads.map((row) => row['Needs a next step'])).Yes).toBe(overview.counts.noNextStep.total);
  });

  it.each(['quoted', 'won'])('has the %s value in each currency', (figure) => {
    const centsByCurrency = {};
    for (const { Currency, Total } of sheets.Quotes.filter((row) => row[`Counts as ${figure}`] === 'Yes')) {
      centsByCurrency[Currency] = (centsByCurrency[Currency] ?? 0) + Math.round(100 * Total);
    }
    const expectedEntries = overview.totals[figure].map(({ currency, amount }) => [currency, Math.round(100 * amount)]);
    expect(centsByCurrency).toEqual(Object.fromEntries(expectedEntries));
    expect(centsByCurrency.CHF).toBe(32_000);
  });
}

describeContract('the workbook, compared with the overview', defineTests, { sample: 'full' });
