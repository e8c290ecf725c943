import { useWindowDimensions } from 'react-native'

import { MetricGrid } from '..'

const MIN_WIDTH_FOR_LARGE_FIGURES = 360
// "1:30:00" fits a column, and "40:12:05" does not.
const MAX_LARGE_FIGURE_LENGTH = 7

/** Three columns of `metrics`, in smaller figures where the large ones would not fit. */
export function SessionMetricGrid({ metrics }) {
  const { width, fontScale } = useWindowDimensions()
  const hasRoom =
    width / fontScale >= MIN_WIDTH_FOR_LARGE_FIGURES &&
    metrics.every(({ value }) => value.length <= MAX_LARGE_FIGURE_LENGTH)
  return <MetricGrid metrics={metrics} size={hasRoom ? 'medium' : 'small'} />
}
