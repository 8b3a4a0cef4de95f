const TITLES_PATTERN = /^((dr|prof|dt|doç|uzm|med|dent|mr|mrs|ms|herr|frau|sayın|sn)(\. ?| ))+/i;
const PARTICLES = ['von', 'vom', 'van', 'zu', 'zur', 'de', 'del', 'della', 'di', 'da', 'dos', 'le', 'al', 'el', 'bin'];

/** Splits "Dr. Anna Maria von Berg" or "von Berg, Anna Maria". A single word is the last name. */
export function splitFullName(fullName: string): { firstName: string; lastName: string } {
  const [name = '', nameAfterComma] = fullName.split(',').map((part) => part.trim().replace(TITLES_PATTERN, ''));
  if (nameAfterComma) return { firstName: nameAfterComma, lastName: name };
  const words = name.split(' ');
  const particleIndex = words.findIndex((word, index) => index > 0 && PARTICLES.includes(word.toLowerCase()));
  const lastNameIndex = particleIndex === -1 ? words.length - 1 : particleIndex;
  return { firstName: words.slice(0, lastNameIndex).join(' '), lastName: words.slice(lastNameIndex).join(' ') };
}
