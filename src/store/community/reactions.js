import { communityApi } from './communityApi'

const SESSION_LIST_ENDPOINTS = ['feedPages', 'riderSessionPages']

/** Shows the like at once, and takes it back if the server refuses. Rejects with that refusal. */
export function setSessionLiked({ sessionId, reactions, isLiked }) {
  return async (dispatch) => {
    dispatch(showReactions(sessionId, { ...reactions, isLiked, likeCount: reactions.likeCount + (isLiked ? 1 : -1) }))
    const endpoint = isLiked ? communityApi.endpoints.likeSession : communityApi.endpoints.unlikeSession
    const { error } = await dispatch(endpoint.initiate({ sessionId }))
    if (!error) return
    dispatch(showReactions(sessionId, reactions))
    throw error
  }
}

/** Writes a session's like and comment counts into every cached list that holds it, without reloading the lists. */
export function showReactions(sessionId, reactions) {
  return (dispatch, getState) => {
    const { updateQueryData, selectCachedArgsForQuery } = communityApi.util
    const updateItem = ({ pages }) => {
      const item = pages.flatMap((page) => page.items).find(({ id }) => id === sessionId)
      if (item) item.reactions = reactions
    }
    for (const endpointName of SESSION_LIST_ENDPOINTS) {
      for (const queryArg of selectCachedArgsForQuery(getState(), endpointName)) {
        dispatch(updateQueryData(endpointName, queryArg, updateItem))
      }
    }
    dispatch(updateQueryData('getSessionReactions', { sessionId }, () => reactions))
  }
}
