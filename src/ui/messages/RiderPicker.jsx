import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { useListSuggestedRidersQuery, useSearchRidersQuery } from '../../store/api/generated/api'
import { selectUserId } from '../../store/auth/authSlice'
import { selectListedConversations } from '../../store/messages/conversationsSlice'
import { Card, Chip, EmptyState, ErrorState, Icon, ListRow, SearchField, Skeleton } from '..'
import { RiderAvatar } from '../media/RiderAvatar'
import { useDebouncedValue } from '../useDebouncedValue'

/**
 * Lists the riders that the user knows, or those who match a search. With `selectedRiders` each row is a checkbox and
 * `onChange` gets the new selection; without, a press calls `onPick`. `children` stand above the list.
 */
export function RiderPicker({ selectedRiders, onChange, onPick, excludedIds = [], children }) {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const query = useDebouncedValue(text.trim())
  const { riders, error, refetch } = useCandidates(query, excludedIds)
  const isSelected = (rider) => selectedRiders.some(({ id }) => id === rider.id)
  const toggleRider = (rider) =>
    onChange(isSelected(rider) ? selectedRiders.filter(({ id }) => id !== rider.id) : [...selectedRiders, rider])

  const getRowProps = (rider) => {
    if (!selectedRiders) return { onPress: () => onPick(rider) }
    const [name, color] = isSelected(rider) ? ['check-circle', 'primary'] : ['circle-outline', 'textSecondary']
    const trailing = <Icon name={name} color={color} size={26} />
    return { role: 'checkbox', 'aria-checked': isSelected(rider), trailing, onPress: () => toggleRider(rider) }
  }

  const renderRiders = () => {
    if (!riders) return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[64, 64, 64]} />
    if (riders.length === 0) {
      const message = query ? t('riders.noMatch', { query }) : t('riders.searchHint')
      return <EmptyState icon="account-search-outline" message={message} />
    }
    return (
      <Card isFlush>
        {riders.map((rider) => (
          <ListRow
            key={rider.id}
            leading={<RiderAvatar rider={rider} />}
            title={rider.displayName}
            {...getRowProps(rider)}
          />
        ))}
      </Card>
    )
  }

  return (
    <>
      <SearchField placeholder={t('riders.searchPlaceholder')} value={text} onChangeText={setText} />
      {selectedRiders?.length > 0 && (
        <View style={styles.chips}>
          {selectedRiders.map((rider) => (
            <Chip key={rider.id} isSelected icon="close" label={rider.displayName} onPress={() => toggleRider(rider)} />
          ))}
        </View>
      )}
      {!query && children}
      {renderRiders()}
    </>
  )
}

/** Without a `query`: recent conversation partners, then followees and followers, then suggestions. */
function useCandidates(query, excludedIds) {
  const userId = useSelector(selectUserId)
  const conversations = useSelector(selectListedConversations)
  const suggestions = useListSuggestedRidersQuery()
  const { data, error, refetch } = useSearchRidersQuery({ query })
  if (!data || error) return { error, refetch }

  const partners = conversations.filter(({ kind }) => kind === 'direct').map(({ otherMembers }) => otherMembers[0])
  const candidates = query ? data.items : [...partners, ...data.items, ...(suggestions.data?.items ?? [])]
  const ridersById = new Map(candidates.map((rider) => [rider.id, rider]))
  for (const id of [userId, ...excludedIds]) ridersById.delete(id)
  return { riders: [...ridersById.values()] }
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } })
