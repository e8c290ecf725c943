import { execFileSync } from 'node:child_process'

import { drawSeascape } from '../../dev/seed/drawSeascape'
import { pressButton } from './pressButton'

export function createPhotoFile(paletteName) {
  return { name: 'photo.png', mimeType: 'image/png', buffer: drawSeascape(paletteName) }
}

export function createVideoFile() {
  const input = '-f image2pipe -framerate 1/3 -i pipe:'
  const output = '-r 5 -pix_fmt yuv420p -movflags frag_keyframe+empty_moov -f mp4 pipe:'
  const buffer = execFileSync('ffmpeg', `-v error ${input} ${output}`.split(' '), { input: drawSeascape() })
  return { name: 'video.mp4', mimeType: 'video/mp4', buffer }
}

export async function sendText(phone, text) {
  await phone.getByRole('textbox', { name: 'Message' }).fill(text)
  await pressButton(phone, 'Send')
}

export function getBubble(phone, text) {
  return phone.getByRole('button', { name: new RegExp(`^${text}`) })
}

/** Resolves to the pixel width of the last image in `locator`, which is 0 until the image has loaded. */
export function getImageWidth(locator) {
  return locator.evaluate((element) => [...element.querySelectorAll('img')].at(-1)?.naturalWidth ?? 0)
}
