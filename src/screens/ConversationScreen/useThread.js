import { useEffect, useMemo } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { conversationRead, selectConversation } from '../../store/messages/conversationsSlice'
import { useHistoryPagesInfiniteQuery, useReadThreadQuery } from '../../store/messages/threadApi'
import { useIsOnDisplay } from '../../ui/useIsOnDisplay'

// The size of the server's page, so that the list keeps its length when the first page arrives.
const INITIAL_MESSAGE_COUNT = 40

/** Returns the messages of a conversation, oldest first, and marks them as read while the rider can see them. */
export function useThread(conversationId) {
  const { currentData: storedMessages } = useReadThreadQuery(conversationId)
  const history = useHistoryPagesInfiniteQuery(conversationId, { refetchOnMountOrArgChange: true })
  const { currentData, error, hasNextPage, isFetching, fetchNextPage, refetch } = history
  const pages = currentData?.pages

  const messages = useMemo(() => {
    if (!storedMessages || error) return storedMessages ?? []
    if (!pages) return storedMessages.slice(-INITIAL_MESSAGE_COUNT)
    // Stored messages from before the fetched pages may have gaps between them.
    return storedMessages.filter(({ sequence = Infinity }) => sequence > (pages.at(-1).nextCursor ?? 0))
  }, [storedMessages, pages, error])

  useReadPosition(conversationId, messages.findLast(({ sequence }) => sequence)?.sequence ?? 0)
  return {
    messages,
    error,
    refetch,
    isEmpty: messages.length === 0 && pages?.[0].isEmpty,
    hasOlder: hasNextPage && !error,
    loadOlder: () => hasNextPage && !isFetching && !error && fetchNextPage(),
  }
}

function useReadPosition(id, sequence) {
  const dispatch = useDispatch()
  const isOnDisplay = useIsOnDisplay()
  const isUnread = useSelector((state) => selectConversation(state, id)?.lastReadSequence < sequence)
  useEffect(() => {
    if (isOnDisplay && isUnread) dispatch(conversationRead({ id, sequence }))
  }, [dispatch, id, sequence, isOnDisplay, isUnread])
}
