import type { z } from 'zod';
import { catalogFileSchema } from '../catalogFiles/schema';
import { companySchema } from '../company/schema';
import { conversationSchema } from '../conversations/schema';
import { eventSchema, standSchema } from '../events/schema';
import { followUpSchema } from '../followUps/schema';
import { leadSchema } from '../leads/schema';
import { attendanceSchema, personSchema } from '../people/schema';
import { erasureSchema } from '../personalData/schema';
import { brandSchema, productSchema, templateSchema } from '../products/schema';
import { quotationSchema } from '../quotations/schema';
import { userSchema } from '../users/schema';
import type { TableReader } from './memoryTables';
import { aliasSchema } from './syncedRecord';

const companySchemas = {
  users: userSchema,
  events: eventSchema,
  stands: standSchema,
  companies: companySchema,
  brands: brandSchema,
  products: productSchema,
  templates: templateSchema,
  catalogFiles: catalogFileSchema,
  erasures: erasureSchema,
};

const eventSchemas = {
  people: personSchema,
  attendances: attendanceSchema,
  aliases: aliasSchema,
  conversations: conversationSchema,
  leads: leadSchema,
  followUps: followUpSchema,
  quotations: quotationSchema,
};

/** The collections that the change feed replicates to devices. */
export const recordSchemas = { ...companySchemas, ...eventSchemas };

export type CollectionName = keyof typeof recordSchemas;
export type RecordTypes = { [Name in CollectionName]: z.infer<(typeof recordSchemas)[Name]> };
export type SyncedRecord = RecordTypes[CollectionName];
export type RecordReader = TableReader<RecordTypes>;

export const COMPANY_COLLECTIONS = Object.keys(companySchemas) as CollectionName[];
export const EVENT_COLLECTIONS = Object.keys(eventSchemas) as CollectionName[];

export function isSyncedCollection(name: string): name is CollectionName {
  return name in recordSchemas;
}
