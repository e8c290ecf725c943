import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { describeError } from '../../../i18n/describeError'
import {
  AppText,
  Banner,
  Button,
  Card,
  Chip,
  EmptyState,
  FilterChip,
  SearchField,
  Skeleton,
  useStyles,
} from '../../../ui'
import { useDebouncedValue } from '../../../ui/useDebouncedValue'
import { useSearchRadius } from '../useSearchRadius'
import { MAX_RESULT_COUNT, useSpotSearch } from '../useSpotSearch'
import { ResultList } from './ResultList'
import { SpotRow } from './SpotRow'
import { WidenSearchState } from './WidenSearchState'

const WATER_TYPES = ['flat', 'chop', 'waves', 'none']
const LEVELS = ['beginner', 'intermediate', 'expert']
const NO_FILTERS = { waterType: null, level: null, isOpenNow: false }

export function SpotSearch({ origin }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [text, setText] = useState('')
  const [filters, setFilters] = useState(NO_FILTERS)
  const radius = useSearchRadius({ origin, initialRadius: null })
  const { spots, error, retrySearch } = useSpotSearch({
    origin,
    text: useDebouncedValue(text.trim()),
    filters: { ...filters, maxDistanceKm: radius.maxDistanceKm },
  })
  const changeFilters = (changes) => setFilters({ ...filters, ...changes })
  const hasFilters = Object.values(filters).some(Boolean)
  const clearButton = hasFilters && (
    <Button variant="secondary" label={t('finder.clearFilters')} onPress={() => setFilters(NO_FILTERS)} />
  )

  const renderResults = () => {
    if (!spots) return <Skeleton heights={[68, 68, 68, 68, 68]} />
    if (spots.length > 0) {
      return (
        <Card isFlush>
          {spots.map((spot) => (
            <SpotRow key={spot.id} spot={spot} />
          ))}
        </Card>
      )
    }
    if (radius.maxDistanceKm) return <WidenSearchState radius={radius}>{clearButton}</WidenSearchState>
    const message = hasFilters ? t('finder.noMatchWithFilters') : t('spots.picker.noMatch')
    return (
      <EmptyState icon="magnify" title={t('finder.noMatchTitle')} message={message}>
        {clearButton}
      </EmptyState>
    )
  }

  return (
    <>
      <SearchField
        autoFocus
        placeholder={t('finder.placeholder')}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filterRow}
        contentContainerStyle={styles.filters}
      >
        {origin && <FilterChip {...radius.chipProps} />}
        <FilterChip
          title={t('spots.water')}
          value={filters.waterType}
          onChange={(waterType) => changeFilters({ waterType })}
          options={[
            { value: null, label: t('finder.anyWater') },
            ...WATER_TYPES.map((value) => ({ value, label: t(`spots.waterTypes.${value}`) })),
          ]}
        />
        <FilterChip
          title={t('spots.level')}
          value={filters.level}
          onChange={(level) => changeFilters({ level })}
          options={[
            { value: null, label: t('finder.anyLevel') },
            ...LEVELS.map((value) => ({ value, label: t(`spots.levels.${value}`) })),
          ]}
        />
        <Chip
          tone="surface"
          label={t('finder.openNow')}
          isSelected={filters.isOpenNow}
          onPress={() => changeFilters({ isOpenNow: !filters.isOpenNow })}
        />
      </ScrollView>
      <ResultList>
        {error && (
          <Banner
            icon="cloud-off-outline"
            title={t('finder.savedSpots')}
            message={describeError(t, error)}
            onPress={retrySearch}
          />
        )}
        {renderResults()}
        {spots?.length === MAX_RESULT_COUNT && (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {t('finder.moreResults', { limit: MAX_RESULT_COUNT })}
          </AppText>
        )}
      </ResultList>
    </>
  )
}

const createStyles = ({ spacing }) => ({
  field: { marginHorizontal: spacing.lg },
  filterRow: { flexGrow: 0, flexShrink: 0 },
  filters: { gap: spacing.xs + 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  note: { textAlign: 'center' },
})
