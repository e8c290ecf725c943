import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectUser } from '../../store/auth/authSlice'
import { useListLocalSessionsInfiniteQuery } from '../../store/sessions/sessionsApi'
import { syncNow } from '../../store/sync/syncThunks'
import { Screen } from '../../ui'
import { RiderAvatar } from '../../ui/media/RiderAvatar'
import { PagedList } from '../../ui/PagedList'
import { FirstSessionPrompt } from '../../ui/session/FirstSessionPrompt'
import { SessionCard } from '../../ui/session/SessionCard'
import { SessionCardHeader } from '../../ui/session/SessionCardHeader'
import { WindPill } from '../../ui/wind/WindPill'

const CARD_HEIGHT = 360

export function FeedScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const user = useSelector(selectUser)
  const query = useListLocalSessionsInfiniteQuery({})
  if (!user) return null

  const renderSession = (session) => (
    <SessionCard
      session={session}
      header={
        <SessionCardHeader session={session} riderName={user.displayName} avatar={<RiderAvatar rider={user} />} />
      }
      windPill={session.wind && <WindPill wind={session.wind} />}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  )

  return (
    <Screen isTab title={t('tabs.feed')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={renderSession}
        itemHeight={CARD_HEIGHT}
        emptyState={<FirstSessionPrompt />}
        onRefresh={() => dispatch(syncNow())}
      />
    </Screen>
  )
}
