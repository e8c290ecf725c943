import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { selectUser } from '../../store/auth/authSlice'
import { useFeedPagesInfiniteQuery } from '../../store/community/communityApi'
import { useListLocalSessionsInfiniteQuery } from '../../store/sessions/sessionsApi'

/** Returns the feed's `query`, and its `items` led by the rider's own sessions that are still waiting to upload. */
export function useFeed(scope) {
  const user = useSelector(selectUser)
  const query = useFeedPagesInfiniteQuery(scope, { refetchOnMountOrArgChange: true })
  const { currentData: feed } = query
  const { data: ownSessions } = useListLocalSessionsInfiniteQuery({})

  const items = useMemo(() => {
    const serverItems = feed?.pages.flatMap((page) => page.items) ?? []
    const serverIds = new Set(serverItems.map((item) => item.id))
    const waitingItems = (ownSessions?.pages[0].items ?? [])
      .filter(
        ({ id, syncState, visibility }) => syncState === 'local' && visibility !== 'private' && !serverIds.has(id),
      )
      .map((session) => ({ ...session, owner: user }))
    return [...waitingItems, ...serverItems]
  }, [feed, ownSessions, user])
  return { query, items }
}
