import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useNearestSpots } from '../../../store/spots/useNearestSpots'
import { ListRow } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { CurrentWind } from './CurrentWind'

const MAX_DISTANCE_M = 50_000
const MAX_SHORT_DISTANCE_M = 300

export function NearestSpotRow({ position }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDistance, formatHeight } = useFormatters()
  const [spot] = useNearestSpots(position).spots
  if (!position) return <ListRow title={t('record.noPosition')} subtitle={t('record.noPositionHint')} />
  if (!spot || spot.distanceM > MAX_DISTANCE_M)
    return <ListRow title={t('record.noSpot')} subtitle={t('record.noSpotHint')} />

  const distance =
    spot.distanceM < MAX_SHORT_DISTANCE_M ? formatHeight(spot.distanceM, 0) : formatDistance(spot.distanceM, 1)
  return (
    <ListRow
      title={spot.name}
      subtitle={t('record.nearestSpot', { distance: distance.text })}
      trailing={<CurrentWind spotId={spot.id} />}
      onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
    />
  )
}
