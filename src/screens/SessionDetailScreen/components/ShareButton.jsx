import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { getSport } from '../../../domain/sports'
import { useServices } from '../../../services/ServicesContext'
import { useUpdateSessionMutation } from '../../../store/sessions/sessionsApi'
import { syncNow } from '../../../store/sync/syncThunks'
import { ActionSheet, ConfirmSheet, IconButton, useToast } from '../../../ui'
import { SendSessionSheet } from '../../../ui/messages/SendSessionSheet'
import { getSessionTitle } from '../../../ui/session/sessionMetrics'

/** Shares a session in a message, or as a link to its public page. Its owner can make it public first. */
export function ShareButton({ session, isEditable }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { config, shareSheet } = useServices()
  const { showMessage, showError } = useToast()
  const [updateSession] = useUpdateSessionMutation()
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const isPublic = session.visibility === 'public'

  const shareLink = async () => {
    if (!isPublic) await updateSession({ id: session.id, visibility: 'public' }).unwrap()
    // A chat app fetches the preview card once, at the moment the link is pasted.
    const needsUpload = !isPublic || session.syncState === 'local'
    if (needsUpload && !(await dispatch(syncNow()))) showMessage(t('sharing.worksOnceOnline'))
    await shareSheet.shareLink({ url: `${config.apiUrl}/sessions/${session.id}`, message: getSessionTitle(session, t) })
  }
  const handleShare = () => shareLink().catch(showError)

  return (
    <>
      <IconButton
        variant="floating"
        icon="share-variant-outline"
        label={t('sharing.share')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        title={t('sharing.share')}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          (isPublic || isEditable) && {
            icon: 'link-variant',
            title: t('sharing.shareLink'),
            onPress: isPublic ? handleShare : () => setOpenSheet('makePublic'),
          },
          { icon: 'send-outline', title: t('messages.sendSession'), onPress: () => setOpenSheet('message') },
        ]}
      />
      <SendSessionSheet session={session} isVisible={openSheet === 'message'} onClose={closeSheet} />
      <ConfirmSheet
        isVisible={openSheet === 'makePublic'}
        title={t('sharing.notPublicTitle')}
        message={
          getSport(session.sportId).surface === 'water'
            ? t('sharing.notPublicMessage')
            : t('sharing.notPublicLandMessage')
        }
        confirmLabel={t('sharing.makePublicAndShare')}
        onConfirm={handleShare}
        onClose={closeSheet}
      />
    </>
  )
}
