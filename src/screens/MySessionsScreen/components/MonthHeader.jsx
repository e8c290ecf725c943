import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, useStyles } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'

/** `session` is any session of the month. */
export function MonthHeader({ session, totals, sport }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatMonthYear, formatDistance, formatHours } = useFormatters(sport)
  return (
    <View style={styles.header}>
      <AppText variant="heading" role="heading">
        {formatMonthYear(session.startAt, session.timeZone)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('logbook.monthTotals', {
          count: totals.sessionCount,
          distance: formatDistance(totals.distanceM).text,
          time: formatHours(totals.movingSec).text,
        })}
      </AppText>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
  },
})
