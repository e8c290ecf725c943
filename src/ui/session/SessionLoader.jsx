import { Fragment } from 'react'

import { buildTrackProfile } from '../../domain/map/trackProfile'
import { useGetLocalSessionQuery, useGetLocalTrackQuery } from '../../store/sessions/sessionsApi'
import { ErrorState, Screen, Skeleton } from '..'
import { useTaskResult } from '../useTaskResult'

/**
 * The loading and error states, under `title`, of a screen that edits one of the rider's sessions.
 * `children` is a function of `{ session, track, profile }`. The last two are loaded only with `needsTrack`, and the
 * children are remounted when the track is replaced.
 */
export function SessionLoader({ sessionId, title, needsTrack, children }) {
  const sessionQuery = useGetLocalSessionQuery(sessionId)
  const trackQuery = useGetLocalTrackQuery(sessionId, { skip: !needsTrack })
  const session = sessionQuery.currentData
  const track = trackQuery.currentData
  // A refetch of the same track keeps its earlier profile, and so the state of the children.
  const profile = useTaskResult(buildTrackProfile, track).latestResult
  const hasProfile = profile !== null && profile.track.trackId === track.trackId
  if (session && (hasProfile || !needsTrack)) {
    return <Fragment key={needsTrack ? track.trackId : sessionId}>{children({ session, track, profile })}</Fragment>
  }

  const error = session === null ? { code: 'not_found' } : (sessionQuery.error ?? trackQuery.error)
  const retry = session ? trackQuery.refetch : sessionQuery.refetch
  return (
    <Screen title={title}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton heights={[240, 200, 80]} />}
    </Screen>
  )
}
