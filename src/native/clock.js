import LiveStatus from 'gustline-live-status'

const TICK_INTERVAL_MS = 1000

/** @returns {import('../services/interfaces/device').Clock} */
export function createClock() {
  const addTickUser = countUsers(
    () => LiveStatus.startTicker(TICK_INTERVAL_MS),
    () => LiveStatus.stopTicker(),
  )
  return {
    now: () => Date.now(),
    getUptimeMs: () => LiveStatus.getUptimeMs(),
    onTick(listener) {
      const subscription = LiveStatus.onTick(() => listener())
      const removeTickUser = addTickUser()
      return () => {
        subscription.remove()
        removeTickUser()
      }
    },
    keepTicking: countUsers(
      () => LiveStatus.setWakeLock(true),
      () => LiveStatus.setWakeLock(false),
    ),
  }
}

/** Returns a function that adds a user of a resource and returns its release, which is safe to call twice. */
function countUsers(onFirstAdded, onLastRemoved) {
  const users = new Set()
  return () => {
    const user = Symbol()
    users.add(user)
    if (users.size === 1) onFirstAdded()
    return () => {
      if (users.delete(user) && users.size === 0) onLastRemoved()
    }
  }
}
