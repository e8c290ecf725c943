import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, useStyles } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { WindPill } from '../../../ui/wind/WindPill'

const FULL_BAR_HOUR_COUNT = 12

/** One day at a spot: its peak wind, a bar as long as its good hours, and when they start. */
export function DayColumn({ day: { date, goodHourCount, firstGoodAt, peak }, timeZone }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatWeekday, formatTime } = useFormatters()
  const isGood = goodHourCount > 0
  const barPercent = Math.min(100, (goodHourCount / FULL_BAR_HOUR_COUNT) * 100)
  return (
    <View style={styles.day}>
      <View style={styles.labels}>
        <AppText variant="label">{formatWeekday(date, 'UTC')}</AppText>
        {isGood && (
          <AppText variant="label" color="success">
            {t('stations.hours', { hours: goodHourCount })}
          </AppText>
        )}
      </View>
      <WindPill isCompact wind={peak} isStale={!isGood} style={styles.wind} />
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${barPercent}%` }]} />
      </View>
      {isGood && (
        <AppText variant="footnote" color="textSecondary">
          {t('finder.bestWind.from', { time: formatTime(firstGoodAt, timeZone) })}
        </AppText>
      )}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  day: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + 2 },
  wind: { justifyContent: 'center', minHeight: 36, paddingHorizontal: spacing.xs, borderRadius: 10 },
  track: { height: 5, borderRadius: radius.chip, backgroundColor: colors.surfaceVariant },
  bar: { height: 5, borderRadius: radius.chip, backgroundColor: colors.success },
})
