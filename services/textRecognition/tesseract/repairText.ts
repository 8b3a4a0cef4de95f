/** Legal forms whose periods are easily lost. */
const DOTTED_LEGAL_FORMS = ['A.Ş.', 'e.K.', 'e.V.', 'S.r.l.', 'S.p.A.', 'S.A.', 'S.L.', 'B.V.', 'N.V.', 's.r.o.'];

const REPAIRS: [pattern: RegExp, replacement: string][] = [
  // A logo mark that was read as a letter before a name in capitals.
  [/^[a-z@](?=\p{Lu}{4})/u, ''],
  [/ (Co|Ltd|Inc|Corp),$/, ' $1.'],
  // The trunk prefix 0 after a label such as F for fax.
  [/^([A-Z]|\w+:) ?[Oo](?= ?\(\d)/, '$1 0'],
  // The ring of an @ is thin, so often only its inner letter is read.
  [/^((?:\S+ )?[a-z][\w.-]*)(?: \(?[aw]\)? | ?[©®] ?| ?\([aw]\)? ?)([a-z\d-]{2,}(?:\.[a-z]{2,})+)$/, '$1@$2'],
  ...DOTTED_LEGAL_FORMS.map((form): [RegExp, string] => [
    new RegExp(` (?=.*[.,])${form.replaceAll('.', '[.,ı ]?')}$`),
    ` ${form}`,
  ]),
];

/** Corrects the errors that Tesseract typically makes in one line of a card. */
export function repairText(text: string): string {
  return REPAIRS.reduce((repaired, [pattern, replacement]) => repaired.replace(pattern, replacement), text);
}
