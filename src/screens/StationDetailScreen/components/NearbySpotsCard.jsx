import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useNearestSpots } from '../../../store/spots/useNearestSpots'
import { Card, ListRow } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'

const MAX_DISTANCE_M = 50_000
const MAX_SPOT_COUNT = 4

export function NearbySpotsCard({ station }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDistance } = useFormatters()
  const spots = useNearestSpots(station).spots.filter((spot) => spot.distanceM <= MAX_DISTANCE_M)
  if (spots.length === 0) return null
  return (
    <Card isFlush title={t('stations.spotsNearby')}>
      {spots.slice(0, MAX_SPOT_COUNT).map((spot) => (
        <ListRow
          key={spot.id}
          icon="windsock"
          title={spot.name}
          value={formatDistance(spot.distanceM, 1).text}
          onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
        />
      ))}
    </Card>
  )
}
