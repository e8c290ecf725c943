import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { buildTrackProfile } from '../../../domain/map/trackProfile'
import { getSport } from '../../../domain/sports'
import { Card, Skeleton } from '../../../ui'
import { CommentsCard } from '../../../ui/community/CommentsCard'
import { ReportButton } from '../../../ui/community/ReportButton'
import { MapPageLayout } from '../../../ui/map/MapPageLayout'
import { PhotoStrip } from '../../../ui/media/PhotoStrip'
import { HeldRecordsCard } from '../../../ui/records/HeldRecordsCard'
import { SessionMetricGrid } from '../../../ui/session/SessionMetricGrid'
import { listDetailMetrics } from '../../../ui/session/sessionMetrics'
import { useFormatters } from '../../../ui/useFormatters'
import { useTaskResult } from '../../../ui/useTaskResult'
import { JumpsCard } from './JumpsCard'
import { LapsCard } from './LapsCard'
import { SessionFacts } from './SessionFacts'
import { SessionHeading } from './SessionHeading'
import { SessionMap } from './SessionMap'
import { SessionMenu } from './SessionMenu'
import { SessionNotices } from './SessionNotices'
import { ShareButton } from './ShareButton'
import { SpeedCard } from './SpeedCard'

/** The map stays in view while the rest scrolls, since the chart, the records and the jumps all point into it. */
export function SessionPage({ session, trackQuery, isEditable }) {
  const { t } = useTranslation()
  const sport = getSport(session.sportId)
  const formatters = useFormatters(sport)
  const track = trackQuery.currentData
  const hasPoints = track?.points.length > 0
  const profile = useTaskResult(buildTrackProfile, hasPoints && track).latestResult
  const [selection, setSelection] = useSelection(profile)
  const hasTrace = session.pointCount > 0
  const isLoadingProfile = track ? hasPoints && !profile : hasTrace && !trackQuery.error
  // Others get a land session without the points near its ends, from which laps would be wrong.
  const hasLaps = !sport.detectsJumps && (isEditable || sport.surface === 'water')
  const { timeZone } = session

  const map = (
    <SessionMap session={session} sport={sport} profile={profile} selection={selection} onSelect={setSelection} />
  )
  const actions = (
    <>
      <ShareButton session={session} isEditable={isEditable} />
      {isEditable ? (
        <SessionMenu session={session} />
      ) : (
        <ReportButton variant="floating" itemType="session" itemId={session.id} />
      )}
    </>
  )

  return (
    <MapPageLayout map={map} actions={actions}>
      <SessionHeading session={session} sport={sport} />
      <SessionNotices session={session} trackQuery={trackQuery} />
      <Card>
        <SessionMetricGrid metrics={listDetailMetrics({ session, sport, formatters, t })} />
      </Card>
      {isEditable && <HeldRecordsCard session={session} />}
      {session.photoIds.length > 0 && <PhotoStrip photoIds={session.photoIds} />}
      {isLoadingProfile && <Skeleton heights={[200]} />}
      {profile && (
        <SpeedCard session={session} sport={sport} profile={profile} selection={selection} onSelect={setSelection} />
      )}
      {(session.jumps.length > 0 || (hasTrace && sport.detectsJumps)) && (
        <JumpsCard
          sport={sport}
          timeZone={timeZone}
          jumps={session.jumps}
          selectedJump={selection.jump}
          onSelect={(jump) => setSelection({ jump, cursorT: jump.takeoffT })}
        />
      )}
      {profile && hasLaps && <LapsCard profile={profile} sport={sport} />}
      <SessionFacts session={session} isOwner={isEditable} />
      {session.syncState !== 'local' && <CommentsCard sessionId={session.id} />}
    </MapPageLayout>
  )
}

/** Holds the selection, `{ cursorT?, jump?, recordKey?, runs? }`, until an edit changes `profile`. */
function useSelection(profile) {
  const [state, setState] = useState({ profile, selection: {} })
  return [state.profile === profile ? state.selection : {}, (selection) => setState({ profile, selection })]
}
