import { defineConfig } from '@playwright/test'

import baseConfig from './playwright.config'

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 }
const TABLET = { viewport: { width: 1180, height: 820 } }
const SMALL_VIEWPORT = { width: 320, height: 700 }

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  // A phone has no split view, so only the tablet projects run that spec.
  testIgnore: 'splitView.spec.js',
  projects: [
    { name: 'phone-light', use: { ...PHONE, colorScheme: 'light' } },
    { name: 'phone-dark', use: { ...PHONE, colorScheme: 'dark' } },
    // The specs run in English, and captureScreen switches the language and the viewport for each picture.
    { name: 'phone-german-320', use: PHONE, metadata: { language: 'de', viewport: SMALL_VIEWPORT } },
    { name: 'phone-french-320', use: PHONE, metadata: { language: 'fr', viewport: SMALL_VIEWPORT } },
    { name: 'phone-spanish-320', use: PHONE, metadata: { language: 'es', viewport: SMALL_VIEWPORT } },
    { name: 'tablet-light', testIgnore: [], use: { ...TABLET, colorScheme: 'light' } },
    { name: 'tablet-dark', testIgnore: [], use: { ...TABLET, colorScheme: 'dark' } },
  ],
})
