import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { exportSessionGpx } from '../../../store/gpx/exportSessionGpx'
import { useDeleteSessionMutation } from '../../../store/sessions/sessionsApi'
import { ActionSheet, ConfirmSheet, IconButton, useToast } from '../../../ui'
import { getSessionTitle } from '../../../ui/session/sessionMetrics'
import { useSendActions } from './useSendActions'

/** What the owner can do with a session. */
export function SessionMenu({ session }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { showMessage, showError } = useToast()
  const [deleteSession] = useDeleteSessionMutation()
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const sendActions = useSendActions(session)
  const hasTrace = session.pointCount > 0

  const buildLink = (screenName, icon, title) => ({
    icon,
    title,
    onPress: () => navigation.navigate(screenName, { sessionId: session.id }),
  })
  const deleteAndClose = async () => {
    navigation.goBack()
    const { error } = await deleteSession(session.id)
    if (error) showError(error)
    else showMessage(t('editing.deleted'))
  }

  return (
    <>
      <IconButton
        variant="floating"
        icon="dots-horizontal"
        label={t('editing.menu')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        title={getSessionTitle(session, t)}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          buildLink('EditSession', 'pencil-outline', t('editing.edit')),
          !hasTrace && buildLink('ManualSession', 'timer-edit-outline', t('editing.distanceAndTimes')),
          hasTrace && buildLink('TrimSession', 'arrow-collapse-horizontal', t('editing.trim')),
          buildLink('SplitSession', 'content-cut', t('editing.split')),
          buildLink('MergeSession', 'call-merge', t('editing.merge')),
          hasTrace && {
            icon: 'tray-arrow-up',
            title: t('gpx.export'),
            onPress: () => dispatch(exportSessionGpx(session.id)).catch(showError),
          },
          ...sendActions,
          {
            icon: 'trash-can-outline',
            title: t('common.delete'),
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <ConfirmSheet
        isDestructive
        title={t('editing.deleteTitle')}
        message={t('editing.deleteMessage')}
        confirmLabel={t('editing.deleteConfirm')}
        isVisible={openSheet === 'delete'}
        onConfirm={deleteAndClose}
        onClose={closeSheet}
      />
    </>
  )
}
