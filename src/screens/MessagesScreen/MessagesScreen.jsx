import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { refreshConversations } from '../../store/messages/conversationSync'
import { selectConversationsState, selectListedConversations } from '../../store/messages/conversationsSlice'
import { Banner, Button, EmptyState, ErrorState, IconButton, Screen, Skeleton, useStyles } from '../../ui'
import { useIsOnline } from '../../ui/useIsOnline'
import { ConversationRow } from './components/ConversationRow'

export function MessagesScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const isOnline = useIsOnline()
  const conversations = useSelector(selectListedConversations)
  const hasFetchedList = useSelector((state) => selectConversationsState(state).hasFetchedList)
  const listError = useSelector((state) => selectConversationsState(state).listError)
  const [isRefreshing, setIsRefreshing] = useState(false)

  const refreshList = async () => {
    setIsRefreshing(true)
    await dispatch(refreshConversations())
    setIsRefreshing(false)
  }

  const renderEmptyState = () => {
    if (hasFetchedList) {
      return (
        <EmptyState title={t('messages.emptyTitle')} message={t('messages.emptyMessage')}>
          <Button
            icon="account-search-outline"
            label={t('messages.findRiders')}
            onPress={() => navigation.navigate('RiderSearch')}
          />
        </EmptyState>
      )
    }
    if (listError) return <ErrorState error={listError} onRetry={refreshList} />
    return <Skeleton heights={[72, 72, 72, 72]} style={styles.inset} />
  }

  const newMessageButton = (
    <IconButton
      icon="square-edit-outline"
      label={t('messages.new')}
      onPress={() => navigation.navigate('NewMessage')}
    />
  )
  return (
    <Screen isTab isScrollable={false} title={t('tabs.messages')} actions={newMessageButton}>
      {conversations.length > 0 && (listError || !isOnline) && (
        <Banner tone="info" icon="cloud-off-outline" message={t('messages.offlineList')} style={styles.inset} />
      )}
      {conversations.length === 0 ? (
        renderEmptyState()
      ) : (
        <FlashList
          data={conversations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ConversationRow conversation={item} />}
          refreshing={isRefreshing}
          onRefresh={refreshList}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({ inset: { marginHorizontal: spacing.lg, marginBottom: spacing.sm } })
