import { useScrollToTop } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../styles/ThemeProvider'
import { Button } from './Button'
import { ErrorState } from './ErrorState'
import { Skeleton } from './Skeleton'
import { StoredDataBanner } from './StoredDataBanner'
import { useToast } from './useToast'

/**
 * A recycling list over `query`, the result of an infinite query hook, with every state: loading, error, stored data,
 * `emptyState`, pull to refresh and the next page. `items` replaces the items of the pages.
 */
export function PagedList({ query, items, renderItem, header, emptyState, itemHeight = 64, onRefresh, getItemType }) {
  const { t } = useTranslation()
  const { showError } = useToast()
  const styles = useStyles(createStyles)
  const { currentData: data, error, isFetching, hasNextPage, fetchNextPage, refetch } = query
  const [isRefreshing, setIsRefreshing] = useState(false)
  const listRef = useRef(null)
  useScrollToTop(listRef)
  const listItems = useMemo(() => items ?? data?.pages.flatMap((page) => page.items) ?? [], [items, data])

  const refreshList = async () => {
    setIsRefreshing(true)
    const [result] = await Promise.all([refetch({ refetchCachedPages: false }), onRefresh?.()])
    setIsRefreshing(false)
    if (result.error && listItems.length > 0) showError(result.error)
  }

  const renderEmptyState = () => {
    if (data) return emptyState
    if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />
    return <Skeleton heights={[itemHeight, itemHeight, itemHeight]} />
  }

  const renderFooter = () => {
    if (!hasNextPage || listItems.length === 0) return null
    if (!error || isFetching) return <Skeleton heights={[itemHeight]} />
    return <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={() => fetchNextPage()} />
  }

  return (
    <FlashList
      ref={listRef}
      data={listItems}
      keyExtractor={(item) => String(item.id)}
      getItemType={getItemType}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <>
          <StoredDataBanner storedT={data?.pages[0].storedT} style={styles.item} />
          {header && <View style={styles.header}>{header}</View>}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.list, listItems.length === 0 && styles.emptyList]}
    />
  )
}

const createStyles = ({ spacing }) => ({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  emptyList: { flexGrow: 1 },
  header: { gap: spacing.md, marginBottom: spacing.md },
  item: { marginBottom: spacing.sm + 2 },
})
