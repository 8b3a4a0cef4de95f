import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mergeNote } from './mergeNote';

const listWords = (text) => text.match(/\S+/g) ?? [];

describe('mergeNote', () => {
  it('takes the edit when the note is unchanged', () => {
    expect(mergeNote('old', 'new', 'old')).toBe('new');
  });

  it('lets an edit clear an unchanged note', () => {
    expect(mergeNote('old', '', 'old')).toBe('');
  });

  it('keeps a concurrent change when the edit clears the note', () => {
    expect(mergeNote('changed', '', 'old')).toBe('changed');
  });

  it('does not repeat the base when both sides appended', () => {
    expect(mergeNote('Base. First.', 'Base. Second.', 'Base.')).toBe('Base. First.\n\nSecond.');
  });

  it('changes nothing when the same edit is applied again', () => {
    expect(mergeNote('First\n\nSecond', 'Second', 'Base')).toBe('First\n\nSecond');
  });

  it.each([
    ['interested', 'not interested'],
    ['not interested', 'interested'],
    ['5 kits', '25 kits'],
    ['25 kits', '5 kits'],
  ])('keeps "%s" and the concurrent "%s"', (current, edited) => {
    expect(mergeNote(current, edited, '')).toBe(`${current}\n\n${edited}`);
  });

  it('takes an edit that has every line of the concurrent one', () => {
    expect(mergeNote('5 kits', '5 kits\nCall Monday', '')).toBe('5 kits\nCall Monday');
  });

  it('repeats the base when the concurrent edit changed its last word', () => {
    expect(mergeNote('Wants 50', 'Wants 5 kits', 'Wants 5')).toBe('Wants 50\n\nWants 5 kits');
  });

  it('keeps an appended text that equals a line of the base', () => {
    expect(mergeNote('yes\nKits: no', 'yes\nKits: yes', 'yes\nKits:')).toBe('yes\nKits: no\n\nyes');
  });

  it('keeps every word of two concurrent edits', () => {
    const text = fc
      .array(fc.constantFrom('a', 'b', 'ab', 'price', 'call'), { maxLength: 4 })
      .map((words) => words.join(' '));
    const property = fc.property(text, text, text, (base, current, edited) => {
      fc.pre(current !== base && edited !== base);
      const mergedWords = listWords(mergeNote(current, edited, base));
      for (const word of listWords(`${current} ${edited}`)) expect(mergedWords).toContain(word);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
