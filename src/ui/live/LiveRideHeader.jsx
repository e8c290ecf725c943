import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { MINUTE_MS } from '../../domain/durations'
import { RiderAvatar } from '../media/RiderAvatar'
import { SessionCardHeader } from '../session/SessionCardHeader'
import { useFormatters } from '../useFormatters'
import { useNow } from '../useNow'
import { LiveBadge } from './LiveBadge'

/** The age of a position that is over a minute old replaces the spot, so that it is never cut off. */
export function LiveRideHeader({ ride }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatAge } = useFormatters()
  const isRecent = useNow() < ride.fixT + MINUTE_MS
  const { owner } = ride
  return (
    <SessionCardHeader
      session={isRecent ? ride : { sportId: ride.sportId }}
      timeText={isRecent ? '' : t('live.ride.updated', { age: formatAge(ride.fixT) })}
      riderName={owner.displayName}
      avatar={<RiderAvatar rider={owner} />}
      accessory={<LiveBadge ride={ride} />}
      onPress={() => navigation.navigate('RiderProfile', { riderId: owner.id })}
    />
  )
}
