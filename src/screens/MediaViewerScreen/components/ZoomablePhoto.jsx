import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler'
import { clamp } from '../../../domain/clamp'

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5
const MIN_SWIPE_DISTANCE = 60
const FITTED_VIEW = { scale: 1, x: 0, y: 0 }

/** Pinch or double-tap to zoom, drag to pan. A horizontal drag of the fitted photo calls `onSwipe` with 1 or -1. */
export function ZoomablePhoto({ media, onSwipe, onError }) {
  const { t } = useTranslation()
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const [view, setView] = useState(FITTED_VIEW)

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) =>
      setView((current) => limitView({ ...current, scale: current.scale * scaleChange }, media, frame)),
  })
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) =>
      setView(({ scale, x, y }) =>
        scale === 1 ? { scale, x: x + changeX, y } : limitView({ scale, x: x + changeX, y: y + changeY }, media, frame),
      ),
    onDeactivate: ({ translationX }) => {
      if (view.scale > 1) return
      setView(FITTED_VIEW)
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) onSwipe(-Math.sign(translationX))
    },
  })
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => setView(({ scale }) => ({ ...FITTED_VIEW, scale: scale > 1 ? 1 : DOUBLE_TAP_SCALE })),
  })

  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }]
  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        <View accessible role="img" aria-label={t('media.photo')} style={[StyleSheet.absoluteFill, { transform }]}>
          {/* The thumbnail is cached, so it shows until the full photo covers it. */}
          <Image source={{ uri: media.thumbnailUri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
          <Image source={{ uri: media.uri }} resizeMode="contain" onError={onError} style={StyleSheet.absoluteFill} />
        </View>
      </View>
    </GestureDetector>
  )
}

/** Keeps the scale in range, and the photo's edges from moving inside `frame`. */
function limitView(view, media, frame) {
  const scale = clamp(view.scale, 1, MAX_SCALE)
  const displayScale = scale * Math.min(frame.width / media.width, frame.height / media.height)
  const maxX = Math.max(0, media.width * displayScale - frame.width) / 2
  const maxY = Math.max(0, media.height * displayScale - frame.height) / 2
  return { scale, x: clamp(view.x, -maxX, maxX), y: clamp(view.y, -maxY, maxY) }
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } })
