import { useWindowDimensions } from 'react-native'

import { MetricGrid } from '..'

const MIN_WIDTH_FOR_THREE_COLUMNS = 360
// "1:30:00" fits a third of the width, and "40:12:05" does not.
const MAX_FIGURE_LENGTH = 7

/** Three columns of `metrics`. Where they would not fit, a single row gets smaller figures, and more get two columns. */
export function SessionMetricGrid({ metrics }) {
  const { width, fontScale } = useWindowDimensions()
  const hasRoom =
    width / fontScale >= MIN_WIDTH_FOR_THREE_COLUMNS && metrics.every(({ value }) => value.length <= MAX_FIGURE_LENGTH)
  // Three columns would leave the fourth of four metrics alone in its row.
  if (hasRoom && metrics.length !== 4) return <MetricGrid metrics={metrics} />
  return metrics.length > 3 ? (
    <MetricGrid metrics={metrics} columnCount={2} />
  ) : (
    <MetricGrid metrics={metrics} size="small" />
  )
}
