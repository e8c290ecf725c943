import { useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { buildPositionMarker } from '../../../ui/map/PositionMarker'
import { TraceMap } from '../../../ui/map/TraceMap'
import { TraceThumbnail } from '../../../ui/map/TraceThumbnail'

export const SHEET_OVERLAP = 20
const WINDOW_HEIGHT_RATIO = 0.4
const HEIGHT_WITHOUT_TRACE = 160

export function SessionMap({ session, sport, profile, selection }) {
  const { top } = useSafeAreaInsets()
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO + SHEET_OVERLAP
  const padding = useMemo(() => ({ top: top + 48, right: 40, bottom: SHEET_OVERLAP + 44, left: 40 }), [top])
  if (!profile && session.preview.length === 0) {
    return <TraceThumbnail preview={[]} sport={sport} style={{ height: top + HEIGHT_WITHOUT_TRACE, paddingTop: top }} />
  }

  const cursorPoint = selection.cursorT === undefined ? null : profile?.findPoint(selection.cursorT)
  return (
    <TraceMap
      points={profile?.points}
      series={profile?.series}
      preview={session.preview}
      jumps={session.jumps}
      selectedJump={selection.jump}
      highlightRanges={selection.runs}
      markers={cursorPoint ? [buildPositionMarker(cursorPoint)] : []}
      sport={sport}
      padding={padding}
      bottomInset={SHEET_OVERLAP}
      style={{ height }}
    />
  )
}
