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
  const { owner, spotId, spotName, wind } = session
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
          {[t(`sports.${sport.id}`), !spotId && spotName, formatDateTime(session.startAt, session.timeZone)]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        <SyncBadge session={session} />
      </View>
      {spotId && (
        <Touchable role="link" onPress={() => navigation.navigate('SpotDetail', { spotId })} style={styles.spotLink}>
          <Icon name="windsock" size={16} color="primary" />
          <AppText variant="label" color="primary" numberOfLines={1} style={styles.title}>
            {spotName}
          </AppText>
          <Icon name="chevron-right" size={16} color="primary" />
        </Touchable>
      )}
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
  // The touch target overlaps the gaps around it.
  spotLink: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 44, marginVertical: -spacing.md },
  fill: { flex: 1 },
})
