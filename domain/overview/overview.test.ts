import { describe, expect, it } from 'vitest';
import { buildDeviceReport } from './deviceStatus';
import { computeOverview, listFigureRecords } from './overview';

const WHOLE_EVENT = { timeZone: 'Europe/Istanbul' };
const SECOND_DAY = { ...WHOLE_EVENT, day: '2026-05-07' };
const FIRST_MORNING = '2026-05-06T07:15:00.000Z';
const AFTER_LOCAL_MIDNIGHT = '2026-05-06T21:30:00.000Z';

const DEFAULT_FIELDS = {
  conversations: { standId: 'stand', userId: 'deniz', type: 'sales', interestAreas: [] },
  leads: { stage: 'new' },
  followUps: { status: 'open' },
  quotations: { number: 'Q1', revision: 1, status: 'sent', currency: 'EUR', total: 100 },
  erasures: {},
};

function buildActivity(fieldsByCollection) {
  const entries = Object.entries(DEFAULT_FIELDS).map(([collection, defaults]) => [
    collection,
    (fieldsByCollection[collection] ?? []).map((fields, index) => ({
      id: String(index),
      personId: `person-${index}`,
      createdAt: FIRST_MORNING,
      ...defaults,
      ...fields,
    })),
  ]);
  return Object.fromEntries(entries);
}

const summarizeRecords = (fieldsByCollection, period = WHOLE_EVENT) =>
  computeOverview(buildActivity(fieldsByCollection), period);

describe('computeOverview', () => {
  it("counts days and hours in the event's time zone", () => {
    const { counts } = summarizeRecords({ conversations: [{}, { createdAt: AFTER_LOCAL_MIDNIGHT }] });
    expect(counts.day).toEqual({ '2026-05-06': 1, '2026-05-07': 1 });
    expect(counts.hour).toEqual({ 0: 1, 10: 1 });
  });

  it('counts a conversation in each of its interest areas', () => {
    const { counts } = summarizeRecords({ conversations: [{ interestAreas: ['two_stage', 'compressive'] }, {}] });
    expect(counts.interestArea).toEqual({ two_stage: 1, compressive: 1 });
  });

  it('counts only what was created on the selected day', () => {
    const records = [{}, {}, { createdAt: AFTER_LOCAL_MIDNIGHT }];
    const { counts } = summarizeRecords({ conversations: records, leads: records, quotations: records }, SECOND_DAY);
    expect(counts).toMatchObject({ conversations: { total: 1 }, leads: { total: 1 }, quoted: { EUR: 1 } });
  });

  it('sums the latest revision that is not a draft', () => {
    const quotations = [
      { personId: 'buyer', revision: 1, total: 100 },
      { personId: 'buyer', revision: 2, total: 90 },
      { personId: 'buyer', revision: 3, total: 80, status: 'draft' },
    ];
    expect(summarizeRecords({ quotations }).totals.quoted).toEqual([{ currency: 'EUR', amount: 90 }]);
  });

  it('sums each currency apart, in exact decimals', () => {
    const quotations = [{ currency: 'TRY' }, { total: 0.1 }, { total: 0.2 }];
    expect(summarizeRecords({ quotations }).totals.quoted).toEqual([
      { currency: 'EUR', amount: 0.3 },
      { currency: 'TRY', amount: 100 },
    ]);
  });

  it('counts the quotations of won leads as won', () => {
    const { totals } = summarizeRecords({
      leads: [{ stage: 'won' }, { stage: 'proposal' }],
      quotations: [{ total: 70 }, {}],
    });
    expect(totals.won).toEqual([{ currency: 'EUR', amount: 70 }]);
  });

  it.each([
    ['new', [], 1],
    ['new', [{ status: 'completed' }], 1],
    ['new', [{ personId: null }], 1],
    ['new', [{ status: 'open' }], 0],
    ['won', [], 0],
    ['lost', [], 0],
  ])('counts a %s lead with the follow-ups %j as %i with no next step', (stage, followUps, expectedCount) => {
    expect(summarizeRecords({ leads: [{ stage }], followUps }).counts.noNextStep.total).toBe(expectedCount);
  });

  it('does not count the lead of an erased person as having no next step', () => {
    const { counts } = summarizeRecords({ leads: [{}, {}], erasures: [{ recordIds: ['person-0'] }] });
    expect(counts).toMatchObject({ leads: { total: 2 }, noNextStep: { total: 1 } });
  });
});

describe('listFigureRecords', () => {
  it('lists one group, newest first', () => {
    const activity = buildActivity({ conversations: [{}, { type: 'other' }, { createdAt: AFTER_LOCAL_MIDNIGHT }] });
    expect(listFigureRecords(activity, WHOLE_EVENT, 'type', 'sales')).toMatchObject([{ id: '2' }, { id: '0' }]);
  });

  it('lists all groups when none is given', () => {
    const activity = buildActivity({ quotations: [{}, { currency: 'TRY' }] });
    expect(listFigureRecords(activity, WHOLE_EVENT, 'quoted')).toHaveLength(2);
  });
});

describe('buildDeviceReport', () => {
  it('puts first, as not up to date, a device that synced over 15 minutes before the latest', () => {
    const devices = ['12:00', '11:45', '11:44'].map((time) => ({ id: time, lastSyncAt: `2026-05-06T${time}:00.000Z` }));
    expect(buildDeviceReport(devices).devices).toMatchObject([
      { id: '11:44', isUpToDate: false },
      { id: '11:45', isUpToDate: true },
      { id: '12:00', isUpToDate: true },
    ]);
  });
});
