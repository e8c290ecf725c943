import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { getWindColor } from '../../domain/wind/wind'
import { AppText, useStyles, useTheme } from '..'
import { useFormatters } from '../useFormatters'
import { useWindText } from './useWindText'
import { WindArrow } from './WindArrow'

const HOURS_PER_COLUMN = 2
const COLUMNS_PER_DAY = 24 / HOURS_PER_COLUMN
const MIN_COLUMN_WIDTH = 38

/** One day of a spot's forecast. It opens at the first daylight hour and scrolls to the night. */
export function ForecastTable({ hours, timeZone }) {
  const scrollView = useRef(null)
  const [width, setWidth] = useState(0)
  const evenHours = hours.filter((hour) => hour.localHour % HOURS_PER_COLUMN === 0)
  const columns = evenHours.length > 0 ? evenHours : hours
  const visibleColumnCount = Math.min(Math.floor(width / MIN_COLUMN_WIDTH), COLUMNS_PER_DAY)
  const columnWidth = visibleColumnCount > 0 ? width / visibleColumnCount : MIN_COLUMN_WIDTH
  const scrollToDaylight = () => {
    const firstIndex = Math.max(
      0,
      columns.findIndex((hour) => hour.isDaylight),
    )
    scrollView.current.scrollTo({ x: firstIndex * columnWidth, animated: false })
  }
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={scrollToDaylight}
    >
      {columns.map((hour) => (
        <HourColumn key={hour.at} hour={hour} timeZone={timeZone} width={columnWidth} />
      ))}
    </ScrollView>
  )
}

function HourColumn({ hour, timeZone, width }) {
  const { t } = useTranslation()
  const { windScale } = useTheme()
  const styles = useStyles(createStyles)
  const { formatTemperature, formatTime, formatWind } = useFormatters()
  const { describeWind } = useWindText()
  const description = [
    formatTime(hour.at, timeZone),
    describeWind(hour),
    hour.gustKn != null && t('wind.gustSpeed', { speed: formatWind(hour.gustKn).text }),
    hour.isGood && t('wind.suitsSpot'),
  ]
  const renderNote = (text) => (
    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.note}>
      {text}
    </AppText>
  )
  return (
    <View
      accessible
      role="group"
      aria-label={description.filter(Boolean).join(', ')}
      style={[styles.column, { width }]}
    >
      {renderNote(t('wind.hour', { hour: hour.localHour }))}
      <WindArrow dirDeg={hour.dirDeg} color={hour.isDaylight ? 'text' : 'textSecondary'} />
      <View style={[styles.cell, { backgroundColor: getWindColor(windScale, hour.windKn) }]}>
        <AppText variant="figureSmall" color="onAccent" maxFontSizeMultiplier={1.2}>
          {formatWind(hour.windKn).value}
        </AppText>
      </View>
      {renderNote(formatWind(hour.gustKn).value)}
      <View style={[styles.mark, hour.isGood && styles.goodMark]} />
      {hour.tempC != null && renderNote(`${formatTemperature(hour.tempC).value}°`)}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  column: { alignItems: 'center', gap: 3, paddingHorizontal: 1.5 },
  note: { fontSize: 12, lineHeight: 16 },
  cell: { alignSelf: 'stretch', alignItems: 'center', paddingVertical: 5, borderRadius: 8 },
  mark: { alignSelf: 'stretch', height: 4, borderRadius: 2 },
  goodMark: { backgroundColor: colors.success },
})
