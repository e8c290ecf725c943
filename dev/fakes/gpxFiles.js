import { writeGpx } from '../../src/domain/gpx/writeGpx'
import { simulateRide } from './simulateRide'

/** Returns the text of a simulated ride's GPX file, without Gustline's own segment times. */
export function writeSimulatedGpx({ title = 'Levante', sportId = 'windsurf', hasTimes = true, ...ride } = {}) {
  const track = simulateRide({
    sportId,
    startT: Date.UTC(2024, 6, 14, 13),
    spotSlug: 'valdevaqueros',
    durationSec: 300,
    seed: 1,
    ...ride,
  })
  const text = [...writeGpx({ title, sportId }, track)]
    .join('')
    .replace(/<extensions><gustline:segment.*?<\/extensions>/g, '')
  return hasTimes ? text : text.replace(/<time>.*?<\/time>/g, '')
}
