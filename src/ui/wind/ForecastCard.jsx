import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { findCurrentHour, groupRemainingDays } from '../../domain/wind/forecast'
import { AppText, Card, Chip, useStyles } from '..'
import { useFormatters } from '../useFormatters'
import { useNow } from '../useNow'
import { ForecastTable } from './ForecastTable'
import { SourceNote } from './SourceNote'

/** A forecast, one day at a time. `isForSpot` adds the legend of the hours that suit the spot. */
export function ForecastCard({ forecast, timeZone, isForSpot }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatWeekday, formatWind } = useFormatters()
  const nowT = useNow()
  const [selectedDate, setSelectedDate] = useState(null)
  const days = groupRemainingDays(forecast.hours, nowT)
  if (days.length === 0) {
    return (
      <Card title={t('wind.forecast')}>
        <AppText color="textSecondary">{t('wind.noForecast')}</AppText>
      </Card>
    )
  }

  const currentHour = findCurrentHour(forecast.hours, nowT)
  const selectedDay = days.find(({ date }) => date === selectedDate) ?? days[0]
  const unitNote = (
    <AppText variant="caption" color="textSecondary" style={styles.unitNote}>
      {t('wind.tableUnits', { unit: formatWind(0).unit })}
    </AppText>
  )
  return (
    <Card title={t('wind.forecast')} accessory={unitNote} style={styles.card}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.days}
        contentContainerStyle={styles.chips}
      >
        {days.map(({ date, hours }) => (
          <Chip
            key={date}
            label={date === currentHour?.localDate ? t('wind.today') : formatWeekday(hours[0].at, timeZone)}
            tone={hours.some((hour) => hour.isGood) ? 'success' : 'neutral'}
            isSelected={date === selectedDay.date}
            onPress={() => setSelectedDate(date)}
          />
        ))}
      </ScrollView>
      <ForecastTable key={selectedDay.date} hours={selectedDay.hours} timeZone={timeZone} />
      <View style={styles.footer}>
        {isForSpot && (
          <View style={styles.legend}>
            <View style={styles.goodMark} />
            <AppText variant="footnote" color="textSecondary">
              {t('wind.suitsSpot')}
            </AppText>
          </View>
        )}
        <SourceNote sources={forecast.sources} />
      </View>
    </Card>
  )
}

const createStyles = ({ colors, spacing }) => ({
  card: { gap: spacing.sm },
  unitNote: { flexShrink: 1, textAlign: 'right' },
  days: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.xs + 2, paddingHorizontal: spacing.lg },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  goodMark: { width: 16, height: 4, borderRadius: 2, backgroundColor: colors.success },
})
