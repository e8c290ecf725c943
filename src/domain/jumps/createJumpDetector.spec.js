import { createJumpDetector } from './createJumpDetector'

/** Each phase is `[magnitudeG, durationMs]`; a magnitude of null is a gap without samples. */
function detectJumps(phases, intervalMs = 20) {
  const detector = createJumpDetector()
  const jumps = []
  let t = 0
  for (const [magnitudeG, durationMs] of [[1, 200], ...phases]) {
    for (const endT = t + durationMs; t < endT; t += intervalMs) {
      if (magnitudeG !== null) jumps.push(detector.addSample({ t, magnitudeG }))
    }
  }
  return jumps.filter(Boolean)
}

const IMPACT = [3, 100]
const fallFor = (durationMs) => [0.1, durationMs]

test.each([10, 20, 50])('a 1.0 s freefall sampled every %d ms is one jump of 1.23 m', (intervalMs) => {
  expect(detectJumps([fallFor(1000), IMPACT], intervalMs)).toEqual([
    { takeoffT: 200, airtimeSec: 1, heightM: expect.closeTo(1.226, 3) },
  ])
})

test.each([
  [280, 0],
  [300, 1],
  [6000, 1],
  [6020, 0],
])('a freefall of %d ms gives %d jumps', (durationMs, expectedCount) => {
  expect(detectJumps([fallFor(durationMs), IMPACT])).toHaveLength(expectedCount)
})

test.each([
  [300, 1],
  [320, 0],
])('an impact %d ms after the freefall gives %d jumps', (delayMs, expectedCount) => {
  expect(detectJumps([fallFor(1000), [1, delayMs], IMPACT])).toHaveLength(expectedCount)
})

test('0.3 g is not freefall', () => {
  expect(detectJumps([[0.3, 1000], IMPACT])).toEqual([])
})

test('a landing below 2 g is not an impact', () => {
  expect(detectJumps([fallFor(1000), [1.9, 500]])).toEqual([])
})

test('a sample gap cancels the whole freefall', () => {
  expect(detectJumps([fallFor(500), [null, 120], fallFor(500), IMPACT])).toEqual([])
})
