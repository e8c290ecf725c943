import { useTranslation } from 'react-i18next'

import { Pill } from '..'
import { useLiveRideStatus } from './useLiveRides'

export const LIVE_PILL_PROPS = { tone: 'live', icon: 'circle', iconSize: 10 }

const PILL_PROPS_BY_STATUS = {
  live: LIVE_PILL_PROPS,
  paused: { tone: 'live', icon: 'pause' },
  signalLost: { tone: 'warning', icon: 'signal-off' },
}

export function LiveBadge({ ride }) {
  const { t } = useTranslation()
  const status = useLiveRideStatus(ride)
  return <Pill {...PILL_PROPS_BY_STATUS[status]} label={t(`live.badge.${status}`)} />
}
