import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { accountsAndFeed } from './001-accountsAndFeed';
import { eventsAndVisitors } from './002-eventsAndVisitors';
import { productsAndMedia } from './003-productsAndMedia';
import { followUps } from './004-followUps';
import { quotations } from './005-quotations';
import { accountCodes } from './006-accountCodes';
import { personalData } from './007-personalData';

/** Applied in key order. A released migration is never edited; add a new one. */
const SCRIPTS = {
  '001-accountsAndFeed': accountsAndFeed,
  '002-eventsAndVisitors': eventsAndVisitors,
  '003-productsAndMedia': productsAndMedia,
  '004-followUps': followUps,
  '005-quotations': quotations,
  '006-accountCodes': accountCodes,
  '007-personalData': personalData,
};

function createMigration(script: string): Migration {
  return {
    async up(database) {
      await sql.raw(script).execute(database);
    },
  };
}

export async function applyMigrations(database: Kysely<unknown>): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(SCRIPTS).map(([name, script]) => [name, createMigration(script)]),
  );
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Cannot connect to the database or apply its migrations', { cause: error });
}
