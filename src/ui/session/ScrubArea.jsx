import { useState } from 'react'
import { View } from 'react-native'
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler'
import { clamp } from '../../domain/clamp'

const DRAG_THRESHOLD = 4
const SCROLL_THRESHOLD = 10

/**
 * Reports a tap or a horizontal drag as a ratio of its width, and leaves vertical drags to the scroll view.
 * `onScrubStart` precedes each series of `onScrub` calls. `children` is a function of the width.
 */
export function ScrubArea({ onScrubStart, onScrub, children, ...props }) {
  const [width, setWidth] = useState(0)
  const getRatio = ({ x }) => clamp(x / width, 0, 1)
  const pan = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-SCROLL_THRESHOLD, SCROLL_THRESHOLD],
    onBegin: (event) => onScrubStart?.(getRatio(event)),
    onUpdate: (event) => onScrub(getRatio(event)),
  })
  const tap = useTapGesture({ maxDistance: DRAG_THRESHOLD, onActivate: (event) => onScrub(getRatio(event)) })
  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)} touchAction="pan-y">
      <View collapsable={false} onLayout={(event) => setWidth(event.nativeEvent.layout.width)} {...props}>
        {width > 0 && children(width)}
      </View>
    </GestureDetector>
  )
}
