import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { findCurrentHour } from '../../../domain/wind/forecast'
import { findReportingStation, getAverageWind, isReadingStale } from '../../../domain/wind/wind'
import { AppText, Card, Metric, Touchable, useStyles } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { useNow } from '../../../ui/useNow'
import { OutlookPill } from '../../../ui/wind/OutlookPill'
import { useWindText } from '../../../ui/wind/useWindText'
import { WindRose } from './WindRose'

/** The forecast for this hour beside the nearest station's measurement. */
export function WindNowCard({ spot, forecast, stations }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatAge, formatDistance, formatWind } = useFormatters()
  const nowT = useNow()
  const currentHour = findCurrentHour(forecast?.hours ?? [], nowT)
  const station = findReportingStation(stations, nowT)
  const idealRange = { min: formatWind(spot.idealMinKn).value, max: formatWind(spot.idealMaxKn).text }
  const conditions = [
    t('spots.idealRange', idealRange),
    t(`spots.waterTypes.${spot.waterType}`),
    t(`spots.levels.${spot.level}`),
  ]

  return (
    <Card style={styles.card}>
      <OutlookPill forecast={forecast} timeZone={spot.timeZone} style={styles.outlook} />
      <View style={styles.row}>
        <View style={styles.figures}>
          <View style={styles.column}>
            <WindFigure label={t('wind.forecast')} wind={currentHour} />
          </View>
          {station && (
            <Touchable
              onPress={() => navigation.navigate('StationDetail', { stationId: station.id })}
              style={styles.column}
            >
              <WindFigure
                label={t('wind.measured')}
                wind={getAverageWind(station)}
                isStale={isReadingStale(station.latest, nowT)}
              />
            </Touchable>
          )}
        </View>
        <WindRose idealDirsDeg={spot.idealDirsDeg} dirDeg={currentHour?.dirDeg} />
      </View>
      <View>
        <AppText variant="caption">{conditions.join(' · ')}</AppText>
        {station && (
          <AppText variant="footnote" color="textSecondary">
            {t('wind.measuredAt', {
              station: station.name,
              distance: formatDistance(station.distanceM, station.distanceM < 1000 ? 1 : 0).text,
              age: formatAge(station.latest.measuredAt),
            })}
          </AppText>
        )}
      </View>
    </Card>
  )
}

function WindFigure({ label, wind, isStale }) {
  const { t } = useTranslation()
  const { formatWind } = useFormatters()
  const { abbreviateDirection } = useWindText()
  if (!wind) return <Metric label={label} value={t('wind.noData')} size="small" color="textSecondary" />
  const gusts = wind.gustKn != null && t('wind.gustSpeed', { speed: formatWind(wind.gustKn).value })
  return (
    <>
      <Metric label={label} size="large" color={isStale ? 'textSecondary' : 'text'} {...formatWind(wind.windKn)} />
      <AppText variant="label" color="textSecondary">
        {[abbreviateDirection(wind.dirDeg), gusts].filter(Boolean).join(' · ')}
      </AppText>
    </>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.sm },
  outlook: { alignSelf: 'flex-start' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1 },
})
