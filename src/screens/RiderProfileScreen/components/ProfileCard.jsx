import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, Button, Card, Metric, Pill, Touchable, useStyles } from '../../../ui'
import { FollowButton } from '../../../ui/community/FollowButton'
import { RiderAvatar } from '../../../ui/media/RiderAvatar'
import { useFormatters } from '../../../ui/useFormatters'

export function ProfileCard({ rider, isOwnProfile }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatNumber } = useFormatters()
  const sessionCount = rider.records.reduce((sum, records) => sum + records.sessionCount, 0)
  const openConnections = (relation) => navigation.push('RiderConnections', { riderId: rider.id, relation })
  return (
    <Card>
      <View style={styles.row}>
        <RiderAvatar rider={rider} size={72} />
        <View style={styles.identity}>
          <AppText variant="title" numberOfLines={2}>
            {rider.displayName}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {rider.sportIds.map((sportId) => t(`sports.${sportId}`)).join(' · ')}
          </AppText>
          {rider.followsViewer && <Pill label={t('riders.followsYou')} style={styles.pill} />}
        </View>
      </View>
      <View style={styles.row}>
        <Metric label={t('riders.sessions')} value={formatNumber(sessionCount)} style={styles.fill} />
        <Touchable onPress={() => openConnections('followers')} style={styles.fill}>
          <Metric label={t('riders.followers')} value={formatNumber(rider.followerCount)} color="primary" />
        </Touchable>
        <Touchable onPress={() => openConnections('following')} style={styles.fill}>
          <Metric label={t('riders.following')} value={formatNumber(rider.followingCount)} color="primary" />
        </Touchable>
      </View>
      {!isOwnProfile && (
        <View style={styles.row}>
          <FollowButton rider={rider} variant="primary" style={styles.fill} />
          <Button
            variant="secondary"
            size="small"
            icon="message-outline"
            label={t('riders.message')}
            onPress={() => navigation.navigate('Conversation', { riderId: rider.id })}
            style={styles.fill}
          />
        </View>
      )}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1, gap: 2 },
  pill: { alignSelf: 'flex-start', marginTop: spacing.xs, minHeight: 24 },
  fill: { flex: 1 },
})
