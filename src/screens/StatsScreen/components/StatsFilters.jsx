import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getSport } from '../../../domain/sports'
import { useStyles } from '../../../ui'
import { FilterChip } from '../../../ui/FilterChip'

export function StatsFilters({ choices, filters, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  const renderChip = (field, { title, allOption, options }) => (
    <FilterChip
      title={title}
      options={[{ value: null, ...allOption }, ...options]}
      // The last session that had the chosen value may have been deleted since.
      value={options.some((option) => option.value === filters[field]) ? filters[field] : null}
      onChange={(value) => onChange({ [field]: value })}
    />
  )

  return (
    <View style={styles.filters}>
      {renderChip('year', {
        title: t('logbook.year'),
        allOption: { label: t('logbook.allYears') },
        options: choices.years.map(({ year }) => ({ value: year, label: String(year) })),
      })}
      {renderChip('sportId', {
        title: t('logbook.sport'),
        allOption: { label: t('logbook.allSports'), icon: 'shape-outline' },
        options: choices.sports.map(({ sportId }) => ({
          value: sportId,
          label: t(`sports.${sportId}`),
          icon: getSport(sportId).icon,
        })),
      })}
      {choices.spots.length > 0 &&
        renderChip('spotId', {
          title: t('stats.spot'),
          allOption: { label: t('stats.allSpots') },
          options: choices.spots.map(({ spotId, spotName }) => ({ value: spotId, label: spotName })),
        })}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
})
