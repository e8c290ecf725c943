import { test as baseTest, expect } from '@playwright/test'

// Chromium logs each refused request, which many tests cause on purpose.
const EXPECTED_CONSOLE_ERROR = /Failed to load resource|WebSocket connection/

/**
 * `phone` is a page with the app open and signed out. `openPhone()` opens another device, with storage of its own.
 * A test fails if any of its phones logs an error.
 */
export const test = baseTest.extend({
  openPhone: async ({ browser }, use) => {
    const contexts = []
    const errors = []
    await use(async (contextOptions) => {
      const context = await browser.newContext(contextOptions)
      contexts.push(context)
      const page = await context.newPage()
      page.on('pageerror', (error) => errors.push(error.stack))
      page.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text())) errors.push(message.text())
      })
      await page.goto(new URL('/app.html', process.env.PREVIEW_URL).href)
      await waitForApp(page)
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
    expect(errors).toEqual([])
  },
  phone: async ({ openPhone }, use) => use(await openPhone()),
})

export { expect }

function waitForApp(phone) {
  return phone.waitForFunction(() => window.gustline?.navigationRef.isReady())
}

/** Kills the app and launches it again. */
export async function restartApp(phone) {
  await phone.waitForFunction(() => window.gustline.controls.isSaved())
  await phone.reload()
  await waitForApp(phone)
}

export function openScreen(phone, name, params) {
  return phone.evaluate((route) => window.gustline.navigationRef.navigate(...route), [name, params])
}

export function setAirplaneMode(phone, isOn) {
  return phone.evaluate((isOnline) => window.gustline.services.networkStatus.setOnline(isOnline), !isOn)
}

/** Returns what the phone's fakes were sent with this `type`; see dev/fakes/fakeDevice.js. */
export async function getOutputs(phone, type) {
  return (await phone.evaluate(() => window.gustline.services.outputs)).filter((output) => output.type === type)
}

export function getApiUrl(phone) {
  return phone.evaluate(() => window.gustline.services.config.apiUrl)
}
