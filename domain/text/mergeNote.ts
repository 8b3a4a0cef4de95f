/**
 * Applies an edit that changed a note from `base` to `edited`, given that the stored note is now `current`.
 * When both changed, both texts are kept. Without a `base` the edit replaces the note.
 */
export function mergeNote(current: string, edited: string | undefined, base: string | undefined): string {
  if (edited === undefined || edited === base) return current;
  if (base === undefined || current === base || edited.includes(current)) return edited;
  const bothAppended = edited.startsWith(base) && current.startsWith(base) && /^\s/.test(edited.slice(base.length));
  const addition = bothAppended ? edited.slice(base.length).trim() : edited;
  const isAlreadyMerged = `\n${current}\n`.includes(`\n${addition}\n`);
  return addition === '' || isAlreadyMerged ? current : `${current}\n\n${addition}`;
}
