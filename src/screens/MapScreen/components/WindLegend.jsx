import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, useStyles, useTheme } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'

/** Each band of the wind scale with its lowest speed, in the rider's unit. */
export function WindLegend() {
  const { t } = useTranslation()
  const { windScale } = useTheme()
  const styles = useStyles(createStyles)
  const { formatWind } = useFormatters()
  const [min, max] = [windScale[0], windScale.at(-1)].map(({ minKn }) => formatWind(minKn))
  return (
    <View accessible role="img" aria-label={t('map.legend', { min: min.text, max: max.text })} style={styles.legend}>
      <View style={styles.bands}>
        {windScale.map(({ minKn, color }) => (
          <View key={minKn} style={[styles.band, { backgroundColor: color }]}>
            <AppText variant="figureSmall" color="onAccent" maxFontSizeMultiplier={1.3} style={styles.speed}>
              {formatWind(minKn).value}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="label" color="textSecondary">
        {min.unit}
      </AppText>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bands: { flex: 1, flexDirection: 'row', borderRadius: 8, overflow: 'hidden' },
  band: { flex: 1, paddingLeft: spacing.xs + 1 },
  speed: { fontSize: 14, lineHeight: 22 },
})
