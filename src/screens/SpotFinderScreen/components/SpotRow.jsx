import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { AppText, Icon, Touchable, useStyles } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'

const ICONS_BY_WATER_TYPE = { flat: 'windsock', chop: 'wave', waves: 'waves', none: 'image-filter-hdr' }

export function SpotRow({ spot }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const { formatDistance } = useFormatters()
  const distance = spot.distanceM != null && formatDistance(spot.distanceM, 0)
  const openSpot = () => {
    Keyboard.dismiss()
    navigation.navigate('SpotDetail', { spotId: spot.id })
  }
  return (
    <Touchable onPress={openSpot} style={styles.row}>
      <View style={styles.icon}>
        <Icon name={ICONS_BY_WATER_TYPE[spot.waterType]} color="primary" />
      </View>
      <View style={styles.titles}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {spot.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {spot.region}
        </AppText>
        <AppText variant="caption" color="primary">
          {`${t(`spots.waterTypes.${spot.waterType}`)} · ${t(`spots.levels.${spot.level}`)}`}
        </AppText>
      </View>
      {distance && (
        <AppText variant="figureSmall">
          {distance.value}
          <AppText variant="caption" color="textSecondary">{` ${distance.unit}`}</AppText>
        </AppText>
      )}
    </Touchable>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  icon: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
  titles: { flex: 1 },
})
