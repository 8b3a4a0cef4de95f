/** Compares whole lines, because "not interested" does not say "interested". */
function containsLines(text: string, lines: string): boolean {
  return lines === '' || `\n${text}\n`.includes(`\n${lines}\n`);
}

/** Returns the words that `text` appends to `base`, or undefined if it changes `base`, as "50" changes "5". */
function findAppendedText(text: string, base: string): string | undefined {
  const remainder = text.slice(base.length);
  return text.startsWith(base) && /^\s/.test(remainder) ? remainder.trim() : undefined;
}

/**
 * Applies an edit that changed a note from `base` to `edited`, given that the stored note is now `current`.
 * When both changed, both texts are kept. Without a `base` the edit replaces the note.
 */
export function mergeNote(current: string, edited: string | undefined, base: string | undefined): string {
  if (edited === undefined || edited === base) return current;
  if (base === undefined || current === base || containsLines(edited, current)) return edited;
  const currentAddition = findAppendedText(current, base);
  const editedAddition = findAppendedText(edited, base);
  if (currentAddition !== undefined && editedAddition !== undefined) {
    return containsLines(currentAddition, editedAddition) ? current : `${current}\n\n${editedAddition}`;
  }
  return containsLines(current, edited) ? current : `${current}\n\n${edited}`;
}
