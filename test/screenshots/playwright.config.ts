import { defineConfig } from '@playwright/test';

import { exportServer, phone } from '../../playwright.config';

export default defineConfig({
  fullyParallel: true,
  workers: '100%',
  timeout: 120_000,
  reporter: 'dot',
  use: { ...phone, deviceScaleFactor: 2 },
  webServer: exportServer,
});
