import { View } from 'react-native'

import { useStyles } from '../../../ui'
import { SportFilterChip, YearFilterChip } from '../../../ui/session/LogbookFilterChips'

/** Offers the years and sports of `monthTotals`. In `filters`, null means all. */
export function SessionFilters({ monthTotals, filters, onChange }) {
  const styles = useStyles(createStyles)
  const listValues = (field) => [...new Set([...monthTotals.map((row) => row[field]), filters[field]])].filter(Boolean)
  return (
    <View style={styles.filters}>
      <YearFilterChip
        years={listValues('year')}
        value={filters.year}
        onChange={(year) => onChange({ ...filters, year })}
      />
      <SportFilterChip
        sportIds={listValues('sportId')}
        value={filters.sportId}
        onChange={(sportId) => onChange({ ...filters, sportId })}
      />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingHorizontal: spacing.lg },
})
