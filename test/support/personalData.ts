import { randomInt, randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { recordSchemas } from '@/domain/records/collections';
import { buildPerson, createConversation } from './builders';
import { runSql } from './database';
import { createFollowUp } from './followUps';
import { createQuotation } from './quotations';

const SERVER_ONLY_COLLECTIONS = [
  'auditEntries',
  'cardPhotos',
  'commits',
  'erasedIdentities',
  'feedEntries',
  'lookupDigests',
  'mediaFiles',
];

/** A person whose every text and photo contains a unique `marker`. `pattern` finds any of their data. */
export function buildMarkedVisitor() {
  const marker = `Q${randomUUID().slice(0, 8)}`;
  const phoneDigits = randomInt(1_000_000, 9_999_999);
  return {
    marker,
    pattern: new RegExp(`${marker}|532${phoneDigits}`, 'i'),
    photo: Buffer.from(`\xFF\xD8\xFF card of ${marker}`, 'latin1'),
    fields: buildPerson({
      lastName: marker,
      company: `${marker} Dental`,
      jobTitle: `Owner of ${marker}`,
      email: `${marker.toLowerCase()}@visitor.example`,
      phone: `+90532${phoneDigits}`,
    }),
  };
}

export async function uploadPhoto(client, photo) {
  return (await client.upload('/media', photo)).body.url;
}

/** Stores a marked visitor with every kind of record that can hold text about a person, except a sent quotation. */
export async function createMarkedVisitor(manager) {
  const visitor = buildMarkedVisitor();
  const { marker } = visitor;
  const leadId = randomUUID();
  const cardImageUrl = await uploadPhoto(manager, visitor.photo);
  const { id: conversationId, personId } = await createConversation(manager, {
    leadId,
    person: { ...visitor.fields, cardImageUrl, badgeId: `badge-${marker}`, hasMarketingConsent: true },
    topics: [marker],
    interestNote: `${marker} needs implants`,
    generalNote: `${marker} runs two clinics`,
  });
  await manager.create(`/leads/${leadId}/stage`, { stage: 'qualified', reason: `${marker} has a budget` });
  const followUp = await createFollowUp(manager, { leadId, title: `Call ${marker}`, note: `Ask for ${marker}` });
  await createQuotation(manager, { personId, generalNote: `For ${marker}` });
  return { ...visitor, personId, conversationId, leadId, cardImageUrl, followUpId: followUp.id };
}

export function erasePerson(admin, personId) {
  return admin.create(`/people/${personId}/erase`);
}

async function dumpTables({ databaseUrl, store }) {
  if (!databaseUrl) {
    const collections = [...Object.keys(recordSchemas), ...SERVER_ONLY_COLLECTIONS];
    return Promise.all(collections.map(async (name) => ({ name, text: JSON.stringify(await store.find(name, {})) })));
  }
  return runSql(
    databaseUrl,
    `select table_name as name, table_to_xml(quote_ident(table_name)::regclass, false, false, '')::text as text
     from information_schema.tables where table_schema = current_schema()`,
  );
}

async function dumpMediaDirectory({ mediaDirectory }) {
  const fileNames = await readdir(mediaDirectory);
  const contents = await Promise.all(fileNames.map((fileName) => readFile(join(mediaDirectory, fileName), 'latin1')));
  return { name: 'media', text: contents.join() };
}

/** Returns the sorted names of the tables that match `pattern`, and "media" if a stored file does. */
export async function searchServer(server, pattern) {
  const dumps = [...(await dumpTables(server)), await dumpMediaDirectory(server)];
  return dumps.flatMap(({ name, text }) => (pattern.test(text) ? [name] : [])).sort();
}

/** Returns the sorted names of the parts of a test device's storage that match `pattern`. */
export async function searchDevice({ ports, files }, pattern) {
  const rows = [...ports.replica.rowsByScope.values()].flatMap((rowsByKey) => [...rowsByKey.values()]);
  const dumps = [
    ...rows.map(({ collection, record }) => [collection, JSON.stringify(record)]),
    ...[...ports.storage.values].map(([key, value]) => [key.split('/')[0], value]),
    ['acceptedWrites', JSON.stringify(await ports.acceptedWrites.list())],
    ['photos', [...files.values()].join()],
  ];
  return [...new Set(dumps.flatMap(([name, text]) => (pattern.test(text) ? [name] : [])))].sort();
}
