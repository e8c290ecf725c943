import { useTranslation } from 'react-i18next'

import { useLiveSelector } from '../../../ui/recording/useLiveSelector'
import { useFormatters } from '../../../ui/useFormatters'
import { ListPage } from './ListPage'

export function JumpsPage({ sport }) {
  const { t } = useTranslation()
  const { formatHeight, formatAirtime, formatTime } = useFormatters(sport)
  const jumps = useLiveSelector((recording) => recording.jumps)
  const bestHeightM = Math.max(...jumps.map((jump) => jump.heightM))
  const rows = jumps.map((jump) => ({
    id: jump.id,
    label: formatTime(jump.takeoffT),
    quantity: formatHeight(jump.heightM, 2),
    ratio: jump.heightM / bestHeightM,
    detail: `${formatAirtime(jump.airtimeSec).text} · ${formatHeight(jump.distanceM, 0).text}`,
  }))
  return (
    <ListPage
      sport={sport}
      metricRows={[
        ['jumpCount', 'bestJump', 'bestAirtime'],
        ['averageSpeed', 'topSpeed', sport.surface === 'water' ? 'time' : 'elevationGain'],
      ]}
      title={t('counter.pages.jumps')}
      rows={rows}
      emptyIcon="arrow-up-bold-outline"
      emptyMessage={t('counter.noJumps')}
      footnote={t('session.freefallNote')}
    />
  )
}
