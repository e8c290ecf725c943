import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import fieldLimits from '../../../store/api/generated/fieldLimits.json'
import { draftChanged, selectDraft } from '../../../store/messages/conversationsSlice'
import { queueMessage } from '../../../store/messages/messageOutbox'
import { AppText, Composer, IconButton, useStyles } from '../../../ui'
import { usePickMedia } from '../../../ui/media/usePickMedia'

const MAX_ATTACHMENT_COUNT = 10
const MAX_TEXT_LENGTH = fieldLimits.MessageCreate.text.maxLength

/** The draft is kept per conversation, so leaving the screen loses no text. */
export function MessageComposer({ conversationId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const draft = useSelector((state) => selectDraft(state, conversationId))
  const setDraft = (text) => dispatch(draftChanged({ id: conversationId, text }))
  const text = draft.trim()
  const isTooLong = text.length > MAX_TEXT_LENGTH

  const sendText = async () => {
    setDraft('')
    if (!(await dispatch(queueMessage({ conversationId, text })))) setDraft(draft)
  }
  const sendMedia = async (mediaIds) => {
    for (const mediaId of mediaIds) await dispatch(queueMessage({ conversationId, mediaId }))
  }
  const { pickMedia, isPicking, sourceSheet } = usePickMedia({
    title: t('messages.attach'),
    maxCount: MAX_ATTACHMENT_COUNT,
    allowsVideo: true,
    onPicked: sendMedia,
  })

  return (
    <View style={styles.composer}>
      {isTooLong && (
        <AppText variant="caption" color="error" role="alert">
          {t('validation.maxLength', { limit: MAX_TEXT_LENGTH })}
        </AppText>
      )}
      {isPicking && (
        <AppText variant="caption" color="textSecondary" aria-live="polite">
          {t('messages.preparing')}
        </AppText>
      )}
      <Composer
        placeholder={t('messages.placeholder')}
        leading={
          <IconButton icon="camera-outline" label={t('messages.attach')} disabled={isPicking} onPress={pickMedia} />
        }
        value={draft}
        onChangeText={setDraft}
        canSend={text !== '' && !isTooLong}
        onSend={sendText}
      />
      {sourceSheet}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  composer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})
