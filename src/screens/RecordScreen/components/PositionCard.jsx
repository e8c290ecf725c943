import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { isAccurateFix } from '../../../domain/track/isAccurateFix'
import { useGetCurrentFixQuery } from '../../../store/recording/recordingApi'
import { selectHomePosition } from '../../../store/spots/spotDownloads'
import { Card, ListRow, Pill, useStyles } from '../../../ui'
import { AppMap } from '../../../ui/map/AppMap'
import { buildPositionMarker } from '../../../ui/map/PositionMarker'
import { useIsOnDisplay } from '../../../ui/useIsOnDisplay'
import { NearestSpotRow } from './NearestSpotRow'

const FIX_INTERVAL_MS = 10_000
const FIX_ZOOM = 12.5
const HOME_ZOOM = 9
const WORLD_CAMERA = { center: [0, 25], zoom: 0 }
const PILL_TONES = { ready: 'success', searching: 'surface', undetermined: 'surface' }

/** Where the rider is, whether GPS is good enough to start, and the nearest spot. */
export function PositionCard({ permission, onEnableLocation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const needsPermission = permission !== undefined && permission !== 'granted'
  const fix = usePolledFix(permission === 'granted')
  const home = useSelector(selectHomePosition, shallowEqual)
  const { lat, lon } = fix ?? home ?? {}
  const zoom = fix ? FIX_ZOOM : HOME_ZOOM
  const camera = useMemo(() => (lat == null ? WORLD_CAMERA : { center: [lon, lat], zoom }), [lat, lon, zoom])
  const status = needsPermission ? permission : getFixStatus(fix)
  return (
    <Card isFlush style={styles.card}>
      <AppMap camera={camera} markers={fix ? [buildPositionMarker(fix)] : []} isInteractive={false} style={styles.map}>
        <View style={styles.status}>
          <Pill
            icon={needsPermission ? 'crosshairs-off' : 'crosshairs-gps'}
            label={t(`record.gps.${status}`)}
            tone={PILL_TONES[status] ?? 'warning'}
          />
        </View>
      </AppMap>
      {needsPermission ? (
        <ListRow
          title={t('record.enableLocation')}
          subtitle={t('record.enableLocationHint')}
          onPress={onEnableLocation}
        />
      ) : (
        <NearestSpotRow position={fix} />
      )}
    </Card>
  )
}

function usePolledFix(isAllowed) {
  const isOnDisplay = useIsOnDisplay()
  const { data: fix } = useGetCurrentFixQuery(undefined, {
    skip: !isAllowed || !isOnDisplay,
    pollingInterval: FIX_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  })
  return (isAllowed && fix) || null
}

function getFixStatus(fix) {
  if (!fix) return 'searching'
  return isAccurateFix(fix) ? 'ready' : 'weak'
}

const createStyles = ({ spacing }) => ({
  card: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 140 },
  status: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md, alignItems: 'flex-start' },
})
