import { createFakeClock } from '../fakes/fakeClock'

const STEP_INTERVAL_MS = 100
const OFFSET_KEY = 'clockOffsetMs'

/** Drives a fake clock from real time, times `speedUp`. The time that it gains survives a reload. */
export function startPreviewClock() {
  const clock = createFakeClock(Date.now() + Number(localStorage.getItem(OFFSET_KEY)))
  const clockControl = { speedUp: 1 }
  let lastRealT = Date.now()
  let pendingMs = 0
  setInterval(() => {
    pendingMs += (Date.now() - lastRealT) * clockControl.speedUp
    lastRealT = Date.now()
    const wholeSecondsMs = pendingMs - (pendingMs % 1000)
    pendingMs -= wholeSecondsMs
    clock.advance(wholeSecondsMs)
    localStorage.setItem(OFFSET_KEY, clock.now() + pendingMs - lastRealT)
  }, STEP_INTERVAL_MS)
  return { clock, clockControl }
}
