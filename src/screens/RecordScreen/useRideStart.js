import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { useServices } from '../../services/ServicesContext'
import { useGetLocationPermissionQuery } from '../../store/recording/recordingApi'
import { startRecording } from '../../store/recording/recordingThunks'
import { useToast } from '../../ui'
import { useIsOnDisplay } from '../../ui/useIsOnDisplay'

/** The steps from Start to a ride: our disclosure, the system's prompt, and an explanation if location is unusable. */
export function useRideStart({ sportId, onStarted }) {
  const dispatch = useDispatch()
  const toast = useToast()
  const { location, liveStatus } = useServices()
  const { permission, reloadPermission } = useLocationPermission()
  const [isStarting, setIsStarting] = useState(false)
  // `permission` and `startsRide` outlive `sheet`, so that a sheet keeps its text while it fades out.
  const [prompt, setPrompt] = useState({ sheet: null, permission: 'denied', startsRide: false })
  const closeSheet = () => setPrompt((current) => ({ ...current, sheet: null }))

  async function handlePermission(readPermission, startsRide) {
    setIsStarting(startsRide)
    try {
      const currentPermission = await readPermission()
      reloadPermission()
      if (currentPermission === 'undetermined') setPrompt({ ...prompt, sheet: 'disclosure', startsRide })
      else if (currentPermission !== 'granted') setPrompt({ sheet: 'problem', permission: currentPermission })
      else if (startsRide) await beginRecording()
    } catch (error) {
      toast.showError(error)
    }
    setIsStarting(false)
  }

  async function beginRecording() {
    // Recording works without notifications.
    await liveStatus.requestPermission().catch((error) => console.warn('the notification prompt failed', error))
    await dispatch(startRecording(sportId))
    onStarted()
  }

  return {
    permission,
    isStarting,
    startRide: () => handlePermission(location.getPermission, true),
    enableLocation: () => handlePermission(location.getPermission, false),
    disclosure: {
      isVisible: prompt.sheet === 'disclosure',
      onClose: closeSheet,
      onAccept() {
        closeSheet()
        handlePermission(location.requestPermission, prompt.startsRide)
      },
    },
    problem: { isVisible: prompt.sheet === 'problem', permission: prompt.permission, onClose: closeSheet },
  }
}

/** Reads the permission again whenever the rider comes back, perhaps from the system settings. */
function useLocationPermission() {
  const { data: permission, refetch } = useGetLocationPermissionQuery()
  const isOnDisplay = useIsOnDisplay()
  useEffect(() => {
    if (isOnDisplay) refetch()
  }, [isOnDisplay, refetch])
  return { permission, reloadPermission: refetch }
}
