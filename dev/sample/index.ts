import type { ServerDependencies } from '@/server/dependencies';
import { seedAccounts } from '../accounts';
import { seedCatalogFiles } from './catalogFiles';
import { seedFair } from './fair';
import { seedLeadActivity } from './leads';
import { seedCompany, seedProducts } from './products';
import { seedQuotations } from './quotations';
import { Seeder } from './seeder';
import { seedVisitors } from './visitors';

/** `fair` is the test logins with an event and its stands; `full` adds people, products and everything else. */
export type SampleSize = 'fair' | 'full';

/** Does nothing if the store already has accounts. */
export async function seedSample(dependencies: ServerDependencies, size: SampleSize): Promise<void> {
  if (!(await seedAccounts(dependencies.store))) return;
  const seeder = new Seeder(dependencies);
  await seedFair(seeder);
  if (size === 'fair') return;
  for (const seed of [seedCompany, seedProducts, seedCatalogFiles, seedVisitors, seedLeadActivity, seedQuotations])
    await seed(seeder);
}
