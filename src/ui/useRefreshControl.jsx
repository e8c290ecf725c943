import { useState } from 'react'
import { RefreshControl } from 'react-native'

import { useTheme } from '../styles/ThemeProvider'

/** Returns a pull-to-refresh control that refetches each of `queries` that has started. */
export function useRefreshControl(queries) {
  const { colors } = useTheme()
  const [isRefreshing, setIsRefreshing] = useState(false)
  const refetchQueries = async () => {
    setIsRefreshing(true)
    await Promise.all(queries.filter((query) => !query.isUninitialized).map((query) => query.refetch()))
    setIsRefreshing(false)
  }
  return <RefreshControl refreshing={isRefreshing} onRefresh={refetchQueries} tintColor={colors.textSecondary} />
}
