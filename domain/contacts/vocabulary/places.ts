import { createTermMatcher } from './terms';

/** Native names and abbreviations that the ISO name lists lack. */
export const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['U.A.E.', 'الإمارات'],
  AL: ['Shqipëria'],
  AZ: ['Azərbaycan'],
  BE: ['België'],
  BG: ['България'],
  CN: ['P.R. China', 'PRC', '中国'],
  CZ: ['Česko', 'Česká republika'],
  DK: ['Danmark'],
  EE: ['Eesti'],
  EG: ['مصر'],
  FI: ['Suomi'],
  GB: ['England', 'Scotland', 'Northern Ireland', 'Großbritannien', 'İngiltere'],
  GR: ['Ελλάδα', 'Hellas'],
  HR: ['Hrvatska'],
  HU: ['Magyarország'],
  IQ: ['العراق'],
  IR: ['ایران'],
  JO: ['الأردن'],
  JP: ['日本'],
  KR: ['Korea', '대한민국'],
  LT: ['Lietuva'],
  LV: ['Latvija'],
  NL: ['Nederland', 'Holland'],
  NO: ['Norge'],
  PL: ['Polska'],
  RS: ['Srbija'],
  RU: ['Россия'],
  SA: ['KSA', 'السعودية'],
  SE: ['Sverige'],
  SI: ['Slovenija'],
  SK: ['Slovensko'],
  SY: ['Syria'],
  TR: ['Turkey'],
  UA: ['Україна'],
  // These states would otherwise be read as the countries in their names.
  US: ['New Mexico', 'New Jersey'],
};

const CITIES = {
  TR: `istanbul ankara izmir bursa antalya adana konya gaziantep kayseri mersin eskisehir kocaeli samsun trabzon denizli
    diyarbakir sakarya mugla manisa malatya erzurum tekirdag balikesir sanliurfa`,
  DE: `berlin hamburg munchen munich koln cologne frankfurt stuttgart dusseldorf leipzig dortmund essen bremen dresden
    hannover nurnberg duisburg bochum wuppertal bielefeld bonn munster mannheim karlsruhe augsburg wiesbaden mainz kiel
    aachen freiburg heidelberg`,
  AT: 'wien vienna graz linz salzburg innsbruck',
  CH: 'zurich geneve geneva basel bern lausanne luzern',
  GB: 'london manchester birmingham leeds glasgow edinburgh liverpool bristol cardiff belfast',
  IE: 'dublin',
  FR: 'paris lyon marseille toulouse bordeaux lille strasbourg cedex',
  IT: 'roma milano torino napoli bologna firenze padova',
  ES: 'madrid barcelona valencia sevilla bilbao malaga',
  PT: 'lisboa lisbon',
  NL: 'amsterdam rotterdam utrecht eindhoven den_haag',
  BE: 'bruxelles brussels antwerpen',
  PL: 'warszawa warsaw krakow wroclaw poznan gdansk',
  CZ: 'praha prague brno',
  AE: 'dubai abu_dhabi sharjah',
  SA: 'riyadh jeddah dammam',
  EG: 'cairo',
};

export const CITY_MATCHERS = Object.entries(CITIES).map(([country, cities]) => ({
  country,
  hasCity: createTermMatcher(cities),
}));

const US_STATE_CODES =
  'A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';

/** Postal codes whose format identifies the country. */
export const POSTAL_CODE_PATTERNS = {
  US: new RegExp(`\\b(${US_STATE_CODES}),? \\d{5}\\b`),
  CA: /\b[A-Z]\d[A-Z] \d[A-Z]\d\b/,
  GB: /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/,
  AU: /\b(NSW|VIC|QLD|TAS|ACT) \d{4}\b/,
  DE: /\bDE?-\d{5}\b/,
  AT: /\bAT?-\d{4}\b/,
  CH: /\bCH-\d{4}\b/,
};

/** Address conventions that make one country likely. */
export const ADDRESS_STYLE_PATTERNS = {
  TR: /\b(mah|cad|sok|sk|cd)\.|\b(mahallesi|caddesi)\b/i,
  DE: /(stra(ß|ss)e|str\.|weg|platz|allee|ring|damm|gasse) \d.{0,12}\b\d{5} \p{L}/iu,
  US: /\b(suite|ave|blvd)\b.*\p{L} \d{5}\b/iu,
};

/** Registers and legal forms of one country. A GmbH is German if its postal code has five digits. */
export const REGISTRATION_PATTERNS = {
  TR: /\bMersis\b|\bLtd\.? ?Şt[iİ]|\bA\.Ş/i,
  DE: /\b(HR[AB] \d|Amtsgericht\b)|\bGmbH\b(.*[^\d ])? \d{5} \p{Lu}\p{Ll}{3}/u,
  FR: /\bSIRE[NT]\b/,
  IT: /\b(P\. ?|Partita )IVA\b/i,
  PL: /\b(NIP|REGON|KRS):? \d|\bz o\. ?o\./,
};

export const hasStreetTerm = createTermMatcher(`
  street st road rd avenue ave av boulevard blvd lane drive way suite floor building box *strasse *str *weg *platz *allee
  *gasse postfach mah mahallesi cad caddesi cd sok sokak sk bulvari blv kat rue via viale piazza calle avenida rua ul`);
