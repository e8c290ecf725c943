import { FlashList } from '@shopify/flash-list'
import { useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { Banner, EmptyState, ErrorState, IconButton, Skeleton, useStyles, useTheme } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { useIsOnline } from '../../../ui/useIsOnline'
import { buildThreadRows } from '../buildThreadRows'
import { MessageActions } from './MessageActions'
import { MessageRow } from './MessageRow'

const NEAR_END_DISTANCE = 160
const SCROLL_BEHAVIOR = { startRenderingFromBottom: true }

export function MessageList({ thread, isGroup }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isOnline = useIsOnline()
  const { messages, error, isEmpty, refetch } = thread

  if (messages.length === 0) {
    if (isEmpty) return <EmptyState icon="hand-wave-outline" message={t('messages.emptyThread')} />
    if (error) return <ErrorState error={error} onRetry={refetch} />
    return <Skeleton heights={[56, 40, 56]} style={styles.skeleton} />
  }
  return (
    <>
      {(error || !isOnline) && (
        <Banner
          tone="info"
          icon="cloud-off-outline"
          message={t('messages.offlineThread')}
          onPress={isOnline ? refetch : undefined}
          style={styles.banner}
        />
      )}
      <ScrollingMessages thread={thread} isGroup={isGroup} />
    </>
  )
}

function ScrollingMessages({ thread: { messages, hasOlder, loadOlder }, isGroup }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const { formatDate } = useFormatters()
  const list = useRef(null)
  const [isNearEnd, setIsNearEnd] = useState(true)
  const [selection, setSelection] = useState(null)
  const rows = useMemo(() => buildThreadRows(messages, formatDate), [messages, formatDate])
  const scrollToEnd = () => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })
  // The keyboard and a growing composer shrink the list, and a new message lengthens it.
  const keepScrolledToEnd = () => isNearEnd && scrollToEnd()

  const lastOutgoingId = messages.at(-1).status && messages.at(-1).id
  useEffect(() => {
    if (lastOutgoingId) list.current.scrollToEnd({ animated: false })
  }, [lastOutgoingId])

  const trackPosition = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
    setIsNearEnd(contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END_DISTANCE)

  return (
    <View style={styles.list} onLayout={keepScrolledToEnd}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => message.kind}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            isGroup={isGroup}
            onSelect={() => setSelection({ message: item.message, sheet: 'menu' })}
          />
        )}
        ListHeaderComponent={
          <View style={styles.historyIndicator}>
            {hasOlder && <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />}
          </View>
        }
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        onStartReached={loadOlder}
        onStartReachedThreshold={0.5}
        onScroll={trackPosition}
        onContentSizeChange={keepScrolledToEnd}
        keyboardShouldPersistTaps="handled"
      />
      {!isNearEnd && (
        <IconButton
          variant="floating"
          icon="chevron-double-down"
          label={t('messages.jumpToLatest')}
          onPress={() => list.current.scrollToEnd()}
          style={styles.jumpButton}
        />
      )}
      {selection && <MessageActions {...selection} onChangeSheet={(sheet) => setSelection({ ...selection, sheet })} />}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  list: { flex: 1 },
  skeleton: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  historyIndicator: { height: spacing.xxl, justifyContent: 'center' },
  jumpButton: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
})
