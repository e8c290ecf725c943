import AxeBuilder from '@axe-core/playwright'

import { findClippedText } from './findClippedText'
import { expect, test } from './fixtures'

const TRANSITION_DURATION_MS = 400

/**
 * Saves `screenshots/<project>/<name>.png` once maps are drawn. On a phone it fails on a serious accessibility
 * violation or, in a project with a `metadata.language`, on clipped text.
 */
export async function captureScreen(page, name) {
  const { project } = test.info()
  if (project.metadata.language) return captureTranslatedScreen(page, name, project.metadata)
  await saveScreenshot(page, name)
  if (project.name.startsWith('phone')) await checkAccessibility(page, name)
}

async function captureTranslatedScreen(page, name, { language, viewport }) {
  const originalViewport = page.viewportSize()
  await page.setViewportSize(viewport)
  const originalLanguage = await switchLanguage(page, language)
  await saveScreenshot(page, name)
  expect.soft(await page.evaluate(findClippedText), `clipped text in ${name}`).toEqual([])
  await switchLanguage(page, originalLanguage)
  await page.setViewportSize(originalViewport)
  await page.waitForTimeout(TRANSITION_DURATION_MS)
}

/** Returns the previous language. A public web page has no app, and keeps the language of its request. */
function switchLanguage(page, language) {
  return page.evaluate(async (nextLanguage) => {
    const previousLanguage = window.gustline?.i18n.language
    await window.gustline?.i18n.changeLanguage(nextLanguage)
    return previousLanguage
  }, language)
}

async function saveScreenshot(page, name) {
  await page.waitForTimeout(TRANSITION_DURATION_MS)
  await expect(page.locator('[data-map-state="loading"]:visible')).toHaveCount(0)
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` })
}

async function checkAccessibility(page, name) {
  // The keyboard rule is for desktop browsers; a phone scrolls by touch.
  const { violations } = await new AxeBuilder({ page }).disableRules('scrollable-region-focusable').analyze()
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`)
  expect.soft(seriousViolations).toEqual([])
}
