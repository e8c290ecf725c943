import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FilterChip, useStyles } from '../../../ui'
import { SportFilterChip, YearFilterChip } from '../../../ui/session/LogbookFilterChips'

export function StatsFilters({ choices, filters, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  const years = choices.years.map(({ year }) => year)
  const sportIds = choices.sports.map(({ sportId }) => sportId)
  const spotIds = choices.spots.map(({ spotId }) => spotId)
  const spotOptions = choices.spots.map(({ spotId, spotName }) => ({ value: spotId, label: spotName }))
  const getChoiceProps = (field, values) => ({
    // The last session that had the chosen value may have been deleted since.
    value: values.includes(filters[field]) ? filters[field] : null,
    onChange: (value) => onChange({ [field]: value }),
  })
  return (
    <View style={styles.filters}>
      <YearFilterChip years={years} {...getChoiceProps('year', years)} />
      <SportFilterChip sportIds={sportIds} {...getChoiceProps('sportId', sportIds)} />
      {spotIds.length > 0 && (
        <FilterChip
          title={t('stats.spot')}
          options={[{ value: null, label: t('stats.allSpots') }, ...spotOptions]}
          {...getChoiceProps('spotId', spotIds)}
        />
      )}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
})
