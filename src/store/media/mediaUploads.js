import { addListener, createAction, isAnyOf } from '@reduxjs/toolkit'
import { v4 as generateUuid } from 'uuid'

import { describeError } from '../../i18n/describeError'
import { requestApi } from '../api/requestApi'
import { isRetryableError } from '../api/sendApiRequest'
import { selectUserId, signedIn } from '../auth/authSlice'
import { matchRealtimeEvent, realtimeConnected } from '../realtime/realtimeActions'
import { sessionsApi } from '../sessions/sessionsApi'
import { createRetryLoop } from '../sync/createRetryLoop'
import { toastShown } from '../toast/toastSlice'
import { mediaApi } from './mediaApi'
import {
  deleteSignedPaths,
  insertPendingUpload,
  listPendingUploads,
  markUploadRejected,
  saveUploadedMedia,
} from './mediaRows'

export const MAX_VIDEO_DURATION_SEC = 60
const MEGABYTE = 1024 * 1024
const RULES_BY_KIND = {
  photo: { maxByteCount: 10 * MEGABYTE, extension: 'jpg', timeoutMs: 180_000 },
  video: { maxByteCount: 50 * MEGABYTE, extension: 'mp4', timeoutMs: 900_000 },
}

const uploadQueued = createAction('media/uploadQueued')
/** The payload is the ApiError. */
const uploadRejected = createAction('media/uploadRejected')
/** The server has accepted or rejected the upload whose id is the payload. */
export const uploadSettled = createAction('media/uploadSettled')

/**
 * Stores a picked file and queues its upload. Resolves to its id, or to null after showing why it was rejected.
 *
 * @param {import('../../services/interfaces/storage').PickedMedia} picked
 * @param {{ draftId?: string }} [options] The unsaved session for which it was picked.
 */
export function queueUpload(picked, { draftId } = {}) {
  return async (dispatch, getState, { services, i18n }) => {
    const showRefusal = (code) => {
      dispatch(toastShown(describeError(i18n.t, { code })))
      return null
    }
    if (Math.round(picked.durationSec) > MAX_VIDEO_DURATION_SEC) return showRefusal('video_too_long')
    if (picked.byteCount > RULES_BY_KIND[picked.kind].maxByteCount) return showRefusal(`${picked.kind}_too_large`)

    const id = generateUuid()
    const fileName = `${id}.${RULES_BY_KIND[picked.kind].extension}`
    try {
      await services.fileSystem.storeFile(picked.uri, fileName)
      await insertPendingUpload({ services, userId: selectUserId(getState()) }, { ...picked, id, fileName, draftId })
    } catch {
      await services.fileSystem.deleteStoredFile(fileName).catch(() => {})
      return showRefusal('storage')
    }
    dispatch(uploadQueued())
    return id
  }
}

export function startMediaUploads() {
  return (dispatch, _getState, { services, i18n }) => {
    const refetchMedia = (tag) => dispatch(mediaApi.util.invalidateTags([tag]))
    const listenToAction = (matcher, effect) => dispatch(addListener({ matcher, effect }))
    listenToAction(signedIn.match, () => deleteSignedPaths(services.database).then(() => refetchMedia('Media')))
    listenToAction(uploadSettled.match, ({ payload: id }) => refetchMedia({ type: 'Media', id }))
    listenToAction(isAnyOf(realtimeConnected, matchRealtimeEvent('media.ready')), () => refetchMedia('MissingMedia'))

    // A full quota rejects every queued file, so each reason is shown once until the rider picks another file.
    const shownErrorCodes = new Set()
    const { wake } = dispatch(createRetryLoop({ runAttempt: (userId) => dispatch(uploadPendingFiles(userId)) }))
    listenToAction(uploadQueued.match, () => {
      shownErrorCodes.clear()
      wake()
    })
    const { saveSession, deleteSession } = sessionsApi.endpoints
    listenToAction(isAnyOf(saveSession.matchFulfilled, deleteSession.matchFulfilled), wake)
    listenToAction(uploadRejected.match, ({ payload: error }) => {
      if (!shownErrorCodes.has(error.code)) dispatch(toastShown(describeError(i18n.t, error)))
      shownErrorCodes.add(error.code)
    })
  }
}

function uploadPendingFiles(userId) {
  return async (dispatch, _getState, { services }) => {
    const outcomes = []
    for (const upload of await listPendingUploads({ services, userId }))
      outcomes.push(await dispatch(uploadFile(userId, upload)))
    return outcomes.every(Boolean)
  }
}

/** Resolves to false if the upload must be tried again. */
function uploadFile(userId, { id, kind, fileName, mimeType }) {
  return async (dispatch, _getState, { services }) => {
    const file = { uri: services.fileSystem.getStoredFileUri(fileName), name: fileName, type: mimeType }
    const { timeoutMs } = RULES_BY_KIND[kind]
    const { data, error } = await dispatch(
      requestApi({ url: `/api/media/${id}`, method: 'PUT', params: { kind }, form: { file }, timeoutMs, userId }),
    )
    if (error && isRetryableError(error)) return false
    if (error) {
      await markUploadRejected({ services, userId }, id, error.code ?? 'unknown')
      dispatch(uploadRejected(error))
    } else {
      await saveUploadedMedia({ services, userId }, data)
    }
    dispatch(uploadSettled(id))
    await services.fileSystem.deleteStoredFile(fileName)
    return true
  }
}
