import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, useStyles, useTheme } from '..'
import { useFormatters } from '../useFormatters'

export function SpeedLegend({ minSpeedMs, maxSpeedMs, sport, style }) {
  const { t } = useTranslation()
  const { speedShades } = useTheme()
  const styles = useStyles(createStyles)
  const { formatSpeedOrPace } = useFormatters(sport)
  const [min, max] = [minSpeedMs, maxSpeedMs].map((speedMs) => formatSpeedOrPace(speedMs, 0))
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.legend', { min: min.text, max: max.text })}
      style={[styles.legend, style]}
    >
      <AppText variant="footnote" style={styles.text}>
        {min.value}
      </AppText>
      <View style={styles.shades}>
        {speedShades.map((color) => (
          <View key={color} style={[styles.shade, { backgroundColor: color }]} />
        ))}
      </View>
      <AppText variant="footnote" style={styles.text}>
        {max.text}
      </AppText>
    </View>
  )
}

const createStyles = ({ colors, radius, typography }) => ({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 24,
    paddingHorizontal: 10,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
  text: { fontFamily: typography.label.fontFamily },
  shades: { flexDirection: 'row', borderRadius: 2, overflow: 'hidden' },
  shade: { width: 4, height: 8 },
})
