import { execFileSync } from 'node:child_process'

import { drawSeascape } from '../../dev/seed/drawSeascape'

export function createPhotoFile(paletteName) {
  return { name: 'photo.png', mimeType: 'image/png', buffer: drawSeascape(paletteName) }
}

export function createVideoFile() {
  const input = '-f image2pipe -framerate 1/3 -i pipe:'
  const output = '-r 5 -pix_fmt yuv420p -movflags frag_keyframe+empty_moov -f mp4 pipe:'
  const buffer = execFileSync('ffmpeg', `-v error ${input} ${output}`.split(' '), { input: drawSeascape() })
  return { name: 'video.mp4', mimeType: 'video/mp4', buffer }
}

/** Presses the button that opens the system picker, and chooses `files` in it. */
export async function pickFiles(phone, buttonName, files) {
  const chooser = phone.waitForEvent('filechooser')
  await phone.getByRole('button', { name: buttonName }).click()
  await (await chooser).setFiles(files)
}

export async function sendText(phone, text) {
  await phone.getByRole('textbox', { name: 'Message' }).fill(text)
  await phone.getByRole('button', { name: 'Send', exact: true }).click()
}

export function getBubble(phone, text) {
  return phone.getByRole('button', { name: new RegExp(`^${text}`) })
}

/** Resolves to the pixel width of the last image in `locator`, which is 0 until the image has loaded. */
export function getImageWidth(locator) {
  return locator.evaluate((element) => [...element.querySelectorAll('img')].at(-1)?.naturalWidth ?? 0)
}
