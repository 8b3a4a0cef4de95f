import { parsePhone } from '../../people/phone';
import { findBest, sumWeights } from '../contact';
import { splitPhoneNumbers } from '../phoneNumbers';
import { createTermMatcher } from '../vocabulary/terms';
import { getCenterY, type RecognizedLine } from './segments';

export interface PrintedPhone {
  number: string;
  label: string;
}

const NUMBER_PATTERN = /(\(?\+ ?\(?\d[\d ()./–-]{5,}\d|\(?\d[\d ()./–-]{5,}\d)/;
/** Dates, opening hours, year ranges and ZIP+4 codes. */
const OTHER_NUMBER_PATTERN =
  /^(\d\d?[./]\d\d?[./]\d{4}|\d\d?\.\d\d ?[–-] ?\d\d?\.\d\d.*|(19|20)\d\d ?[–-] ?20\d\d|[1-9]\d{4}-\d{4})$/;
const MIN_DIGIT_COUNT = 7;
const MIN_UNLABELLED_DIGIT_COUNT = 9;
const MAX_DIGIT_COUNT = 17;
/** In line heights. */
const MAX_LABEL_GAP = 6;
/** Mobile ranges in E.164. The library's metadata for number types would add 80 kB to the app. */
const MOBILE_PREFIX =
  /^\+(905|491[5-7]|447|436|417[5-9]|33[67]|393|34[67]|316|324[5-9]|467|3519|3069|79|9715|9665|9725|201|989|91[6-9]|861[3-9]|8210|614|55\d\d9)/;

const isFaxLabel = createTermMatcher('f fx *fax *faks facsimile telecopie* belgegecer факс');
const isMobileLabel = createTermMatcher(
  'm c mob* cell* cel celular cep gsm handy funk movil port portable kom whatsapp моб',
);
const isVoiceLabel = createTermMatcher(
  't p d o tel tlf ph phone telephone telefon* fon office direct direkt durchwahl',
);
const isSwitchboardLabel = createTermMatcher('toll_free freephone hotline main zentrale santral pbx');
const isRegistrationLabel = createTermMatcher(
  'iban vat ust* uid hrb steuer* tax vergi vkn mersis sicil iva nip cif siret reg box postfach c_r iso',
);

const isPhoneLabel = (label: string) => isVoiceLabel(label) || isMobileLabel(label) || isFaxLabel(label);

function isPhone({ number, label }: PrintedPhone): boolean {
  const digitCount = number.replace(/\D/g, '').length;
  if (digitCount < MIN_DIGIT_COUNT || digitCount > MAX_DIGIT_COUNT || OTHER_NUMBER_PATTERN.test(number)) return false;
  if (number.includes('+')) return true;
  if (isRegistrationLabel(label)) return false;
  if (isPhoneLabel(label)) return true;
  return digitCount >= MIN_UNLABELLED_DIGIT_COUNT || label.trim() === '';
}

/** Returns the numbers in one line of text, each with the label before it or, if the line has none there, after it. */
export function listPhones(text: string): PrintedPhone[] {
  // Splitting by a capturing group alternates between surrounding text and numbers.
  const parts = text.replace(/\S+@\S+/g, '').split(NUMBER_PATTERN);
  const labelOffset = /\p{L}/u.test(parts[0] ?? '') ? -1 : 1;
  return parts
    .flatMap((part, index) => {
      if (index % 2 === 0) return [];
      return splitPhoneNumbers(part).map((number) => ({ number, label: parts[index + labelOffset] ?? '' }));
    })
    .filter(isPhone);
}

/** Labels that are set in a column of their own are recognized as separate lines. */
function findDetachedLabel(line: RecognizedLine, labelLines: RecognizedLine[]): string {
  const candidates = labelLines.filter(({ frame }) => {
    const gap = line.frame.left - frame.left - frame.width;
    return frame.left < line.frame.left && gap < MAX_LABEL_GAP * frame.height;
  });
  const getCloseness = (label: RecognizedLine) => -Math.abs(getCenterY(label) - getCenterY(line));
  return findBest(candidates, getCloseness, -line.frame.height / 2)?.text ?? '';
}

export function listCardPhones(lines: RecognizedLine[]): PrintedPhone[] {
  const labelLines = lines.filter(({ text }) => /^\p{L}+[.: ]*$/u.test(text) && isPhoneLabel(text));
  return lines.flatMap((line) => listPhones(`${findDetachedLabel(line, labelLines)} ${line.text}`));
}

/** Prefers a mobile number and never returns one that is only a fax. */
export function choosePhone(phones: PrintedPhone[], country: string | undefined): string | undefined {
  const isFaxOnly = ({ label }: PrintedPhone) => isFaxLabel(label) && !/(tel|phone|fon)\.? ?[/&+-]/i.test(label);
  const getScore = ({ number, label }: PrintedPhone) => {
    const parsed = parsePhone(number, country);
    return sumWeights(
      [4, parsed?.isPossible() ?? false],
      [2, isMobileLabel(label)],
      [1, MOBILE_PREFIX.test(parsed?.number ?? '')],
      [-0.5, isSwitchboardLabel(label)],
    );
  };
  return findBest(
    phones.filter((phone) => !isFaxOnly(phone)),
    getScore,
  )?.number;
}
