import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { getSport } from '../../domain/sports'
import { Card, ListRow } from '..'
import { RiderAvatar } from '../media/RiderAvatar'
import { useFormatters } from '../useFormatters'
import { LiveBadge } from './LiveBadge'
import { useRidesOnWater } from './useLiveRides'

const MAX_ROW_COUNT = 5

/** It is absent without riders, since an empty list would not mean that nobody is out. */
export function RidingNowCard({ spotId }) {
  const { t } = useTranslation()
  const rides = useRidesOnWater(spotId)
  if (rides.length === 0) return null
  return (
    <Card isFlush title={t('live.ridingNow', { count: rides.length })}>
      {rides.slice(0, MAX_ROW_COUNT).map((ride) => (
        <RideRow key={ride.sessionId} ride={ride} />
      ))}
    </Card>
  )
}

function RideRow({ ride }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatSpeed } = useFormatters(getSport(ride.sportId))
  const topSpeed = ride.maxSpeedMs !== null && t('live.ride.topSpeed', { speed: formatSpeed(ride.maxSpeedMs).text })
  return (
    <ListRow
      leading={<RiderAvatar rider={ride.owner} />}
      title={ride.owner.displayName}
      subtitle={[t(`sports.${ride.sportId}`), topSpeed].filter(Boolean).join(' · ')}
      badge={<LiveBadge ride={ride} />}
      onPress={() => navigation.navigate('LiveRide', { sessionId: ride.sessionId })}
    />
  )
}
