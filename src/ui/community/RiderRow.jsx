import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, Touchable, useStyles } from '..'
import { RiderAvatar } from '../media/RiderAvatar'

/** Opens the rider's profile. `children` are buttons at the right. */
export function RiderRow({ rider, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.row}>
      <Touchable onPress={() => navigation.navigate('RiderProfile', { riderId: rider.id })} style={styles.rider}>
        <RiderAvatar rider={rider} size={44} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {rider.displayName}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {rider.sportIds.map((sportId) => t(`sports.${sportId}`)).join(' · ')}
          </AppText>
        </View>
      </Touchable>
      {children}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm + 2,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  rider: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
})
