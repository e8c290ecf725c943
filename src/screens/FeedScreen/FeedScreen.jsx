import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { syncNow } from '../../store/sync/syncThunks'
import { IconButton, PagedList, Screen, SegmentedControl, useStyles } from '../../ui'
import { FeedCard } from '../../ui/community/FeedCard'
import { LiveFeedCard } from '../../ui/live/LiveFeedCard'
import { useLiveFeedRides } from '../../ui/live/useLiveRides'
import { NotificationsButton } from '../../ui/notifications/NotificationsButton'
import { useInitialDetail } from '../../ui/openDetail'
import { FirstSessionPrompt } from '../../ui/session/FirstSessionPrompt'
import { useIsOnline } from '../../ui/useIsOnline'
import { SuggestedRiders } from './components/SuggestedRiders'
import { useFeed } from './useFeed'

// Suggestions lead the feed until the rider follows this many others.
const MIN_FOLLOWEE_COUNT_WITHOUT_SUGGESTIONS = 3

export function FeedScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const [scope, setScope] = useState('following')
  const { query, items: sessions } = useFeed(scope)
  const liveRides = useLiveFeedRides(scope)
  const items = useMemo(
    () => [...liveRides.map((liveRide) => ({ id: `live-${liveRide.sessionId}`, liveRide })), ...sessions],
    [liveRides, sessions],
  )
  // The feed is stored for offline use, but other riders' session pages are not.
  const initialSession = useIsOnline() ? sessions[0] : undefined
  useInitialDetail(initialSession && { name: 'SessionDetail', params: { sessionId: initialSession.id } })
  const followingCount = query.currentData?.pages[0].followingCount
  const scopes = [
    { value: 'following', label: t('feed.following') },
    { value: 'everyone', label: t('feed.everyone') },
  ]
  const actions = (
    <>
      <IconButton
        icon="account-search-outline"
        label={t('riders.find')}
        onPress={() => navigation.navigate('RiderSearch')}
      />
      <NotificationsButton />
    </>
  )
  const showsSuggestions = scope === 'following' && followingCount < MIN_FOLLOWEE_COUNT_WITHOUT_SUGGESTIONS

  return (
    <Screen isTab title={t('tabs.feed')} actions={actions} isScrollable={false}>
      <View style={styles.scopes}>
        <SegmentedControl label={t('tabs.feed')} options={scopes} value={scope} onChange={setScope} />
      </View>
      <PagedList
        key={scope}
        query={query}
        items={items}
        itemHeight={380}
        header={showsSuggestions && <SuggestedRiders followsNobody={followingCount === 0} />}
        getItemType={(item) => (item.liveRide ? 'liveRide' : 'session')}
        renderItem={(item) => (item.liveRide ? <LiveFeedCard ride={item.liveRide} /> : <FeedCard session={item} />)}
        emptyState={<FirstSessionPrompt />}
        onRefresh={() => dispatch(syncNow())}
      />
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({ scopes: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } })
