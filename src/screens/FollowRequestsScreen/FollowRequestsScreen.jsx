import { useTranslation } from 'react-i18next'

import { useApproveFollowerMutation, useRemoveFollowerMutation } from '../../store/api/generated/api'
import { useFollowRequestPagesInfiniteQuery } from '../../store/community/communityApi'
import { Button, EmptyState, IconButton, PagedList, Screen, useIsNarrowWindow, useToast } from '../../ui'
import { RiderRow } from '../../ui/community/RiderRow'

export function FollowRequestsScreen() {
  const { t } = useTranslation()
  const { showError } = useToast()
  const query = useFollowRequestPagesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })
  const [approveFollower] = useApproveFollowerMutation()
  const [removeFollower] = useRemoveFollowerMutation()
  const answerRequest = (sendAnswer, rider) => sendAnswer({ riderId: rider.id }).unwrap().catch(showError)
  return (
    <Screen title={t('riders.followRequests')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(rider) => (
          <RiderRow rider={rider}>
            <ApproveButton onPress={() => answerRequest(approveFollower, rider)} />
            <IconButton
              variant="plain"
              icon="close"
              color="textSecondary"
              label={t('riders.decline')}
              onPress={() => answerRequest(removeFollower, rider)}
            />
          </RiderRow>
        )}
        emptyState={<EmptyState icon="account-check-outline" message={t('riders.noFollowRequests')} />}
      />
    </Screen>
  )
}

/** On a narrow phone it is an icon, which leaves room for the rider's name. */
function ApproveButton({ onPress }) {
  const { t } = useTranslation()
  const props = { variant: 'filled', label: t('riders.approve'), onPress }
  return useIsNarrowWindow() ? <IconButton icon="check" {...props} /> : <Button size="small" {...props} />
}
