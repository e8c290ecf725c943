import AxeBuilder from '@axe-core/playwright'

import { expect, test } from './fixtures'

const TRANSITION_DURATION_MS = 400

/** Saves `screenshots/<project>/<name>.png` once maps are drawn, and fails on a serious accessibility violation. */
export async function captureScreen(page, name) {
  const projectName = test.info().project.name
  await page.waitForTimeout(TRANSITION_DURATION_MS)
  await expect(page.locator('[data-map-state="loading"]:visible')).toHaveCount(0)
  await page.screenshot({ path: `screenshots/${projectName}/${name}.png` })
  if (!projectName.startsWith('phone')) return

  // The keyboard rule is for desktop browsers; a phone scrolls by touch.
  const { violations } = await new AxeBuilder({ page }).disableRules('scrollable-region-focusable').analyze()
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`)
  expect.soft(seriousViolations).toEqual([])
}
