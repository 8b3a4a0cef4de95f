import type { Seeder } from './seeder';

export const seedLeadActivity: (seeder: Seeder) => Promise<void> = () => Promise.resolve();
