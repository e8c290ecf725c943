import { useRef, useState } from 'react'
import { View } from 'react-native'

import { clamp } from '../../../domain/clamp'
import { useStyles } from '../../../ui'
import { getSliderProps } from '../../../ui/getSliderProps'

const THUMB_SIZE = 24

/** Picks an integer from 0 to `maxValue`. `label` and `valueText` are for screen readers. */
export function Slider({ label, value, valueText, maxValue, onChange, style }) {
  const styles = useStyles(createStyles)
  const [width, setWidth] = useState(0)
  const leftPageX = useRef(0)
  const travel = Math.max(1, width - THUMB_SIZE)
  const thumbLeft = (value / maxValue) * travel

  const changeValue = (newValue) => onChange(clamp(Math.round(newValue), 0, maxValue))
  // Android reports `locationX` relative to whichever view is under the finger, so a drag is followed by `pageX`.
  const handleMove = ({ nativeEvent: { pageX } }) =>
    changeValue(((pageX - leftPageX.current - THUMB_SIZE / 2) / travel) * maxValue)
  const handleGrant = (event) => {
    leftPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX
    handleMove(event)
  }

  return (
    <View
      {...getSliderProps({ label, value, maxValue, valueText, onStep: (step) => changeValue(value + step) })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      style={[styles.slider, style]}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: thumbLeft + THUMB_SIZE / 2 }]} />
        <View style={[styles.thumb, { left: thumbLeft }]} />
      </View>
    </View>
  )
}

const createStyles = ({ colors, radius, minTouchSize }) => ({
  slider: { height: minTouchSize, justifyContent: 'center' },
  track: {
    height: 6,
    justifyContent: 'center',
    borderRadius: radius.chip,
    backgroundColor: colors.surfaceVariant,
    pointerEvents: 'none',
  },
  fill: { height: 6, borderRadius: radius.chip, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.chip,
    backgroundColor: colors.primary,
  },
})
