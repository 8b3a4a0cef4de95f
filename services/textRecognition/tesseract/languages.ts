/** The languages of the app. Every card is read in these, and their workers stay loaded. */
export const CORE_LANGUAGES = ['eng', 'tur', 'deu'];

/** A model knows only the letters of its own language. scripts/tesseractFiles.ts must provide each of these. */
const COUNTRIES_BY_LANGUAGE = {
  eng: ['GB', 'IE', 'US', 'CA', 'AU', 'NZ', 'IN', 'AE', 'SA'],
  tur: ['TR', 'AZ'],
  deu: ['DE', 'AT', 'CH', 'LI'],
  fra: ['FR', 'BE', 'LU', 'MA', 'DZ', 'TN'],
  ita: ['IT'],
  spa: ['ES', 'MX', 'AR', 'CO', 'CL', 'PE'],
  por: ['PT', 'BR'],
  pol: ['PL'],
};

export function findCountryLanguage(country = ''): string | undefined {
  return Object.entries(COUNTRIES_BY_LANGUAGE).find(([, countries]) => countries.includes(country))?.[0];
}
