import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { createCatalogFile } from '@/domain/catalogFiles/commands';
import { getMediaUrl } from '@/domain/media/mediaUrl';
import { commitChanges } from '@/server/feed/commit';
import { receiveFile } from '@/server/media/receiveFile';
import { DEV_USERS } from '../accounts';
import { drawCatalog, type CatalogChapter } from './catalogPdf';
import { SAMPLE_FAIR } from './fair';
import type { Seeder } from './seeder';

const DIAMETERS = ['3.3', '3.75', '4.2', '5.0'];
const LENGTHS = ['6', '8', '10', '11.5', '13', '16'];

function buildImplantChapters(name: string, articlePrefix: string, description: string): CatalogChapter[] {
  return DIAMETERS.map((diameter, diameterIndex) => ({
    title: `${name} Ø ${diameter} mm`,
    description,
    rows: [
      ['Article', 'Diameter', 'Length', 'Material'],
      ...LENGTHS.map((length, lengthIndex) => [
        `${articlePrefix}-${diameterIndex + 1}0${lengthIndex + 1}`,
        `${diameter} mm`,
        `${length} mm`,
        'Titanium grade 4',
      ]),
    ],
  }));
}

const CHAPTERS_BY_TITLE: Record<string, CatalogChapter[]> = {
  'Implant systems': [
    ...buildImplantChapters(
      'Two Stage',
      'TS',
      'A tapered bone-level implant with an internal conical connection. One prosthetic platform fits straight and angled abutments.',
    ),
    ...buildImplantChapters(
      'Compressive',
      'CP',
      'A one-piece implant with a compression thread for narrow ridges. It is supplied sterile, with its carrier.',
    ),
  ],
  'Surgical kit guide': [
    {
      title: 'What the kit contains',
      description: 'The instruments are arranged in the order of use, in a tray that goes into the autoclave as it is.',
      rows: [
        ['Article', 'Instrument', 'Quantity'],
        ['SK-101', 'Sterilisation tray', '1'],
        ['SK-102', 'Drill', '3'],
        ['SK-103', 'Torque wrench', '1'],
      ],
    },
  ],
};

async function storeFile({ dependencies: { store, media, clock } }: Seeder, bytes: Buffer): Promise<string> {
  const file = {
    ...(await receiveFile(media, Readable.from(bytes), bytes.length)),
    id: randomUUID(),
    uploadedBy: DEV_USERS.admin.id,
    createdAt: clock.now().toISOString(),
  };
  await commitChanges(store, (changes) => Promise.resolve(changes.put('mediaFiles', file)));
  return getMediaUrl(file.id);
}

export async function seedCatalogFiles(seeder: Seeder): Promise<void> {
  for (const [title, chapters] of Object.entries(CHAPTERS_BY_TITLE)) {
    const bytes = await drawCatalog(title, chapters);
    const fileUrl = await storeFile(seeder, bytes);
    await seeder.run('admin', createCatalogFile, {
      eventId: SAMPLE_FAIR.eventId,
      title,
      fileUrl,
      sizeBytes: bytes.length,
    });
  }
}
