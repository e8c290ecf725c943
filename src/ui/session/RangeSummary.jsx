import { StyleSheet } from 'react-native'

import { AppText, Card, Metric } from '..'
import { useFormatters } from '../useFormatters'

/** The distance and moving time of the part of `profile` from `startT` to `endT`. */
export function RangeSummary({ label, profile, sport, startT, endT }) {
  const { formatDistance, formatDuration } = useFormatters(sport)
  const { getRatio, durationMs } = profile.timeline
  const { value, unit } = formatDistance(profile.getDistanceM(endT) - profile.getDistanceM(startT))
  return (
    <Card style={styles.card}>
      <Metric label={label} value={value} unit={unit} />
      <AppText variant="caption" color="textSecondary">
        {formatDuration(((getRatio(endT) - getRatio(startT)) * durationMs) / 1000).text}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingVertical: 12 },
})
