import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { getSport } from '../../../domain/sports'
import { selectUser } from '../../../store/auth/authSlice'
import { THEMES } from '../../../styles/themes'
import { AppText, Card, Icon, IconButton, Pill, useStyles, WindLines } from '../../../ui'
import { RiderAvatar } from '../../../ui/media/RiderAvatar'

const MAX_SPORT_COUNT = 4
const AVATAR_SIZE = 76

export function ProfileHeader() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const user = useSelector(selectUser)
  const sports = user.sportIds.map(getSport).filter(Boolean)
  return (
    <Card isFlush>
      <View style={styles.cover}>
        <WindLines height={130} />
      </View>
      <View style={styles.body}>
        <View style={styles.avatar}>
          <RiderAvatar rider={user} size={AVATAR_SIZE} />
        </View>
        <View>
          <AppText variant="title" numberOfLines={2}>
            {user.displayName}
          </AppText>
          {user.homeName && (
            <View style={styles.home}>
              <Icon name="map-marker-outline" size={16} color="textSecondary" />
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {user.homeName}
              </AppText>
            </View>
          )}
        </View>
        <View style={styles.sports}>
          {sports.slice(0, MAX_SPORT_COUNT).map((sport) => (
            <Pill key={sport.id} icon={sport.icon} label={t(`sports.${sport.id}`)} />
          ))}
          {sports.length > MAX_SPORT_COUNT && <Pill label={`+${sports.length - MAX_SPORT_COUNT}`} />}
        </View>
      </View>
      <IconButton
        icon="pencil-outline"
        label={t('settings.editProfile')}
        onPress={() => navigation.navigate('EditProfile')}
        style={styles.editButton}
      />
    </Card>
  )
}

const COVER_HEIGHT = 84

const createStyles = ({ colors, spacing, radius }) => ({
  cover: { height: COVER_HEIGHT, overflow: 'hidden', backgroundColor: THEMES.dark.colors.surfaceVariant },
  body: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  avatar: {
    alignSelf: 'flex-start',
    marginTop: -AVATAR_SIZE / 2,
    marginLeft: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
  home: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  sports: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  editButton: { position: 'absolute', top: COVER_HEIGHT + spacing.xs, right: spacing.sm },
})
