import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { getWindColor } from '../../../domain/wind/wind'
import { AppText, useStyles, useTheme } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { WindArrow } from '../../../ui/wind/WindArrow'

// A circle with a tip to the north, in a square of 48 units around the origin.
const POINTER_PATH = 'M0 -22L10.8 -8.9A14 14 0 1 1 -10.8 -8.9Z'

/** A station's average `wind` (null for no data) in one of STATION_STYLES. `isStale` greys it out. */
export function StationMarker({ wind, stationStyle, isStale, isSelected }) {
  const { colors, windScale } = useTheme()
  const styles = useStyles(createStyles)
  const { formatWind } = useFormatters()
  const backgroundColor = isStale ? colors.surfaceVariant : getWindColor(windScale, wind.windKn)
  // The scale's colour for calm is grey too, so a stale marker also has a grey outline.
  const outlineColor = isStale ? colors.textSecondary : colors.surface
  const borderColor = isSelected ? colors.text : outlineColor
  const color = isStale ? 'textSecondary' : 'onAccent'
  const hasDirection = wind?.dirDeg != null
  const renderSpeed = (speedKn, style) => (
    <AppText variant="figureSmall" color={color} allowFontScaling={false} style={style}>
      {formatWind(speedKn).value}
    </AppText>
  )
  const speed = renderSpeed(wind?.windKn, styles.speed)

  if (stationStyle === 'pointer' && hasDirection) {
    return (
      <View style={styles.pointer}>
        <Svg viewBox="-24 -24 48 48" style={StyleSheet.absoluteFill} aria-hidden>
          <Path
            d={POINTER_PATH}
            fill={backgroundColor}
            stroke={borderColor}
            strokeWidth={2}
            strokeLinejoin="round"
            transform={`rotate(${wind.dirDeg + 180})`}
          />
        </Svg>
        {speed}
      </View>
    )
  }
  const hasArrow = hasDirection && stationStyle !== 'dot'
  const hasGusts = stationStyle === 'gusts' && wind?.gustKn != null
  return (
    <View style={[styles.badge, hasArrow && styles.pill, hasGusts && styles.tag, { backgroundColor, borderColor }]}>
      {hasArrow && <WindArrow dirDeg={wind.dirDeg} size={14} color={color} />}
      <View style={styles.figures}>
        {speed}
        {hasGusts && renderSpeed(wind.gustKn, styles.gust)}
      </View>
    </View>
  )
}

const createStyles = ({ radius, typography, floatingShadow }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minWidth: 31,
    minHeight: 31,
    borderWidth: 2,
    borderRadius: radius.chip,
    ...floatingShadow,
  },
  pill: { paddingHorizontal: 7 },
  tag: { paddingVertical: 1, borderRadius: 10 },
  pointer: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  figures: { alignItems: 'center' },
  speed: { fontSize: 17, lineHeight: 20 },
  gust: { fontFamily: typography.heading.fontFamily, fontSize: 13, lineHeight: 14 },
})
