import { Fragment } from 'react'

import { useGetLocalSessionQuery, useGetLocalTrackQuery } from '../../store/sessions/sessionsApi'
import { ErrorState, Screen, Skeleton } from '..'

/**
 * The loading and error states, under `title`, of a screen that edits one of the rider's sessions.
 * `children` is a function of `{ session, track }`; `track` is loaded only with `needsTrack`, and the children
 * are remounted when it is replaced.
 */
export function SessionLoader({ sessionId, title, needsTrack, children }) {
  const sessionQuery = useGetLocalSessionQuery(sessionId)
  const trackQuery = useGetLocalTrackQuery(sessionId, { skip: !needsTrack })
  const session = sessionQuery.currentData
  const track = trackQuery.currentData
  if (session && (track || !needsTrack)) {
    return <Fragment key={needsTrack ? track.trackId : sessionId}>{children({ session, track })}</Fragment>
  }

  const error = session === null ? { code: 'not_found' } : (sessionQuery.error ?? trackQuery.error)
  const retry = session ? trackQuery.refetch : sessionQuery.refetch
  return (
    <Screen title={title}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton heights={[240, 200, 80]} />}
    </Screen>
  )
}
