import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useListSuggestedRidersQuery, useSearchRidersQuery } from '../../store/api/generated/api'
import { EmptyState, ErrorState, Screen, SearchField, SectionHeader, Skeleton } from '../../ui'
import { FollowButton } from '../../ui/community/FollowButton'
import { RiderRow } from '../../ui/community/RiderRow'
import { useDebouncedValue } from '../../ui/useDebouncedValue'

export function RiderSearchScreen() {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const query = useDebouncedValue(text.trim())
  const suggestions = useListSuggestedRidersQuery()
  const matches = useSearchRidersQuery({ query }, { skip: !query })
  const { data, error, refetch } = query ? matches : suggestions

  const renderRiders = () => {
    if (error) return <ErrorState error={error} onRetry={refetch} />
    if (!data) return <Skeleton heights={[64, 64, 64]} />
    if (data.items.length === 0) {
      return (
        <EmptyState
          icon="account-search-outline"
          message={query ? t('riders.noMatch', { query }) : t('riders.searchHint')}
        />
      )
    }
    return data.items.map((rider) => (
      <RiderRow key={rider.id} rider={rider}>
        <FollowButton rider={rider} />
      </RiderRow>
    ))
  }

  return (
    <Screen title={t('riders.find')}>
      <SearchField placeholder={t('riders.searchPlaceholder')} value={text} onChangeText={setText} />
      {!query && data?.items.length > 0 && <SectionHeader title={t('riders.suggestions')} />}
      {renderRiders()}
    </Screen>
  )
}
