import { shallowEqual, useSelector } from 'react-redux'

import { selectRecording } from '../../store/recording/recordingSlice'
import { useIsScreenVisible } from '..'

const ignoreChanges = () => true

/** Selects from the recording state. It re-renders only when the result changes, and never on a hidden screen. */
export function useLiveSelector(select) {
  const isVisible = useIsScreenVisible()
  return useSelector((state) => select(selectRecording(state)), isVisible ? shallowEqual : ignoreChanges)
}
