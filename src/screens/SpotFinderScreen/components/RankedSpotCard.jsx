import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, Card, Icon, Pill, useStyles } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { DayColumn } from './DayColumn'

/** Takes the fields of one item of the best-wind ranking. */
export function RankedSpotCard({ rank, spot, hasAlert, goodHourCount, days }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const { formatDistance } = useFormatters()
  const distanceText = spot.distanceM != null && formatDistance(spot.distanceM, 0).text
  const hasForecast = days.some((day) => day.peak)
  return (
    <Card onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}>
      <View style={styles.header}>
        <AppText variant="figure" color="textSecondary">
          {rank}
        </AppText>
        <View style={styles.titles}>
          <View style={styles.nameRow}>
            <AppText variant="heading" numberOfLines={2} style={styles.name}>
              {spot.name}
            </AppText>
            {hasAlert && (
              <View accessible role="img" aria-label={t('finder.bestWind.hasAlert')}>
                <Icon name="bell-ring" size={16} color="primary" />
              </View>
            )}
          </View>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {[distanceText, spot.region].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {hasForecast && (
          <View accessible role="img" aria-label={t('finder.bestWind.goodHours', { count: goodHourCount })}>
            <Pill
              tone={goodHourCount > 0 ? 'success' : 'neutral'}
              icon={goodHourCount > 0 && 'check'}
              label={t('stations.hours', { hours: goodHourCount })}
            />
          </View>
        )}
      </View>
      <View style={styles.days}>
        {days.map((day) => (
          <DayColumn key={day.date} day={day} timeZone={spot.timeZone} />
        ))}
      </View>
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  days: { flexDirection: 'row', gap: spacing.sm },
})
