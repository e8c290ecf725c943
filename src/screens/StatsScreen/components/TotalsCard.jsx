import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, Card, Metric, useStyles } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'

const CHART_HEIGHT = 96
const MIN_BAR_HEIGHT = 4
const WHOLE_DISTANCE_FROM_M = 200_000

/** The totals, above a chart of the hours in each of twelve months. */
export function TotalsCard({ stats: { totals, months, filters }, sport }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatDistance, formatHours, formatMonthName, formatNumber } = useFormatters(sport)
  const busiestMonth = months.reduce((best, month) => (month.movingSec > best.movingSec ? month : best))
  const describeMonth = ({ year, month, movingSec }) => ({
    month: formatMonthName(month, 'long'),
    year,
    hours: formatHours(movingSec).text,
  })
  return (
    <Card>
      <View style={styles.totals}>
        <Metric label={t('stats.sessions')} value={formatNumber(totals.sessionCount)} />
        <Metric
          label={t('stats.distance')}
          {...formatDistance(totals.distanceM, totals.distanceM >= WHOLE_DISTANCE_FROM_M ? 0 : 1)}
        />
        <Metric label={t('stats.time')} {...formatHours(totals.movingSec)} />
      </View>
      <View style={styles.chart}>
        {months.map((month) => (
          <View
            key={month.month}
            accessible
            role="img"
            aria-label={t('stats.monthHours', describeMonth(month))}
            style={styles.column}
          >
            <View
              style={[
                styles.bar,
                month.sessionCount === 0 && styles.emptyBar,
                month === busiestMonth && styles.busiestBar,
                { height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * month.movingSec) / (busiestMonth.movingSec || 1)) },
              ]}
            />
            <AppText variant="caption" color="textSecondary" style={styles.monthLabel}>
              {formatMonthName(month.month, 'narrow')}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {filters.year === null
          ? t('stats.busiestRecentMonth', describeMonth(busiestMonth))
          : t('stats.busiestMonth', describeMonth(busiestMonth))}
      </AppText>
    </Card>
  )
}

const createStyles = ({ colors, spacing }) => ({
  totals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  column: { flex: 1, gap: spacing.xs },
  bar: { borderRadius: 6, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.surfaceVariant },
  busiestBar: { backgroundColor: colors.accent },
  monthLabel: { textAlign: 'center' },
})
