import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useServices } from '../../services/ServicesContext'
import { getTrackingUrl } from '../../store/live/liveSharing'
import { useToast } from '..'

export function useTrackingLink() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clipboard, shareSheet } = useServices()
  const { showMessage } = useToast()
  return {
    copyLink() {
      clipboard.copyText(dispatch(getTrackingUrl()))
      showMessage(t('live.link.copied'))
    },
    shareLink: () =>
      shareSheet
        .shareLink({ url: dispatch(getTrackingUrl()), message: t('live.link.shareMessage') })
        .catch(() => showMessage(t('live.link.shareFailed'))),
  }
}
