/** iOS and Android scale text by themselves. */
export const APPLIED_TEXT_SCALE: number = 1;
