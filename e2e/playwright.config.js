import { defineConfig } from '@playwright/test'
import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
  )
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!path) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH')
  return path
}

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
