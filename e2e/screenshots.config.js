import { defineConfig } from '@playwright/test'

import baseConfig from './playwright.config'

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 }
const TABLET = { viewport: { width: 1180, height: 820 } }

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testIgnore: [],
  projects: [
    { name: 'phone-light', use: { ...PHONE, colorScheme: 'light' } },
    { name: 'phone-dark', use: { ...PHONE, colorScheme: 'dark' } },
    { name: 'tablet-light', use: { ...TABLET, colorScheme: 'light' } },
    { name: 'tablet-dark', use: { ...TABLET, colorScheme: 'dark' } },
  ],
})
