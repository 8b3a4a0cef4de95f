import type { Seeder } from './seeder';

export const seedCatalogFiles: (seeder: Seeder) => Promise<void> = () => Promise.resolve();
