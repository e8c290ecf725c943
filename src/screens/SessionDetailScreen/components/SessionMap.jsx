import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '../../../ui'
import { SHEET_OVERLAP } from '../../../ui/map/MapPageLayout'
import { buildPositionMarker } from '../../../ui/map/PositionMarker'
import { TraceMap } from '../../../ui/map/TraceMap'
import { TraceThumbnail } from '../../../ui/map/TraceThumbnail'

const WINDOW_HEIGHT_RATIOS = { normal: 0.4, expanded: 0.75 }
const HEIGHT_WITHOUT_TRACE = 160

export function SessionMap({ session, sport, profile, selection, onSelect }) {
  const { t } = useTranslation()
  const { top } = useSafeAreaInsets()
  const [size, setSize] = useState('normal')
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIOS[size] + SHEET_OVERLAP
  const padding = useMemo(() => ({ top: top + 48, right: 40, bottom: SHEET_OVERLAP + 44, left: 40 }), [top])
  if (!profile && session.preview.length === 0) {
    return <TraceThumbnail preview={[]} sport={sport} style={{ height: top + HEIGHT_WITHOUT_TRACE, paddingTop: top }} />
  }

  const isExpanded = size === 'expanded'
  const cursorPoint = selection.cursorT === undefined ? null : profile?.findPoint(selection.cursorT)
  // The key fits the trace into the new size.
  return (
    <TraceMap
      key={size}
      trace={profile?.trace}
      preview={session.preview}
      jumps={session.jumps}
      selectedJump={selection.jump}
      highlightRanges={selection.runs}
      markers={cursorPoint ? [buildPositionMarker(cursorPoint)] : []}
      sport={sport}
      padding={padding}
      bottomInset={SHEET_OVERLAP}
      onPress={({ position }) => profile && onSelect({ cursorT: profile.findNearestTime(position) })}
      style={{ height }}
    >
      <IconButton
        variant="floating"
        icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
        label={isExpanded ? t('map.collapse') : t('map.expand')}
        onPress={() => setSize(isExpanded ? 'normal' : 'expanded')}
        style={styles.sizeButton}
      />
    </TraceMap>
  )
}

const styles = StyleSheet.create({
  sizeButton: { position: 'absolute', right: 12, bottom: SHEET_OVERLAP + 44 },
})
