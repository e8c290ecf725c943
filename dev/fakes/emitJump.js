const SAMPLE_INTERVAL_MS = 20
const MARGIN_MS = 100

/** Sends fake `sensors` the samples of a jump that ends at `endT`: riding, `airtimeSec` of freefall, and an impact. */
export function emitJump(sensors, { endT, airtimeSec }) {
  const landingT = endT - MARGIN_MS
  const takeoffT = landingT - Math.round(airtimeSec * 1000)
  for (let t = takeoffT - MARGIN_MS; t < endT; t += SAMPLE_INTERVAL_MS) {
    const airborneG = t < landingT ? 0.1 : 3.5
    sensors.emitAcceleration({ t, magnitudeG: t < takeoffT ? 1 : airborneG })
  }
}
