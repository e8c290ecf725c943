import { useEffect, useState } from 'react'

const TYPING_DELAY_MS = 250

/** Returns `value` once it has stopped changing, so that a search is not sent for every keystroke. */
export function useDebouncedValue(value) {
  const [settledValue, setSettledValue] = useState(value)
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), TYPING_DELAY_MS)
    return () => clearTimeout(timer)
  }, [value])
  return settledValue
}
