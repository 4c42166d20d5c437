import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const executablePath =
  process.env.CHROMIUM_PATH || execFileSync('which', ['chromium']).toString().trim();

export default defineConfig({
  testDir: 'test',
  globalSetup: './test/browser/export-preview.ts',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: { actionTimeout: 20_000, launchOptions: { executablePath } },
  projects: [
    { name: 'journeys', testMatch: 'journeys/*.journey.ts' },
    { name: 'tour', testMatch: 'tour/*.tour.ts' },
    { name: 'bench', testDir: 'bench', testMatch: '*.browser.ts' },
  ],
});
