import { test } from './fixtures'

/** Sets the viewport to the narrowest supported width, except in the `tablet` project. */
export async function resizeToSmallPhone(page, height) {
  if (test.info().project.name !== 'tablet') await page.setViewportSize({ width: 320, height })
}
