const padTwoDigits = (number) => String(number).padStart(2, '0')

/** Returns `m:ss`, or `h:mm:ss` from one hour. Hours do not wrap at 24. */
export function formatClockTime(wholeSec) {
  const hours = Math.floor(wholeSec / 3600)
  const minutes = Math.floor(wholeSec / 60) % 60
  const seconds = padTwoDigits(wholeSec % 60)
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`
}
