import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getSport } from '../../../domain/sports'
import { Chip, ChoiceSheet, useStyles } from '../../../ui'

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

function FilterChip(props) {
  const [isOpen, setIsOpen] = useState(false)
  const { label, icon } = props.options.find((option) => option.value === props.value)
  const isSelected = props.value !== null
  return (
    <>
      <Chip
        hasMenu
        tone="surface"
        {...{ label, isSelected }}
        icon={isSelected && icon}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet {...props} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  )
}

const createStyles = ({ spacing }) => ({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingHorizontal: spacing.lg },
})
