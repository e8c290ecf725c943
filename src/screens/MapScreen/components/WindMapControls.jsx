import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { HOUR_MS } from '../../../domain/durations'
import { describeError } from '../../../i18n/describeError'
import { getDateTimeFormat } from '../../../i18n/intlFormats'
import { selectUser } from '../../../store/auth/authSlice'
import { AppText, Button, useStyles } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { SourceNote } from '../../../ui/wind/SourceNote'
import { Slider } from './Slider'
import { WindLegend } from './WindLegend'

const AFTERNOON_HOUR = 14

/** The time, legend and source of `windMap`, the result of useWindMap. */
export function WindMapControls({ windMap, hasDivider, onTomorrow }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatDay, formatTime, formatWeekday } = useFormatters()
  const timeZone = useSelector((state) => selectUser(state)?.timeZone)
  const { query, firstT, lastT, selectedT, setSelectedT } = windMap
  const tomorrowT = findTomorrowAfternoon(firstT, timeZone)
  const isToday = formatDay(selectedT) === formatDay(firstT)

  const describeTime = () => {
    const values = { day: formatWeekday(selectedT), time: formatTime(selectedT) }
    if (isToday) return t('explore.windMap.today', values)
    if (formatDay(selectedT) === formatDay(tomorrowT)) return t('explore.windMap.tomorrow', values)
    return t('explore.windMap.later', values)
  }
  const showTomorrow = () => {
    setSelectedT(tomorrowT)
    onTomorrow()
  }

  return (
    <View style={[styles.controls, hasDivider && styles.divider]}>
      <View style={styles.row}>
        <AppText variant="bodyStrong" style={styles.text}>
          {describeTime()}
        </AppText>
        <Button
          variant="text"
          size="small"
          label={isToday ? t('explore.windMap.showTomorrow') : t('explore.windMap.showNow')}
          onPress={isToday ? showTomorrow : () => setSelectedT(firstT)}
        />
      </View>
      <Slider
        label={t('explore.windMap.time')}
        valueText={describeTime()}
        value={Math.round((selectedT - firstT) / HOUR_MS)}
        maxValue={Math.round((lastT - firstT) / HOUR_MS)}
        onChange={(hourCount) => setSelectedT(firstT + hourCount * HOUR_MS)}
        style={styles.slider}
      />
      <WindLegend />
      <Status query={query} />
    </View>
  )
}

function Status({ query }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { currentData: windMap, isError, error } = query
  if (windMap?.arrows.length > 0) return <SourceNote sources={windMap.sources} style={styles.note} />
  const warning = windMap ? t('explore.windMap.noForecast') : isError && describeError(t, error)
  return (
    <AppText variant="footnote" color={warning ? 'warning' : 'textSecondary'} style={styles.note}>
      {warning || t('common.loading')}
    </AppText>
  )
}

function findTomorrowAfternoon(nowT, timeZone) {
  const hourFormat = getDateTimeFormat('en-GB', { hour: '2-digit', hour12: false, timeZone })
  const getHoursToAfternoon = (t) => AFTERNOON_HOUR - (parseInt(hourFormat.format(new Date(t)), 10) % 24)
  const estimatedT = nowT + (24 + getHoursToAfternoon(nowT)) * HOUR_MS
  // The estimate is one hour off when daylight saving time changes overnight.
  return estimatedT + getHoursToAfternoon(estimatedT) * HOUR_MS
}

const createStyles = ({ colors, spacing }) => ({
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  divider: { paddingTop: 0, borderTopWidth: 1, borderTopColor: colors.outline },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  slider: { marginTop: -spacing.sm },
  note: { marginTop: spacing.sm },
})
