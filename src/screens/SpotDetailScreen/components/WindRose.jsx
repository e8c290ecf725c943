import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Line, Path } from 'react-native-svg'

import { RADIANS_PER_DEGREE } from '../../../domain/geo'
import { AppText, useTheme } from '../../../ui'
import { useWindText } from '../../../ui/wind/useWindText'
import { ARROW_PATH } from '../../../ui/wind/WindArrow'

const SIZE = 80
const RING_WIDTH = 19
const RING_RADIUS = (SIZE - RING_WIDTH) / 2
const SECTOR_HALF_WIDTH_DEG = 22.5
const DIVIDER_ANGLES_DEG = Array.from({ length: 8 }, (_, index) => index * SECTOR_HALF_WIDTH_DEG)

function buildSectorPath(centerDeg) {
  const [start, end] = [centerDeg - SECTOR_HALF_WIDTH_DEG, centerDeg + SECTOR_HALF_WIDTH_DEG].map((angleDeg) => [
    RING_RADIUS * Math.sin(angleDeg * RADIANS_PER_DEGREE),
    -RING_RADIUS * Math.cos(angleDeg * RADIANS_PER_DEGREE),
  ])
  return `M${start}A${RING_RADIUS},${RING_RADIUS} 0 0 1 ${end}`
}

/** Marks the sectors that the ideal wind comes from, around an arrow for the wind from `dirDeg`. */
export function WindRose({ idealDirsDeg, dirDeg }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { getDirectionName } = useWindText()
  const acceptsAny = idealDirsDeg.length === 0
  const directions = acceptsAny ? t('spots.anyDirection') : idealDirsDeg.map(getDirectionName).join(', ')
  const ring = { fill: 'none', strokeWidth: RING_WIDTH }
  return (
    <View accessible role="img" aria-label={t('spots.windRose', { directions })} style={styles.rose}>
      <AppText variant="footnote" color="textSecondary">
        {t('wind.compass.n')}
      </AppText>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={RING_RADIUS} stroke={acceptsAny ? colors.primary : colors.surfaceVariant} {...ring} />
        {idealDirsDeg.map((centerDeg, index) => (
          <Path key={index} d={buildSectorPath(centerDeg)} stroke={colors.primary} {...ring} />
        ))}
        {DIVIDER_ANGLES_DEG.map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={-SIZE}
            y2={SIZE}
            stroke={colors.surface}
            strokeWidth={1.5}
            transform={`rotate(${angleDeg})`}
          />
        ))}
        {dirDeg != null && <Path d={ARROW_PATH} fill={colors.text} transform={`rotate(${dirDeg + 180}) scale(1.15)`} />}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({ rose: { alignItems: 'center', marginTop: -12 } })
