import { getImportFieldLabel } from '@/domain/imports/fieldLabel';
import { IMPORT_FIELDS, MAX_IMPORT_COLUMNS, type ImportField, type ImportKind } from '@/domain/imports/schema';
import { LANGUAGES } from '@/domain/users/schema';
import { MAX_NAME_LENGTH } from '@/domain/validation/fields';
import { getTranslator } from '../http/translation';
import type { Cell } from './files/sheet';
import { extractCurrency } from './products/currencies';
import { createVocabulary, type Vocabulary } from './vocabulary';

/** Comma-separated English, Turkish and German headings, in addition to the label of each field. */
const SYNONYMS: Record<ImportField, string[]> = {
  firstName: ['given name, forename, first', 'adı', 'Rufname'],
  lastName: ['surname, family name, last', 'soyadı, soyisim', 'Familienname, Zuname'],
  fullName: [
    'name, name surname, contact, contact name, contact person, attendee, attendee name, visitor, visitor name',
    'isim, adı soyadı, isim soyisim, yetkili, ilgili kişi, katılımcı, ziyaretçi',
    'Vor- und Nachname, Ansprechpartner, Kontaktperson, Teilnehmer, Besucher',
  ],
  company: [
    'company name, organization, organisation, account name, clinic, practice',
    'firma adı, firma unvanı, şirket, şirket adı, kurum, kuruluş, klinik',
    'Firmenname, Unternehmen, Praxis',
  ],
  jobTitle: ['job, role, function', 'unvanı, görev, görevi, pozisyon, meslek', 'Funktion, Beruf, Berufsbezeichnung'],
  email: ['mail, email address, work email, business email', 'e-posta adresi, e-mail adresi', 'E-Mail-Adresse'],
  phone: [
    'tel, telephone, phone number, telephone number, work phone, business phone, mobile, mobile phone, cell phone',
    'tel no, telefon no, telefon numarası, cep, cep telefonu, iş telefonu, gsm',
    'Telefonnummer, Tel.-Nr., Rufnummer, Mobil, Mobiltelefon, Mobilnummer, Handy, Handynummer',
  ],
  country: ['country/region', 'ülkesi', 'Staat, Land/Region'],
  badgeIds: [
    'badge, badge no, badge number, badge code, barcode, QR code, ticket id, ticket number, registration id',
    'yaka kartı, yaka kartı numarası, kart no, barkod, bilet no, kayıt no',
    'Ausweis, Ausweis-ID, Ausweis-Nr., Badge-Nr., Badge-Nummer, Ticketnummer',
  ],
  isPrivacyNoticeGiven: ['privacy notice', 'aydınlatma metni, KVKK', 'Datenschutz, Datenschutzhinweis'],
  hasMarketingConsent: ['marketing opt-in', 'pazarlama onayı, ticari ileti izni', 'Marketing-Einwilligung'],
  product: ['name, product name, item, article', 'ad, ürün adı', 'Produktname, Artikel, Artikelname, Bezeichnung'],
  category: ['product category', 'ürün kategorisi', 'Produktkategorie, Warengruppe'],
  group: [
    'type, product type, product group',
    'tür, tip, ürün türü, ürün grubu',
    'Art, Typ, Produktart, Produktgruppe',
  ],
  brand: ['brands, brand name, manufacturer', 'markalar, üretici', 'Marken, Hersteller'],
  component: ['component name, part', 'bileşen adı, parça', 'Bestandteil'],
  ruleType: ['rule, rule type', 'kural', 'Regel'],
  factor: ['quantity, qty', 'çarpan, faktör, miktar, adet', 'Menge, Anzahl'],
  price: ['price, unit price, net price', 'fiyat, fiyatı, birim fiyat', 'Preis, Einzelpreis, Stückpreis, Nettopreis'],
  currency: ['currency code', 'döviz, döviz cinsi', 'Währungscode'],
  active: ['enabled', 'etkin'],
};

function createHeadingVocabulary(kind: ImportKind): Vocabulary<ImportField> {
  const listHeadings = (field: ImportField) => [
    ...LANGUAGES.map((language) => getImportFieldLabel(field, getTranslator(language))),
    ...SYNONYMS[field].flatMap((list) => list.split(', ')),
  ];
  return createVocabulary<ImportField>(
    Object.fromEntries(IMPORT_FIELDS[kind].map((field) => [field, listHeadings(field)])),
  );
}

const VOCABULARIES = { people: createHeadingVocabulary('people'), products: createHeadingVocabulary('products') };

function matchHeading(heading: string, kind: ImportKind): ImportField | null {
  if (heading.length > MAX_NAME_LENGTH) return null;
  const findField = (text: string) => VOCABULARIES[kind](text.replace(/\(.*\)/, ''));
  const field = findField(heading);
  if (field || kind === 'people') return field ?? null;
  // "Price EUR", "Preis in €", or only "EUR".
  const { currency, remainder } = extractCurrency(heading);
  return currency && (remainder === '' || findField(remainder.replace(/ in$/i, '')) === 'price') ? 'price' : null;
}

export function matchHeadings(headings: Cell[], kind: ImportKind): (ImportField | null)[] {
  const fields = headings.slice(0, MAX_IMPORT_COLUMNS).map((heading) => matchHeading(String(heading), kind));
  const hasFirstName = fields.includes('firstName');
  if (hasFirstName === fields.includes('lastName')) return fields;
  // "Name" is the last name beside "Vorname", and the first name beside "Surname".
  const missingField = hasFirstName ? 'lastName' : 'firstName';
  return fields.map((field) => (field === 'fullName' ? missingField : field));
}

export function countMatchedFields(headings: Cell[], kind: ImportKind): number {
  return new Set(matchHeadings(headings, kind).filter(Boolean)).size;
}
