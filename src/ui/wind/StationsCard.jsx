import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { getAverageWind, isReadingStale } from '../../domain/wind/wind'
import { AppText, Card, ListRow } from '..'
import { useFormatters } from '../useFormatters'
import { useNow } from '../useNow'
import { WindPill } from './WindPill'

export function StationsCard({ stations }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatAge, formatDistance } = useFormatters()
  const nowT = useNow()
  return (
    <Card isFlush={stations.length > 0} title={t('stations.nearby')}>
      {stations.length === 0 && <AppText color="textSecondary">{t('stations.noneNearby')}</AppText>}
      {stations.map(({ id, name, distanceM, latest }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={[formatDistance(distanceM, 1).text, latest && formatAge(latest.measuredAt)]
            .filter(Boolean)
            .join(' · ')}
          trailing={<WindPill wind={getAverageWind({ latest })} isStale={latest && isReadingStale(latest, nowT)} />}
          onPress={() => navigation.navigate('StationDetail', { stationId: id })}
        />
      ))}
    </Card>
  )
}
