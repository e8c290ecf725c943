import { StyleSheet, View } from 'react-native'

import { useTheme } from '..'

/** A dot in a halo. `color` is a key of the theme's colours. */
export function PositionMarker({ color = 'primary' }) {
  const { colors } = useTheme()
  return (
    <View style={styles.marker}>
      <View style={[styles.halo, { backgroundColor: colors[color] }]} />
      <View style={[styles.dot, { backgroundColor: colors[color], borderColor: colors.onLive }]} />
    </View>
  )
}

/** Returns an entry of a map's `markers`. */
export function buildPositionMarker({ lat, lon }, { id = 'position', color } = {}) {
  return { id, position: [lon, lat], anchor: 'center', element: <PositionMarker color={color} /> }
}

const styles = StyleSheet.create({
  marker: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  halo: { position: 'absolute', width: 44, height: 44, borderRadius: 22, opacity: 0.25 },
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 3 },
})
