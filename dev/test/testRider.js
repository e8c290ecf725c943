import { METERS_PER_DEGREE } from '../../src/domain/geo'
import { emitJump } from '../fakes/emitJump'
import { flushPromises } from './flushPromises'

const LAUNCH = { lat: 36.0665, lon: -5.686 }

/** A rider who moves south from Valdevaqueros on fake `services`. Each method advances the clock itself. */
export function createTestRider({ clock, location, sensors }) {
  let distanceM = 0

  /** `overrides` are properties of the Fix. */
  function emitFix(overrides) {
    const position = { lat: LAUNCH.lat - distanceM / METERS_PER_DEGREE, lon: LAUNCH.lon }
    location.emitFix({ t: clock.now(), ...position, accuracyM: 5, altM: 0, speedMs: 0, batteryLevel: 1, ...overrides })
  }

  async function wait(durationSec, onSecond) {
    for (let second = 1; second <= durationSec; second += 1) {
      clock.advance(1000)
      onSecond?.(second)
      await flushPromises()
    }
  }

  return {
    emitFix,
    wait,
    move: (durationSec, speedMs, overrides) =>
      wait(durationSec, () => {
        distanceM += speedMs
        emitFix({ speedMs, ...overrides })
      }),
    jump(airtimeSec) {
      emitJump(sensors, { endT: clock.now(), airtimeSec })
      return flushPromises()
    },
  }
}
