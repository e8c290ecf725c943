import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useRemoveFollowerMutation } from '../../store/api/generated/api'
import { selectUserId } from '../../store/auth/authSlice'
import { useConnectionPagesInfiniteQuery } from '../../store/community/communityApi'
import { Button, ConfirmSheet, EmptyState, IconButton, PagedList, Screen, useToast } from '../../ui'
import { FollowButton } from '../../ui/community/FollowButton'
import { RiderRow } from '../../ui/community/RiderRow'

/** The followers of a rider, or the riders that they follow, by `relation`. */
export function RiderConnectionsScreen({ route, navigation }) {
  const { riderId, relation } = route.params
  const { t } = useTranslation()
  const { showError } = useToast()
  const query = useConnectionPagesInfiniteQuery({ riderId, relation }, { refetchOnMountOrArgChange: true })
  const [removeFollower] = useRemoveFollowerMutation()
  const [followerToRemove, setFollowerToRemove] = useState(null)
  const canRemove = useSelector(selectUserId) === riderId && relation === 'followers'

  return (
    <Screen title={relation === 'followers' ? t('riders.followers') : t('riders.following')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(rider) => (
          <RiderRow rider={rider}>
            <FollowButton key={rider.id} rider={rider} />
            {canRemove && (
              <IconButton
                variant="plain"
                icon="account-remove-outline"
                color="textSecondary"
                label={t('riders.removeFollower')}
                onPress={() => setFollowerToRemove(rider)}
              />
            )}
          </RiderRow>
        )}
        emptyState={
          <EmptyState icon="account-multiple-outline" message={t('riders.noConnections')}>
            <Button label={t('riders.find')} onPress={() => navigation.navigate('RiderSearch')} />
          </EmptyState>
        }
      />
      {followerToRemove && (
        <ConfirmSheet
          isVisible
          isDestructive
          title={t('riders.removeFollower')}
          message={t('riders.removeFollowerMessage', { name: followerToRemove.displayName })}
          confirmLabel={t('riders.remove')}
          onConfirm={() => removeFollower({ riderId: followerToRemove.id }).unwrap().catch(showError)}
          onClose={() => setFollowerToRemove(null)}
        />
      )}
    </Screen>
  )
}
