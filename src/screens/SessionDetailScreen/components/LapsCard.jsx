import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { computeLaps } from '../../../domain/track/laps'
import { Card } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { useTaskResult } from '../../../ui/useTaskResult'
import { BarRow } from '../../../ui/session/BarRow'
import { ExpandableList } from '../../../ui/session/ExpandableList'

/** One lap per kilometer or mile, with the time at its end. A last, shorter lap is labelled with its length. */
export const LapsCard = memo(function LapsCard({ profile, sport }) {
  const { t } = useTranslation()
  const { distanceUnitM, formatDistance, formatDuration, formatSpeedOrPace } = useFormatters(sport)
  const laps = useTaskResult(computeLaps, profile, distanceUnitM).result ?? []
  const bestSpeedMs = Math.max(0, ...laps.map((lap) => lap.avgSpeedMs ?? 0))
  if (bestSpeedMs === 0) return null

  const getElapsedSec = (lapNumber) => laps.slice(0, lapNumber).reduce((sum, lap) => sum + lap.movingSec, 0)
  const renderLap = ({ number, distanceM, avgSpeedMs }) => (
    <BarRow
      key={number}
      label={distanceM < distanceUnitM ? formatDistance(distanceM).value : String(number)}
      quantity={formatSpeedOrPace(avgSpeedMs)}
      ratio={(avgSpeedMs ?? 0) / bestSpeedMs}
      detail={formatDuration(getElapsedSec(number)).text}
      isBest={avgSpeedMs === bestSpeedMs}
    />
  )
  return (
    <Card title={t('session.laps', { length: formatDistance(distanceUnitM, 0).text })}>
      <ExpandableList items={laps} renderItem={renderLap} />
    </Card>
  )
})
