import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState, SearchField, SectionHeader } from '..'
import { SportGrid } from '../sports/SportGrid'
import { useSportSearch } from '../sports/useSportSearch'
import { useAccountSettings } from './useAccountSettings'

export function SportsEditor() {
  const { t } = useTranslation()
  const [{ sportIds }, changeSettings] = useAccountSettings()
  const [query, setQuery] = useState('')
  const groups = useSportSearch(query, { hasOwnGroup: false })
  const toggleSport = (sportId) =>
    changeSettings({
      sportIds: sportIds.includes(sportId) ? sportIds.filter((id) => id !== sportId) : [...sportIds, sportId],
    })
  return (
    <>
      <SearchField placeholder={t('sportPicker.search')} value={query} onChangeText={setQuery} />
      {groups.map(({ key, title, sports }) => (
        <Fragment key={key}>
          <SectionHeader title={title} />
          <SportGrid isMultiSelect sports={sports} selectedIds={sportIds} onPress={toggleSport} />
        </Fragment>
      ))}
      {groups.length === 0 && <EmptyState icon="magnify" message={t('sportPicker.noMatch')} />}
    </>
  )
}
