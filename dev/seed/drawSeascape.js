import { crc32, deflateSync } from 'node:zlib'
import { clamp } from '../../src/domain/clamp'

const WIDTH = 720
const HEIGHT = 480
const HORIZON_Y = 300
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex')
const PALETTES = {
  noon: { sky: [40, 130, 200], haze: [205, 235, 245], sea: [0, 107, 125], kite: [255, 110, 40] },
  sunset: { sky: [58, 62, 130], haze: [255, 170, 90], sea: [20, 50, 85], kite: [201, 244, 85] },
}

const mixColors = (from, to, amount) => from.map((value, index) => value + (to[index] - value) * clamp(amount, 0, 1))

/** Returns a PNG of a kite over the sea. `paletteName` is noon or sunset. */
export function drawSeascape(paletteName = 'noon') {
  const rowLength = 1 + WIDTH * 3
  const rows = Buffer.alloc(HEIGHT * rowLength)
  for (let y = 0; y < HEIGHT; y += 1)
    for (let x = 0; x < WIDTH; x += 1) rows.set(computeColor(x, y, PALETTES[paletteName]), y * rowLength + 1 + x * 3)

  const header = Buffer.concat([encodeInteger(WIDTH), encodeInteger(HEIGHT), Buffer.from([8, 2, 0, 0, 0])])
  const chunks = [encodeChunk('IHDR', header), encodeChunk('IDAT', deflateSync(rows)), encodeChunk('IEND', Buffer.of())]
  return Buffer.concat([PNG_SIGNATURE, ...chunks])
}

function computeColor(x, y, { sky, haze, sea, kite }) {
  if (y >= HORIZON_Y) {
    const depth = (y - HORIZON_Y) / (HEIGHT - HORIZON_Y)
    const ripple = Math.sin(90 * Math.sqrt(depth) + 2 * Math.sin(x / (12 + 50 * depth) + 25 * depth))
    const glitter = Math.exp(-(((x - 190) / (40 + 110 * depth)) ** 2))
    return mixColors(sea, haze, 0.3 * (1 - depth) ** 2 + (0.08 + 0.5 * glitter) * clamp(ripple, 0, 1))
  }
  const sunDistance = Math.hypot(x - 190, y - 235)
  const sunlight = Math.max(30 - sunDistance, 0.7 * Math.exp(-sunDistance / 70))
  const kiteDepth = Math.min(84 - Math.hypot(x - 480, y - 150), Math.hypot(x - 466, y - 184) - 88)
  return mixColors(mixColors(mixColors(sky, haze, (y / HORIZON_Y) ** 1.5), [255, 250, 225], sunlight), kite, kiteDepth)
}

function encodeChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data])
  return Buffer.concat([encodeInteger(data.length), body, encodeInteger(crc32(body))])
}

function encodeInteger(value) {
  const bytes = Buffer.alloc(4)
  bytes.writeUInt32BE(value)
  return bytes
}
