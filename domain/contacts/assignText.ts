import { hasEnoughDigits } from '../people/phone';
import { findPrintedEmail } from './cards/internetAddresses';
import { splitPrintedName } from './cards/personName';
import { choosePhone, listPhones } from './cards/phones';
import { compactContact, type Contact } from './contact';
import { findTrailingCountry } from './countries';
import { restoreNameCase, stripTitles } from './names';

export type AssignmentTarget = keyof Contact | 'fullName';

function convertText(text: string, target: AssignmentTarget, country: string | undefined): Contact {
  switch (target) {
    case 'fullName':
      return text.includes(' ') && !hasEnoughDigits(text) ? splitPrintedName(text, country) : {};
    case 'firstName':
    case 'lastName':
      return { [target]: restoreNameCase(stripTitles(text), country) };
    case 'email':
      return { email: findPrintedEmail(text) ?? text };
    case 'phone':
      return hasEnoughDigits(text) ? { phone: choosePhone(listPhones(text), country) ?? text } : {};
    case 'country':
      return { country: findTrailingCountry(text) };
    default:
      return { [target]: text };
  }
}

/** Returns the values for a `text` that the user assigns to `target`, without labels and titles. May be empty. */
export function assignText(text: string, target: AssignmentTarget, country?: string): Contact {
  return compactContact(convertText(text, target, country));
}
