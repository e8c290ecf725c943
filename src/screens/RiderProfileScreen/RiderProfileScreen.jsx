import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useGetRiderProfileQuery } from '../../store/api/generated/api'
import { selectUserId } from '../../store/auth/authSlice'
import { useRiderSessionPagesInfiniteQuery } from '../../store/community/communityApi'
import { EmptyState, ErrorState, PagedList, Screen, SectionHeader, Skeleton } from '../../ui'
import { SessionRow } from '../../ui/session/SessionRow'
import { BlockButton } from './components/BlockButton'
import { ProfileCard } from './components/ProfileCard'
import { RecordsCard } from './components/RecordsCard'

export function RiderProfileScreen({ route, navigation }) {
  const { riderId } = route.params
  const { t } = useTranslation()
  const isOwnProfile = useSelector(selectUserId) === riderId
  const {
    currentData: rider,
    error,
    refetch,
  } = useGetRiderProfileQuery({ riderId }, { refetchOnMountOrArgChange: true })
  const sessionsQuery = useRiderSessionPagesInfiniteQuery(riderId, { refetchOnMountOrArgChange: true })

  if (!rider || error?.status === 404) {
    return (
      <Screen title={t('riders.profile')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[230, 150, 92, 92]} />}
      </Screen>
    )
  }

  const header = (
    <>
      <ProfileCard rider={rider} isOwnProfile={isOwnProfile} />
      {rider.records.length > 0 && <RecordsCard key={riderId} records={rider.records} />}
      {rider.records.length > 0 && <SectionHeader title={t('riders.sessions')} />}
    </>
  )
  return (
    <Screen title={t('riders.profile')} actions={!isOwnProfile && <BlockButton rider={rider} />} isScrollable={false}>
      <PagedList
        query={sessionsQuery}
        itemHeight={92}
        header={header}
        renderItem={(session) => (
          <SessionRow
            session={session}
            onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
          />
        )}
        emptyState={<EmptyState icon="waves" message={t('riders.noSessions')} />}
        onRefresh={refetch}
      />
    </Screen>
  )
}
