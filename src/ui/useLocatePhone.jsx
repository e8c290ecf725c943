import { useState } from 'react'

import { useServices } from '../services/ServicesContext'
import { LocationDisclosureSheet } from './recording/LocationSheets'
import { useToast } from './useToast'

/**
 * `locatePhone` takes one fix and passes it to `onLocated`, or shows `failureMessage`. Render `disclosureSheet`: it
 * precedes the system's prompt, which appears only once and also covers recording.
 */
export function useLocatePhone({ onLocated, failureMessage }) {
  const { location } = useServices()
  const { showMessage } = useToast()
  const [isLocating, setIsLocating] = useState(false)
  const [isDisclosureVisible, setIsDisclosureVisible] = useState(false)

  const requestFix = async () => {
    setIsDisclosureVisible(false)
    setIsLocating(true)
    const fix = await location
      .requestPermission()
      .then(() => location.getCurrentFix())
      .catch(() => null)
    setIsLocating(false)
    if (fix) onLocated(fix)
    else showMessage(failureMessage)
  }
  const locatePhone = async () => {
    const permission = await location.getPermission().catch(() => null)
    if (permission === 'undetermined') setIsDisclosureVisible(true)
    else await requestFix()
  }
  const disclosureSheet = (
    <LocationDisclosureSheet
      isVisible={isDisclosureVisible}
      onAccept={requestFix}
      onClose={() => setIsDisclosureVisible(false)}
    />
  )
  return { locatePhone, isLocating, disclosureSheet }
}
