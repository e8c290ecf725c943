import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { useListSuggestedRidersQuery } from '../../../store/api/generated/api'
import { AppText, SectionHeader, Touchable, useStyles } from '../../../ui'
import { FollowButton } from '../../../ui/community/FollowButton'
import { RiderAvatar } from '../../../ui/media/RiderAvatar'

export function SuggestedRiders({ followsNobody }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const riders = useListSuggestedRidersQuery().data?.items
  if (!riders?.length) return null
  return (
    <>
      <SectionHeader title={t('riders.suggestions')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {riders.map((rider) => (
          <View key={rider.id} style={styles.card}>
            <Touchable onPress={() => navigation.navigate('RiderProfile', { riderId: rider.id })} style={styles.rider}>
              <RiderAvatar rider={rider} size={48} />
              <AppText variant="label" numberOfLines={1}>
                {rider.displayName}
              </AppText>
            </Touchable>
            <FollowButton rider={rider} />
          </View>
        ))}
      </ScrollView>
      {followsNobody && (
        <AppText variant="caption" color="textSecondary">
          {t('feed.showingEveryone')}
        </AppText>
      )}
    </>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  strip: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: {
    width: 132,
    gap: spacing.sm,
    padding: spacing.sm + 2,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  rider: { alignItems: 'center', gap: 6 },
})
