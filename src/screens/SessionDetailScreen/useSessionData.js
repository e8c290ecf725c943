import { useGetSessionQuery } from '../../store/api/generated/api'
import {
  useGetLocalSessionQuery,
  useGetLocalTrackQuery,
  useGetSharedTrackQuery,
} from '../../store/sessions/sessionsApi'

/** Returns the queries of a session and its track: from this phone if it is there (`isLocal`), else from the server. */
export function useSessionData(sessionId) {
  const localSessionQuery = useGetLocalSessionQuery(sessionId)
  const isLocal = Boolean(localSessionQuery.currentData)
  const isShared = localSessionQuery.currentData === null
  const sharedOptions = { skip: !isShared, refetchOnMountOrArgChange: true, refetchOnReconnect: true }
  const sharedSessionQuery = useGetSessionQuery({ sessionId }, sharedOptions)
  const localTrackQuery = useGetLocalTrackQuery(sessionId, { skip: !isLocal })
  const sharedTrackQuery = useGetSharedTrackQuery(sessionId, sharedOptions)
  const sessionQuery = isShared ? sharedSessionQuery : localSessionQuery
  const trackQuery = isShared ? sharedTrackQuery : localTrackQuery
  return { isLocal, sessionQuery, trackQuery }
}
