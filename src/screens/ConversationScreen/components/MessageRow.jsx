import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { DAY_MS } from '../../../domain/durations'
import { useServices } from '../../../services/ServicesContext'
import { selectUserId } from '../../../store/auth/authSlice'
import { AppText, Button, Touchable, useStyles } from '../../../ui'
import { RiderAvatar } from '../../../ui/media/RiderAvatar'
import { describeMessage } from '../../../ui/messages/messageText'
import { AlertCard, AlertEndNotice } from '../../../ui/safety/AlertMessages'
import { useFormatters } from '../../../ui/useFormatters'
import { MessageBubble } from './MessageBubble'

const AVATAR_SIZE = 28

/** A kind listed here takes the whole width of the thread; any other is a bubble. */
const FULL_WIDTH_COMPONENTS_BY_KIND = {
  event: GroupEvent,
  sos: AlertCard,
  overdue: AlertCard,
  safe: AlertEndNotice,
  checkedIn: AlertEndNotice,
}

export function MessageRow({ message, startsDay, ...props }) {
  const styles = useStyles(createStyles)
  const Content = FULL_WIDTH_COMPONENTS_BY_KIND[message.kind] ?? BubbleLine
  return (
    <View style={[styles.row, props.startsRun && styles.firstInRun]}>
      {startsDay && <DayLabel sentAt={message.sentAt} />}
      <Content message={message} {...props} />
    </View>
  )
}

function BubbleLine({ message, isGroup, startsRun, endsRun, onSelect }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { sender } = message
  const isOwn = useSelector(selectUserId) === sender.id
  const showsSender = isGroup && !isOwn
  return (
    <>
      {showsSender && startsRun && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.senderName}>
          {sender.displayName}
        </AppText>
      )}
      <View style={[styles.line, isOwn && styles.ownLine]}>
        {showsSender && (
          <View style={styles.avatar}>
            {endsRun && (
              <Touchable
                aria-label={sender.displayName}
                hitSlop={8}
                onPress={() => navigation.navigate('RiderProfile', { riderId: sender.id })}
              >
                <RiderAvatar rider={sender} size={AVATAR_SIZE} />
              </Touchable>
            )}
          </View>
        )}
        <MessageBubble message={message} isOwn={isOwn} onSelect={onSelect} hasTail={endsRun} />
      </View>
      {message.status === 'failed' && (
        <Button
          variant="dangerText"
          size="small"
          icon="alert-circle-outline"
          label={t('messages.failed')}
          onPress={onSelect}
          style={styles.failure}
        />
      )}
    </>
  )
}

function GroupEvent({ message }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <AppText variant="caption" color="textSecondary" style={styles.event}>
      {describeMessage(t, message, useSelector(selectUserId))}
    </AppText>
  )
}

function DayLabel({ sentAt }) {
  const { t } = useTranslation()
  const { clock } = useServices()
  const styles = useStyles(createStyles)
  const { formatDate } = useFormatters()
  const namesByDate = {
    [formatDate(clock.now() - DAY_MS)]: t('messages.yesterday'),
    [formatDate(clock.now())]: t('messages.today'),
  }
  const date = formatDate(sentAt)
  return (
    <AppText variant="label" color="textSecondary" style={styles.day}>
      {namesByDate[date] ?? date}
    </AppText>
  )
}

const createStyles = ({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingTop: 3 },
  firstInRun: { paddingTop: spacing.sm + 2 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  ownLine: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  senderName: { marginLeft: AVATAR_SIZE + spacing.sm + spacing.md, marginBottom: 2 },
  failure: { alignSelf: 'flex-end', marginRight: -spacing.sm },
  event: { textAlign: 'center', paddingHorizontal: spacing.xl },
  day: { textAlign: 'center', marginTop: spacing.xs, marginBottom: spacing.md },
})
