import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getWindColor, isReadingStale } from '../../../domain/wind/wind'
import { AppText, Card, useStyles, useTheme } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { useNow } from '../../../ui/useNow'
import { useWindText } from '../../../ui/wind/useWindText'
import { WindArrow } from '../../../ui/wind/WindArrow'

export function CurrentWindCard({ reading }) {
  const { t } = useTranslation()
  const { colors, windScale } = useTheme()
  const styles = useStyles(createStyles)
  const { formatAge, formatWind } = useFormatters()
  const { getDirectionName } = useWindText()
  const nowT = useNow()
  if (!reading) {
    return (
      <Card title={t('wind.noData')}>
        <AppText color="textSecondary">{t('stations.noReadings')}</AppText>
      </Card>
    )
  }

  const { windKn, dirDeg } = reading
  const isStale = isReadingStale(reading, nowT)
  const color = isStale ? 'textSecondary' : 'text'
  const age = formatAge(reading.measuredAt)
  const { value, unit } = formatWind(windKn)
  return (
    <Card style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="caption" color={isStale ? 'warning' : 'textSecondary'}>
          {isStale ? t('stations.lastReading', { age }) : t('stations.windNow', { age })}
        </AppText>
        <AppText variant="figureLarge" color={color} maxFontSizeMultiplier={1.1} style={styles.speed}>
          {value}
          <AppText variant="heading" color="textSecondary">{` ${unit}`}</AppText>
        </AppText>
        {dirDeg != null && (
          <AppText variant="bodyStrong" color={color}>{`${getDirectionName(dirDeg)} · ${dirDeg}°`}</AppText>
        )}
      </View>
      {dirDeg != null && (
        <View
          style={[styles.dial, { backgroundColor: isStale ? colors.surfaceVariant : getWindColor(windScale, windKn) }]}
        >
          <WindArrow dirDeg={dirDeg} size={54} color={isStale ? 'textSecondary' : 'onAccent'} />
        </View>
      )}
    </Card>
  )
}

const createStyles = ({ radius }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  speed: { fontSize: 80, lineHeight: 86 },
  dial: { width: 104, height: 104, alignItems: 'center', justifyContent: 'center', borderRadius: radius.chip },
})
