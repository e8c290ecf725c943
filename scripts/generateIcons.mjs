// Renders assets/icon/icon.svg into the icon and launch images of both platforms. Usage: node scripts/generateIcons.mjs
import { chromium } from '@playwright/test'
import { readFileSync } from 'node:fs'

import { findChromium } from './support/findChromium.mjs'

const IOS_DIRECTORY = 'ios/Gustline/Images.xcassets'
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const TRANSPARENT_CSS = '#background { display: none }'
// An adaptive icon is 108 dp wide, of which a launcher shows at most the central 72 dp.
const ADAPTIVE_CSS = `${TRANSPARENT_CSS} svg { scale: ${72 / 108} }`

const images = [
  { path: `${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`, size: 1024, css: '' },
  { path: `${IOS_DIRECTORY}/LaunchLogo.imageset/logo.png`, size: 600, css: TRANSPARENT_CSS },
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => {
    const directory = `android/app/src/main/res/mipmap-${density}`
    return [
      { path: `${directory}/ic_launcher.png`, size: 48 * scale, css: 'svg { border-radius: 22% }' },
      { path: `${directory}/ic_launcher_foreground.png`, size: 108 * scale, css: ADAPTIVE_CSS },
    ]
  }),
]

const svg = readFileSync('assets/icon/icon.svg', 'utf8')
const browser = await chromium.launch({ executablePath: findChromium() })
const page = await browser.newPage()
for (const { path, size, css } of images) {
  await page.setViewportSize({ width: size, height: size })
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`)
  // The App Store rejects an icon with an alpha channel.
  await page.screenshot({ path, omitBackground: css !== '' })
}
await browser.close()
