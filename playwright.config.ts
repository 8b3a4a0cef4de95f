import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '**/*.journey.ts',
  globalSetup: './test/support/createTemplate.ts',
  outputDir: '.cache/playwright',
  fullyParallel: true,
  forbidOnly: true,
  // A journey spends a part of its time waiting for polls and frames, which a third worker fills on two cores.
  workers: 3,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000 },
});
