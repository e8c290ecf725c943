import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText, Icon, Touchable, useIsNarrowWindow, useStyles } from '..'

/** Tiles of `sports` in three columns: radio buttons or, with `isMultiSelect`, checkboxes. `onPress` gets a sport id. */
export function SportGrid({ sports, selectedIds, isMultiSelect, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isNarrow = useIsNarrowWindow()
  return (
    <View role={isMultiSelect ? 'group' : 'radiogroup'} aria-label={t('sportPicker.title')} style={styles.grid}>
      {sports.map((sport) => {
        const isSelected = selectedIds.includes(sport.id)
        const color = isSelected ? 'primary' : 'text'
        return (
          <View key={sport.id} style={styles.cell}>
            <Touchable
              role={isMultiSelect ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              aria-label={t(`sports.${sport.id}`)}
              onPress={() => onPress(sport.id)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <Icon name={sport.icon} size={32} color={color} />
              <AppText
                variant="label"
                color={color}
                numberOfLines={2}
                style={[styles.name, isNarrow && styles.narrowName]}
              >
                {t(`sports.${sport.id}`)}
              </AppText>
            </Touchable>
          </View>
        )
      })}
    </View>
  )
}

const HALF_GAP = 5

const createStyles = ({ colors, spacing, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { width: '33.33%', padding: HALF_GAP },
  tile: {
    flexGrow: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.card - 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  name: { fontSize: 14, textAlign: 'center' },
  narrowName: { fontSize: 12 },
})
