import { randomUUID } from 'node:crypto';
import { saveQuotation } from '@/domain/quotations/commands';
import { formatQuotationNumber } from '@/domain/quotations/numbers';
import type { Section } from '@/domain/quotations/schema';
import { createSection, findListPrice, listCommonBrands } from '@/domain/quotations/sections';
import { matchFields } from '@/domain/records/query';
import { findRecord, type Reading } from '@/domain/records/reading';
import { runStoreReading } from '@/server/store/reads';
import { SAMPLE_FAIR } from './fair';
import type { Seeder } from './seeder';

const INSTALLATION_CODE = 'K7M4';

type SampleSection = Pick<Section, 'productName' | 'mainQty' | 'discountPct'>;

/** The first line is priced at its list price and the others are included. */
function* buildSection(sample: SampleSection, currency: string): Reading<Section> {
  const product = yield* findRecord('products', matchFields({ name: sample.productName }));
  const [brand] = product ? yield* listCommonBrands([product]) : [];
  if (!product || !brand) throw new Error(`The sample has no product "${sample.productName}" with a brand`);
  const section = yield* createSection(product, brand);
  const unitPrice = (yield* findListPrice(section, section.lines[0]?.componentName ?? '', currency)) ?? 0;
  const lines = section.lines.map((line, index) => (index === 0 ? { ...line, priced: true, unitPrice } : line));
  return { ...section, ...sample, lines };
}

function* buildQuotation(email: string, currency: string, samples: SampleSection[]) {
  const buyer = yield* findRecord('people', matchFields({ email }));
  if (!buyer) throw new Error(`The sample has no person with email "${email}"`);
  const sections: Section[] = [];
  for (const sample of samples) sections.push(yield* buildSection(sample, currency));
  return { clientRequestId: randomUUID(), eventId: SAMPLE_FAIR.eventId, personId: buyer.id, currency, sections };
}

export async function seedQuotations(seeder: Seeder): Promise<void> {
  const loadQuotation = (email: string, currency: string, samples: SampleSection[]) =>
    runStoreReading(seeder.dependencies.store, buildQuotation(email, currency, samples));
  const today = seeder.dependencies.clock.now().toISOString();
  const formatNumber = (counter: number) => formatQuotationNumber(today, INSTALLATION_CODE, counter);

  const original = await loadQuotation('j.mueller@praxisamdom.example', 'EUR', [
    { productName: 'Two Stage Implant', mainQty: 20, discountPct: 5 },
  ]);
  const parent = await seeder.run(
    'staff',
    saveQuotation,
    { ...original, number: formatNumber(11), language: 'de', status: 'sent' },
    26,
  );

  const revision = await loadQuotation('j.mueller@praxisamdom.example', 'EUR', [
    { productName: 'Two Stage Implant', mainQty: 40, discountPct: 10 },
    { productName: 'Surgical Kit', mainQty: 1, discountPct: 0 },
  ]);
  const generalNote = 'Messepreis, Lieferung frei Haus.';
  await seeder.run('staff', saveQuotation, { ...revision, language: 'de', parentId: parent.id, generalNote }, 15);

  const scannerQuotation = await loadQuotation('ipek@bogazicidis.example', 'TRY', [
    { productName: 'Intraoral Scanner', mainQty: 1, discountPct: 8 },
  ]);
  await seeder.run('staff', saveQuotation, { ...scannerQuotation, number: formatNumber(12), language: 'tr' }, 4);
}
