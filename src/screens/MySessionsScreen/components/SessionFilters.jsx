import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getSport } from '../../../domain/sports'
import { useStyles } from '../../../ui'
import { FilterChip } from '../../../ui/FilterChip'

/** Offers the years and sports of `monthTotals`. In `filters`, null means all. */
export function SessionFilters({ monthTotals, filters, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const listValues = (field) => [...new Set([...monthTotals.map((row) => row[field]), filters[field]])].filter(Boolean)
  const yearOptions = listValues('year').map((year) => ({ value: year, label: String(year) }))
  const sportOptions = listValues('sportId').map((id) => ({
    value: id,
    label: t(`sports.${id}`),
    icon: getSport(id).icon,
  }))
  return (
    <View style={styles.filters}>
      <FilterChip
        title={t('logbook.year')}
        options={[{ value: null, label: t('logbook.allYears') }, ...yearOptions]}
        value={filters.year}
        onChange={(year) => onChange({ ...filters, year })}
      />
      <FilterChip
        title={t('logbook.sport')}
        options={[{ value: null, label: t('logbook.allSports'), icon: 'shape-outline' }, ...sportOptions]}
        value={filters.sportId}
        onChange={(sportId) => onChange({ ...filters, sportId })}
      />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingHorizontal: spacing.lg },
})
