import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useServices } from '../../services/ServicesContext'
import { MAX_VIDEO_DURATION_SEC, queueUpload } from '../../store/media/mediaUploads'
import { ActionSheet, useToast } from '..'

/**
 * `pickMedia` offers the camera and the library in `sourceSheet`, which the caller renders under `title`. With
 * `isLibraryOnly` it opens the library at once. `onPicked` receives the ids of the files, already queued for upload.
 * With `draftId`, the upload waits until that session is saved.
 */
export function usePickMedia({ title, maxCount = 1, allowsVideo = false, isLibraryOnly = false, draftId, onPicked }) {
  const { t } = useTranslation()
  const { mediaPicker } = useServices()
  const dispatch = useDispatch()
  const { showMessage } = useToast()
  const [isChoosingSource, setIsChoosingSource] = useState(false)
  const [isPicking, setIsPicking] = useState(false)

  async function queueFiles(pendingFiles, failureMessage) {
    setIsPicking(true)
    const mediaIds = []
    try {
      for (const file of await pendingFiles) {
        const mediaId = await dispatch(queueUpload(file, { draftId }))
        if (mediaId) mediaIds.push(mediaId)
      }
    } catch {
      showMessage(failureMessage)
    }
    setIsPicking(false)
    if (mediaIds.length > 0) onPicked(mediaIds)
  }
  const maxDurationSec = MAX_VIDEO_DURATION_SEC
  const openLibrary = () =>
    queueFiles(mediaPicker.pickMedia({ maxCount, allowsVideo, maxDurationSec }), t('media.pickFailed'))
  const openCamera = (kind) => queueFiles(mediaPicker.captureMedia({ kind, maxDurationSec }), t('media.cameraFailed'))

  const sourceSheet = (
    <ActionSheet
      title={title}
      isVisible={isChoosingSource}
      onClose={() => setIsChoosingSource(false)}
      actions={[
        { icon: 'camera-outline', title: t('media.takePhoto'), onPress: () => openCamera('photo') },
        allowsVideo && { icon: 'video-outline', title: t('media.recordVideo'), onPress: () => openCamera('video') },
        { icon: 'image-multiple-outline', title: t('media.openLibrary'), onPress: openLibrary },
      ]}
    />
  )
  return { pickMedia: isLibraryOnly ? openLibrary : () => setIsChoosingSource(true), isPicking, sourceSheet }
}
