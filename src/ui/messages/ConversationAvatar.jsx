import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon, useStyles } from '..'
import { RiderAvatar } from '../media/RiderAvatar'
import { useIsOnline } from '../useIsOnline'

export function ConversationAvatar({ conversation, size = 48 }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isPhoneOnline = useIsOnline()
  if (conversation.kind === 'group') {
    return (
      <View style={[styles.group, { width: size, height: size }]}>
        <Icon name="account-group" size={size * 0.54} color="onPrimary" />
      </View>
    )
  }
  return (
    <View>
      <RiderAvatar rider={conversation.otherMembers[0]} size={size} />
      {conversation.isOnline && isPhoneOnline && (
        <View role="img" aria-label={t('messages.online')} style={styles.presence} />
      )}
    </View>
  )
}

const createStyles = ({ colors, radius }) => ({
  group: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    backgroundColor: colors.primary,
  },
  presence: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 15,
    height: 15,
    borderRadius: radius.chip,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.success,
  },
})
