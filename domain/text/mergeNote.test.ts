import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mergeNote } from './mergeNote';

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

  it('keeps every word of two concurrent edits', () => {
    const text = fc
      .array(fc.constantFrom('a', 'b', 'ab', 'price', 'call'), { maxLength: 4 })
      .map((words) => words.join(' '));
    const property = fc.property(text, text, text, (base, current, edited) => {
      fc.pre(current !== base && edited !== base);
      const merged = mergeNote(current, edited, base);
      for (const word of `${current} ${edited}`.split(' ')) expect(merged).toContain(word);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
