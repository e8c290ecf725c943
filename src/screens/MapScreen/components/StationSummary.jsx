import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { getAverageWind, isReadingStale } from '../../../domain/wind/wind'
import { MetricGrid } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { useNow } from '../../../ui/useNow'
import { WindPill } from '../../../ui/wind/WindPill'
import { SummaryButton } from './SummaryButton'

export function StationSummary({ station: { id: stationId, name, latest }, isCompact }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatAge, formatWind, formatTemperature } = useFormatters()
  const nowT = useNow()
  const isStale = latest && isReadingStale(latest, nowT)
  const buildMetric = (label, { value, unit }) => ({ label, value, unit, color: isStale ? 'textSecondary' : 'text' })
  return (
    <SummaryButton
      title={name}
      subtitle={latest ? t('stations.lastReading', { age: formatAge(latest.measuredAt) }) : t('stations.title')}
      accessory={<WindPill wind={getAverageWind({ latest })} isStale={isStale} />}
      onPress={() => navigation.navigate('StationDetail', { stationId })}
    >
      {latest && !isCompact && (
        <MetricGrid
          metrics={[
            buildMetric(t('explore.average'), formatWind(latest.averageKn)),
            buildMetric(t('stations.gusts'), formatWind(latest.gustKn)),
            buildMetric(t('stations.temperature'), formatTemperature(latest.tempC)),
          ]}
        />
      )}
    </SummaryButton>
  )
}
