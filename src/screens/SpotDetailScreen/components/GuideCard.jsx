import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText, Banner, Card, Icon } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { useWindText } from '../../../ui/wind/useWindText'

export function HazardsBanner({ hazards }) {
  const { t } = useTranslation()
  if (hazards.length === 0) return null
  // An operator's own hazard text has no translation, and is shown as it is.
  const descriptions = t('spots.hazards', { returnObjects: true })
  return (
    <Banner
      title={t('spots.hazardsTitle')}
      message={hazards.map((hazard) => descriptions[hazard] ?? hazard).join(' · ')}
    />
  )
}

export function GuideCard({ spot }) {
  const { t } = useTranslation()
  const { formatMonthName, formatWind } = useFormatters()
  const { abbreviateDirection } = useWindText()
  const directions = [...new Set(spot.idealDirsDeg.map(abbreviateDirection))].join(', ') || t('spots.anyDirection')
  const periods = spot.openPeriods.map(({ fromMonth, toMonth }) =>
    [...new Set([fromMonth, toMonth])].map((month) => formatMonthName(month)).join('–'),
  )
  const idealSpeeds = `${formatWind(spot.idealMinKn).value}–${formatWind(spot.idealMaxKn).text}`
  const facts = [
    { icon: 'weather-windy', label: t('spots.idealWind'), value: idealSpeeds },
    { icon: 'compass-outline', label: t('spots.idealDirections'), value: directions },
    { icon: 'waves', label: t('spots.water'), value: t(`spots.waterTypes.${spot.waterType}`) },
    { icon: 'signal-cellular-2', label: t('spots.level'), value: t(`spots.levels.${spot.level}`) },
    { icon: 'calendar-month-outline', label: t('spots.open'), value: periods.join(', ') || t('spots.allYear') },
    { icon: 'sine-wave', label: t('tides.title'), value: spot.hasTide ? t('tides.tidal') : t('tides.notTidal') },
  ]
  return (
    <Card title={t('spots.guide')}>
      <View style={styles.facts}>
        {facts.map(({ icon, label, value }) => (
          <View key={icon} accessible style={styles.fact}>
            <Icon name={icon} color="primary" />
            <View style={styles.text}>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
              <AppText variant="bodyStrong">{value}</AppText>
            </View>
          </View>
        ))}
      </View>
      {!spot.isConfirmed && (
        <AppText variant="footnote" color="textSecondary">
          {t('spots.unconfirmed')}
        </AppText>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, columnGap: 8 },
  fact: { flexGrow: 1, flexBasis: '40%', minWidth: 140, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
})
