import { useEffect, useState } from 'react'

const TYPING_DELAY_MS = 250

/** Returns `value` once it has not changed for `delayMs`, so that a search is not sent for every keystroke. */
export function useDebouncedValue(value, delayMs = TYPING_DELAY_MS) {
  const [settledValue, setSettledValue] = useState(value)
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), delayMs)
    return () => clearTimeout(timer)
  }, [value, delayMs])
  return settledValue
}
