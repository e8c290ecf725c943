import { mkdirSync, writeFileSync } from 'node:fs'

import { expect } from './fixtures'

const OUTPUT_DIRECTORY = 'screenshots/share-cards'

/** Saves the link preview image of the public web page that `page` shows. */
export async function saveShareCard(page, name) {
  const response = await page.request.get(`${page.url()}/card.png`)
  await expect(response).toBeOK()
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, await response.body())
}
