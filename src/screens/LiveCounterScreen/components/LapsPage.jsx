import { useTranslation } from 'react-i18next'

import { useLiveSelector } from '../../../ui/recording/useLiveSelector'
import { useFormatters } from '../../../ui/useFormatters'
import { ListPage } from './ListPage'

export function LapsPage({ sport }) {
  const { t } = useTranslation()
  const { formatDistance, formatDuration, formatSpeed, formatSpeedOrPace, showsPace, distanceUnitM } =
    useFormatters(sport)
  const laps = useLiveSelector((recording) => recording.totals.laps)
  const bestSpeedMs = Math.max(...laps.map((lap) => lap.avgSpeedMs))
  const rows = laps.map((lap) => ({
    id: String(lap.number),
    label: formatDistance(lap.number * lap.distanceM, 0).text,
    quantity: formatSpeedOrPace(lap.avgSpeedMs),
    ratio: lap.avgSpeedMs / bestSpeedMs,
    detail: (showsPace ? formatSpeed(lap.avgSpeedMs) : formatDuration(lap.movingSec)).text,
  }))
  return (
    <ListPage
      sport={sport}
      metricRows={[
        ['averagePace', 'averageSpeed'],
        ['topSpeed', sport.surface === 'water' ? 'time' : 'elevationGain'],
      ]}
      title={t('counter.pages.laps')}
      rows={rows}
      emptyIcon="flag-outline"
      emptyMessage={t('counter.noLaps', { distance: formatDistance(distanceUnitM, 0).text })}
    />
  )
}
