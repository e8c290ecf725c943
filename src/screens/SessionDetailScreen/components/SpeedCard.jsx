import { useTranslation } from 'react-i18next'

import { AppText, Card } from '../../../ui'
import { getSliderProps } from '../../../ui/getSliderProps'
import { hasElevationChart, TrackChart } from '../../../ui/session/TrackChart'
import { useFormatters } from '../../../ui/useFormatters'
import { SpeedRecords } from './SpeedRecords'

const SCREEN_READER_STEP_RATIO = 0.02

export function SpeedCard({ session, sport, profile, selection, onSelect }) {
  const { t } = useTranslation()
  const { showsPace, formatTime, formatSpeedOrPace, formatElevation } = useFormatters(sport)
  const hasSpeed = profile.series.maxSpeedMs !== null
  const hasElevation = hasElevationChart(profile, sport)
  if (!hasSpeed && !hasElevation) return null

  const { cursorT } = selection
  const hasCursor = cursorT !== undefined
  const cursorRatio = hasCursor ? profile.timeline.getRatio(cursorT) : 0
  const speedTitle = showsPace ? t('session.pace') : t('session.speed')
  const title = hasSpeed ? speedTitle : t('session.elevation')

  const describeCursor = () => {
    const point = profile.findPoint(cursorT)
    const parts = [
      formatTime(cursorT, session.timeZone),
      hasSpeed && formatSpeedOrPace(point?.speedMs).text,
      hasElevation && formatElevation(point?.altM).text,
    ]
    return parts.filter(Boolean).join(' · ')
  }
  const readout = hasCursor ? describeCursor() : t('session.scrubHint')
  const stepCursor = (step) =>
    onSelect({ cursorT: profile.timeline.getTime(cursorRatio + step * SCREEN_READER_STEP_RATIO) })

  return (
    <Card
      title={title}
      accessory={
        <AppText variant={hasCursor ? 'label' : 'caption'} color={hasCursor ? 'text' : 'textSecondary'}>
          {readout}
        </AppText>
      }
    >
      <TrackChart
        profile={profile}
        sport={sport}
        timeZone={session.timeZone}
        cursorTimes={hasCursor ? [cursorT] : []}
        onScrub={(scrubT) => onSelect({ cursorT: scrubT })}
        {...getSliderProps({
          label: title,
          value: Math.round(cursorRatio * 100),
          maxValue: 100,
          valueText: readout,
          onStep: stepCursor,
        })}
      />
      {session.speedRecordsMs && (
        <SpeedRecords
          sport={sport}
          profile={profile}
          onSelect={onSelect}
          speedRecordsMs={session.speedRecordsMs}
          selectedKey={selection.recordKey}
        />
      )}
    </Card>
  )
}
