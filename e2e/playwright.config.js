import { defineConfig } from '@playwright/test'

import { findChromium } from '../scripts/support/findChromium.mjs'

export default defineConfig({
  testIgnore: 'screenshots/**',
  globalSetup: './support/startStack.js',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic', '--enable-unsafe-swiftshader'] },
  },
})
