import type { FastifyRequest } from 'fastify';
import { createInstance } from 'i18next';
import type { Translate } from '@/domain/protocol/describeRefusal';
import { LANGUAGES, type Language } from '@/domain/users/schema';
import { translationOptions } from '@/i18n/locales';
import type { Caller } from '../auth/sessions';

const translations = createInstance();
void translations.init(translationOptions);

export function getTranslator(language: Language): Translate {
  return translations.getFixedT(language) as Translate;
}

/** The language of the signed-in user; without one, the first supported language in Accept-Language. */
export function getRequestLanguage(request: FastifyRequest): Language {
  const acceptedCodes = (request.headers['accept-language'] ?? '').split(',').map((tag) => tag.trim().slice(0, 2));
  const acceptedLanguage = acceptedCodes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0];
  return (request.caller as Caller | undefined)?.user.language ?? acceptedLanguage ?? 'en';
}
