import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createMemoryKeyValueStorage } from '@/test/support/memoryPorts';
import { DraftStore } from './drafts';

let drafts;

beforeEach(() => {
  drafts = new DraftStore(createMemoryKeyValueStorage());
});
afterEach(() => vi.useRealTimers());

function typeAtStand(standId) {
  const fields = { key: 'capture', eventId: 'event', standId, route: { name: 'Form' }, subject: '' };
  return drafts.saveStep(fields, 'main', { values: { note: standId }, baseValues: {} });
}

describe('a draft', () => {
  it('keeps the time of its first input', async () => {
    vi.setSystemTime(1000);
    await typeAtStand('first');
    vi.setSystemTime(2000);
    await typeAtStand('first');
    expect(drafts.find('capture').createdAt).toBe(1000);
  });

  it('keeps its stand when it is continued at another one', async () => {
    await typeAtStand('first');
    await drafts.close('capture');
    await drafts.moveOpenDrafts('event', 'second');
    await typeAtStand('second');
    expect(drafts.find('capture').standId).toBe('first');
  });

  it('takes a stand that is chosen while its form is open', async () => {
    await typeAtStand('first');
    await drafts.moveOpenDrafts('event', 'second');
    expect(drafts.find('capture').standId).toBe('second');
  });
});

describe('the list of closed drafts', () => {
  it('holds a draft whose form was left', async () => {
    await typeAtStand('first');
    await drafts.close('capture');
    expect(drafts.closed.get()).toMatchObject([{ key: 'capture' }]);
  });

  it('notifies no listener of input in an open form', async () => {
    const listener = vi.fn();
    drafts.closed.subscribe(listener);
    await typeAtStand('first');
    expect(listener).not.toHaveBeenCalled();
  });
});
