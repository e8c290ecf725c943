import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Metric } from '..'
import { useFormatters } from '../useFormatters'
import { useLiveSelector } from './useLiveSelector'

// What fits in half of a phone's width; a letter of the unit takes half a digit.
const MAX_LARGE_DIGIT_COUNT = 7

const findMaximum = (jumps, field) => (jumps.length > 0 ? Math.max(...jumps.map((jump) => jump[field])) : null)

/** Each takes the formatters and the recording state. Its name is also the key of its label. */
const FORMAT_BY_NAME = {
  time: (formatters, { totals }) => formatters.formatDuration(Math.floor(totals.movingSec)),
  distance: (formatters, { totals }) => formatters.formatDistance(totals.distanceM),
  speed: (formatters, { speedMs }) => formatters.formatSpeed(speedMs),
  pace: (formatters, { speedMs }) => formatters.formatPace(speedMs),
  topSpeed: (formatters, { totals }) => formatters.formatSpeed(totals.maxSpeedMs),
  averageSpeed: (formatters, { totals }) => formatters.formatSpeed(totals.avgSpeedMs),
  averagePace: (formatters, { totals }) => formatters.formatPace(totals.avgSpeedMs),
  elevationGain: (formatters, { totals }) => formatters.formatElevation(totals.elevGainM),
  jumpCount: (formatters, { jumps }) => ({ value: formatters.formatNumber(jumps.length) }),
  lastJump: (formatters, { jumps }) => formatters.formatHeight(jumps.at(-1)?.heightM ?? null),
  bestJump: (formatters, { jumps }) => formatters.formatHeight(findMaximum(jumps, 'heightM')),
  bestAirtime: (formatters, { jumps }) => formatters.formatAirtime(findMaximum(jumps, 'airtimeSec')),
}

/** One figure of the ride in progress. It re-renders only when its text changes. */
export function LiveMetric({ sport, name, size, ...props }) {
  const { t } = useTranslation()
  const formatters = useFormatters(sport)
  const { value, unit } = useLiveSelector((recording) => FORMAT_BY_NAME[name](formatters, recording))
  const isTooLong = size === 'large' && value.length + (unit?.length ?? 0) / 2 > MAX_LARGE_DIGIT_COUNT
  return (
    <Metric
      label={t(`counter.metrics.${name}`)}
      value={value}
      unit={unit}
      size={isTooLong ? 'medium' : size}
      {...props}
    />
  )
}

export function LiveMetricRow({ sport, names, size, children }) {
  return (
    <View style={styles.row}>
      {names.map((name) => (
        <LiveMetric key={name} sport={sport} name={name} size={size} style={styles.cell} />
      ))}
      {children && <View style={styles.cell}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  cell: { flex: 1 },
})
