import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { clamp } from '../../../domain/clamp'
import { AppText, Touchable, useStyles } from '../../../ui'
import { MediaImage } from '../../../ui/media/MediaImage'
import { useFormatters } from '../../../ui/useFormatters'
import { useIsOnline } from '../../../ui/useIsOnline'
import { SharedSession } from './SharedSession'

const MIN_ASPECT_RATIO = 0.8
const MAX_ASPECT_RATIO = 1.8

/** A press opens the attachment, if there is one. A long press, or a press on plain text, calls `onSelect`. */
export function MessageBubble({ message, isOwn, hasTail, onSelect }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { kind, text, mediaId, sessionId, details } = message
  const isFilled = isOwn && kind === 'text'
  const hasActions = !isOwn || text || message.status
  const isMediaOnly = Boolean(mediaId) && !text

  const openMessage = () => {
    if (mediaId) navigation.navigate('MediaViewer', { mediaIds: [mediaId] })
    else if (sessionId) navigation.push('SessionDetail', { sessionId })
    else onSelect()
  }

  return (
    <Touchable
      aria-label={isMediaOnly ? t(`messages.kinds.${kind}`) : undefined}
      onPress={openMessage}
      onLongPress={hasActions ? onSelect : undefined}
      style={[
        styles.bubble,
        kind !== 'text' && styles.attachmentBubble,
        isFilled && styles.filledBubble,
        hasTail && (isOwn ? styles.ownTail : styles.tail),
      ]}
    >
      {mediaId && <MediaImage mediaId={mediaId} style={{ aspectRatio: getAspectRatio(details) }} />}
      {sessionId && <SharedSession sessionId={sessionId} />}
      <View style={isMediaOnly ? styles.overlay : [styles.body, !text && styles.timeOnly]}>
        {text && (
          <AppText color={isFilled ? 'onPrimary' : 'text'} style={styles.text}>
            {text}
          </AppText>
        )}
        <DeliveryLabel message={message} color={isMediaOnly ? 'onLive' : isFilled ? 'onPrimary' : 'textSecondary'} />
      </View>
    </Touchable>
  )
}

function DeliveryLabel({ message, color }) {
  const { t } = useTranslation()
  const { formatTime } = useFormatters()
  const sendingText = useIsOnline() ? t('messages.sending') : t('messages.waiting')
  return (
    <AppText variant="footnote" color={color}>
      {message.status === 'sending' ? sendingText : formatTime(message.sentAt)}
    </AppText>
  )
}

function getAspectRatio({ width, height }) {
  return clamp(width / height || 1, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO)
}

const createStyles = ({ colors, spacing, radius, minTouchSize }) => ({
  bubble: {
    maxWidth: '80%',
    minHeight: minTouchSize,
    borderRadius: radius.card - 2,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  attachmentBubble: { width: 260 },
  filledBubble: { backgroundColor: colors.primary },
  tail: { borderBottomLeftRadius: 5 },
  ownTail: { borderBottomRightRadius: 5 },
  // The time shares the line of a short text, and wraps beneath a long one.
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md + 1,
    paddingVertical: spacing.sm + 2,
  },
  timeOnly: { paddingTop: 0 },
  text: { flexGrow: 1, flexShrink: 1 },
  overlay: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.chip,
    backgroundColor: colors.backdrop,
  },
})
