import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, Button, Icon, Touchable, useStyles } from '../../../ui'

/** Looks like a search field, and opens the spot finder. */
export function SearchButton() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  return (
    <View style={styles.bar}>
      <Touchable onPress={() => navigation.navigate('SpotFinder', { mode: 'search' })} style={styles.field}>
        <Icon name="magnify" color="textSecondary" />
        <AppText color="textSecondary" numberOfLines={1} style={styles.placeholder}>
          {t('spots.search')}
        </AppText>
      </Touchable>
      <Button
        variant="text"
        size="small"
        icon="weather-windy"
        label={t('finder.modes.bestWind')}
        onPress={() => navigation.navigate('SpotFinder', { mode: 'bestWind' })}
      />
    </View>
  )
}

const createStyles = ({ colors, spacing, radius, floatingShadow }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    paddingRight: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingLeft: spacing.lg,
  },
  placeholder: { flex: 1 },
})
