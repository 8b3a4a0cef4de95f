import { openPostgresStore } from '@/server/store/postgres/postgresStore';
import { createTestDatabase } from './database';

/** The global setup of Vitest and Playwright. Copying a migrated database takes a third of the time of migrating. */
export default async function createTemplate() {
  const template = await createTestDatabase();
  await (await openPostgresStore(template.url)).close();
  process.env.TEST_TEMPLATE_NAME = template.name;
  return template.drop;
}
