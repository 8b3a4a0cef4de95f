import type { Seeder } from './seeder';

export const seedQuotations: (seeder: Seeder) => Promise<void> = () => Promise.resolve();
