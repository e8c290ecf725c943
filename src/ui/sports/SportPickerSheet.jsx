import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { AppText, EmptyState, RadioRow, SearchField, Sheet, useStyles } from '..'
import { useSportSearch } from './useSportSearch'

/** Picks one sport and closes. `value` and the argument of `onChange` are sport ids. */
export function SportPickerSheet({ isVisible, value, onChange, onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [query, setQuery] = useState('')
  const closeSheet = () => {
    setQuery('')
    onClose()
  }
  const selectSport = (sportId) => {
    closeSheet()
    onChange(sportId)
  }
  const searchField = (
    <SearchField placeholder={t('sportPicker.search')} value={query} onChangeText={setQuery} style={styles.search} />
  )
  return (
    <Sheet isFlush isVisible={isVisible} title={t('sportPicker.title')} header={searchField} onClose={closeSheet}>
      <SportList query={query} value={value} onSelect={selectSport} />
    </Sheet>
  )
}

function SportList({ query, value, onSelect }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { height } = useWindowDimensions()
  const groups = useSportSearch(query)
  // The minimum height keeps the search field still while the list gets shorter.
  return (
    <View style={{ minHeight: height }}>
      {groups.map(({ key, title, sports }) => (
        <View key={key} role="radiogroup" aria-label={title}>
          <AppText variant="label" color="textSecondary" style={styles.groupTitle}>
            {title}
          </AppText>
          {sports.map((sport) => (
            <RadioRow
              key={sport.id}
              isSelected={sport.id === value}
              icon={sport.icon}
              title={t(`sports.${sport.id}`)}
              onPress={() => onSelect(sport.id)}
            />
          ))}
        </View>
      ))}
      {groups.length === 0 && (
        <View>
          <EmptyState icon="magnify" message={t('sportPicker.noMatch')} />
        </View>
      )}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  groupTitle: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
})
