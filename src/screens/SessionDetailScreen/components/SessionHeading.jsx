import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, Icon, Touchable, useStyles } from '../../../ui'
import { RiderAvatar } from '../../../ui/media/RiderAvatar'
import { getSessionTitle } from '../../../ui/session/sessionMetrics'
import { SyncBadge } from '../../../ui/session/SyncBadge'
import { useFormatters } from '../../../ui/useFormatters'
import { WindPill } from '../../../ui/wind/WindPill'

export function SessionHeading({ session, sport }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatDateTime } = useFormatters()
  const { owner, spotName, wind } = session
  return (
    <View style={styles.heading}>
      {owner && (
        <Touchable onPress={() => navigation.navigate('RiderProfile', { riderId: owner.id })} style={styles.owner}>
          <RiderAvatar rider={owner} size={32} />
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {owner.displayName}
          </AppText>
        </Touchable>
      )}
      <View style={styles.titleRow}>
        <AppText variant="title" role="heading" style={styles.title}>
          {getSessionTitle(session, t)}
        </AppText>
        {wind && <WindPill hasGusts wind={wind} />}
      </View>
      <View style={styles.details}>
        <Icon name={sport.icon} size={16} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.fill}>
          {[t(`sports.${sport.id}`), spotName, formatDateTime(session.startAt, session.timeZone)]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        <SyncBadge session={session} />
      </View>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  heading: { gap: spacing.xs },
  owner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 44 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexShrink: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
})
