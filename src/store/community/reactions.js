import { addListener, isAnyOf } from '@reduxjs/toolkit'

import { communityApi } from './communityApi'

const SESSION_LIST_ENDPOINTS = ['feedPages', 'riderSessionPages']

/** Shows the like at once, and reverts it if the server refuses. Rejects with that refusal. */
export function setSessionLiked({ sessionId, reactions: { likeCount }, isLiked }) {
  return async (dispatch) => {
    dispatch(showReactions(sessionId, { isLiked, likeCount: likeCount + (isLiked ? 1 : -1) }))
    const endpoint = isLiked ? communityApi.endpoints.likeSession : communityApi.endpoints.unlikeSession
    const { error } = await dispatch(endpoint.initiate({ sessionId }))
    if (!error) return
    dispatch(showReactions(sessionId, { isLiked: !isLiked, likeCount }))
    throw error
  }
}

/** Writes `changes` to a session's like and comment counts into every cached query, without reloading the lists. */
export function showReactions(sessionId, changes) {
  return (dispatch, getState) => {
    const { updateQueryData, selectCachedArgsForQuery } = communityApi.util
    const updateItem = ({ pages }) => {
      const item = pages.flatMap((page) => page.items).find(({ id }) => id === sessionId)
      if (item) Object.assign(item.reactions, changes)
    }
    for (const endpointName of SESSION_LIST_ENDPOINTS) {
      for (const queryArg of selectCachedArgsForQuery(getState(), endpointName)) {
        dispatch(updateQueryData(endpointName, queryArg, updateItem))
      }
    }
    dispatch(updateQueryData('getSessionReactions', { sessionId }, (reactions) => ({ ...reactions, ...changes })))
  }
}

export function reloadReactions(sessionId) {
  return communityApi.endpoints.getSessionReactions.initiate({ sessionId }, { subscribe: false, forceRefetch: true })
}

/** Copies the counts of each response about one session into the lists that hold that session. */
export function startReactionUpdates() {
  const { addComment, getSessionReactions } = communityApi.endpoints
  return addListener({
    matcher: isAnyOf(addComment.matchFulfilled, getSessionReactions.matchFulfilled),
    effect: ({ meta, payload }, { dispatch }) => dispatch(showReactions(meta.arg.originalArgs.sessionId, payload)),
  })
}
