import { skipToken } from '@reduxjs/toolkit/query'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { describeError } from '../../../i18n/describeError'
import { useServices } from '../../../services/ServicesContext'
import { selectUserId } from '../../../store/auth/authSlice'
import { useResolveMediaQuery } from '../../../store/media/mediaApi'
import { discardMessage, retryMessage } from '../../../store/messages/messageOutbox'
import { ActionSheet, Banner, useToast } from '../../../ui'
import { ReportSheet } from '../../../ui/community/ReportSheet'
import { useFormatters } from '../../../ui/useFormatters'
import { useOpenUrl } from '../../../ui/useOpenUrl'

// Punctuation at the end belongs to the sentence.
const WEB_ADDRESS_PATTERN = /https?:\/\/\S*[^\s.,;:!?)]/gi

/** `sheet` is menu, report or null. */
export function MessageActions({ message, sheet, onChangeSheet }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clipboard } = useServices()
  const { showMessage } = useToast()
  const openUrl = useOpenUrl()
  const { formatDateTime } = useFormatters()
  const isOwn = useSelector(selectUserId) === message.sender.id
  const { currentData: media } = useResolveMediaQuery(message.mediaId ?? skipToken)
  const isFailed = message.status === 'failed'
  const closeSheet = () => onChangeSheet(null)

  const copyText = () => {
    clipboard.copyText(message.text)
    showMessage(t('messages.copied'))
  }
  const actions = [
    isFailed &&
      media?.state !== 'rejected' && {
        icon: 'refresh',
        title: t('common.retry'),
        onPress: () => dispatch(retryMessage(message)),
      },
    ...[...new Set(message.text?.match(WEB_ADDRESS_PATTERN))].map((url) => ({
      id: url,
      icon: 'open-in-new',
      title: t('messages.openLink'),
      subtitle: url,
      onPress: () => openUrl(url),
    })),
    message.text && { icon: 'content-copy', title: t('messages.copy'), onPress: copyText },
    !isOwn && { icon: 'flag-outline', title: t('messages.report'), onPress: () => onChangeSheet('report') },
    message.status && {
      icon: 'trash-can-outline',
      title: t('messages.discard'),
      isDestructive: true,
      onPress: () => dispatch(discardMessage(message)),
    },
  ]
  const reason = isFailed && (
    <Banner tone="error" message={describeError(t, { code: message.errorCode })} style={styles.reason} />
  )
  return (
    <>
      <ActionSheet
        title={formatDateTime(message.sentAt)}
        header={reason}
        actions={actions}
        isVisible={sheet === 'menu'}
        onClose={closeSheet}
      />
      <ReportSheet itemType="message" itemId={message.id} isVisible={sheet === 'report'} onClose={closeSheet} />
    </>
  )
}

const styles = StyleSheet.create({ reason: { marginHorizontal: 16, marginBottom: 8 } })
