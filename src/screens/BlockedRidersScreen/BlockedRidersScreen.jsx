import { useTranslation } from 'react-i18next'

import { useUnblockRiderMutation } from '../../store/api/generated/api'
import { useBlockedRiderPagesInfiniteQuery } from '../../store/community/communityApi'
import { Avatar, Button, Card, EmptyState, ListRow, PagedList, Screen, useToast } from '../../ui'

export function BlockedRidersScreen() {
  const { t } = useTranslation()
  const { showError } = useToast()
  const query = useBlockedRiderPagesInfiniteQuery()
  const [unblockRider] = useUnblockRiderMutation()
  const renderRider = ({ id, displayName }) => (
    <Card isFlush>
      <ListRow
        leading={<Avatar id={id} name={displayName} />}
        title={displayName}
        trailing={
          <Button
            variant="secondary"
            size="small"
            label={t('riders.unblock')}
            onPress={() => unblockRider({ riderId: id }).unwrap().catch(showError)}
          />
        }
      />
    </Card>
  )
  return (
    <Screen title={t('riders.blocked')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={renderRider}
        emptyState={<EmptyState icon="account-cancel-outline" message={t('riders.noBlocked')} />}
      />
    </Screen>
  )
}
