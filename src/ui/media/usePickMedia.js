import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useServices } from '../../services/ServicesContext'
import { MAX_VIDEO_DURATION_SEC, queueUpload } from '../../store/media/mediaUploads'
import { useToast } from '../useToast'

/** `pickMedia` opens the system picker, queues each choice for upload and resolves to their ids. It never rejects. */
export function usePickMedia() {
  const { t } = useTranslation()
  const { mediaPicker } = useServices()
  const dispatch = useDispatch()
  const toast = useToast()
  const [isPicking, setIsPicking] = useState(false)

  async function pickMedia({ maxCount = 1, allowsVideo = false } = {}) {
    setIsPicking(true)
    const mediaIds = []
    try {
      const choices = await mediaPicker.pickMedia({ maxCount, allowsVideo, maxDurationSec: MAX_VIDEO_DURATION_SEC })
      for (const picked of choices) mediaIds.push(await dispatch(queueUpload(picked)))
    } catch {
      toast.showMessage(t('media.pickFailed'))
    }
    setIsPicking(false)
    return mediaIds.filter(Boolean)
  }

  return { pickMedia, isPicking }
}
