import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium';

const EXPORT_PORT = 8090;
const DEV_PORT = 8091;

export const exportServer = {
  command: `npx sirv dev/dist --host 127.0.0.1 --port ${EXPORT_PORT} --quiet`,
  cwd: __dirname,
  port: EXPORT_PORT,
};

export const phone = {
  baseURL: `http://127.0.0.1:${EXPORT_PORT}`,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  actionTimeout: 15_000,
  launchOptions,
};

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'dot',
  use: phone,
  projects: [
    { name: 'export' },
    {
      // The drag library has faults that show only under the dev server, and so do React's warnings.
      name: 'dev server',
      grep: /@dev/,
      timeout: 400_000,
      use: { baseURL: `http://localhost:${DEV_PORT}` },
    },
  ],
  webServer: [exportServer, { command: `npm run dev -- --port ${DEV_PORT}`, port: DEV_PORT }],
});
