import AxeBuilder from '@axe-core/playwright'

import { findClippedText } from './findClippedText'
import { expect, test } from './fixtures'

const TRANSITION_DURATION_MS = 400
// The browser's pager leaves unselected tabs in the keyboard order. They are checked when they are selected.
const UNSELECTED_TAB_SELECTOR = '[aria-hidden="true"]:has(h1)'

/**
 * Saves `screenshots/<project>-<variant>/<name>.png` once maps are drawn. The variants are the two colour schemes, in
 * which a serious accessibility violation fails the test, or the project's `metadata.languages`, in which clipped text
 * does.
 */
export function captureScreen(page, name) {
  const { metadata } = test.info().project
  return metadata.languages ? captureLanguages(page, name, metadata) : captureColorSchemes(page, name)
}

async function captureColorSchemes(page, name) {
  // The current scheme comes first, because each change reloads the maps.
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches)
  for (const colorScheme of isDark ? ['dark', 'light'] : ['light', 'dark']) {
    await page.emulateMedia({ colorScheme })
    await saveScreenshot(page, name, colorScheme)
    expect.soft(await findSeriousViolations(page, colorScheme), `violations in ${name} (${colorScheme})`).toEqual([])
  }
}

async function captureLanguages(page, name, { languages, viewport }) {
  const originalViewport = page.viewportSize()
  await page.setViewportSize(viewport)
  for (const language of languages) {
    await changeLanguage(page, language)
    await saveScreenshot(page, name, language)
    expect.soft(await page.evaluate(findClippedText), `clipped text in ${name} (${language})`).toEqual([])
  }
  await changeLanguage(page, 'en')
  await page.setViewportSize(originalViewport)
  await page.waitForTimeout(TRANSITION_DURATION_MS)
}

/** A public web page has no app, and keeps the language of its request. */
function changeLanguage(page, language) {
  return page.evaluate(async (value) => void (await window.gustline?.i18n.changeLanguage(value)), language)
}

async function saveScreenshot(page, name, variant) {
  await page.waitForTimeout(TRANSITION_DURATION_MS)
  await expect(page.locator('[data-map-state="loading"]:visible')).toHaveCount(0)
  await page.screenshot({ path: `screenshots/${test.info().project.name}-${variant}/${name}.png` })
}

async function findSeriousViolations(page, colorScheme) {
  // Legacy mode analyses in the page itself; the default opens another tab for each analysis.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(UNSELECTED_TAB_SELECTOR)
    .options({ resultTypes: ['violations'] })
  // Only contrast depends on the scheme. The keyboard rule is for desktop browsers; a phone scrolls by touch.
  if (colorScheme === 'dark') axe.withRules('color-contrast')
  else axe.disableRules('scrollable-region-focusable')
  const { violations } = await axe.analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`)
}
