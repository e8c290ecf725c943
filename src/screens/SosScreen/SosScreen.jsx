import { usePreventRemove } from '@react-navigation/native'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { selectLatestSos } from '../../store/safety/sosSlice'
import { SosCountdown } from './components/SosCountdown'
import { SosStatus } from './components/SosStatus'

/** With the parameter `isLocked`, a stray touch on a wet screen can neither cancel nor end the SOS. */
export function SosScreen({ route, navigation }) {
  const sos = useSelector(selectLatestSos)
  const isLocked = route.params?.isLocked ?? false
  usePreventRemove(sos?.phase === 'countdown', () => {})
  useEffect(() => {
    if (!sos) navigation.goBack()
  }, [sos, navigation])

  if (!sos) return null
  return sos.phase === 'countdown' ? (
    <SosCountdown sos={sos} isLocked={isLocked} />
  ) : (
    <SosStatus sos={sos} isLocked={isLocked} />
  )
}
