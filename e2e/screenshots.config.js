import { defineConfig } from '@playwright/test'

import baseConfig from './playwright.config'

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 }
const TABLET = { viewport: { width: 1180, height: 820 } }

// A project runs each flow once, and captureScreen saves every variant of a screen.
export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testIgnore: [],
  workers: '100%',
  timeout: 600_000,
  projects: [
    { name: 'tablet', use: TABLET, grepInvert: /@phone-only/ },
    { name: 'phone', use: PHONE, testIgnore: 'splitView.spec.js' },
    {
      name: 'translated',
      use: PHONE,
      // The server states repeat the same few sentences, which other specs also capture.
      testIgnore: ['splitView.spec.js', 'serverStates.spec.js'],
      metadata: { languages: ['de', 'fr', 'es'], viewport: { width: 320, height: 700 } },
    },
  ],
})
