import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useModerationPagesInfiniteQuery } from '../../store/community/communityApi'
import { EmptyState, PagedList, Screen, SegmentedControl } from '../../ui'
import { CaseCard } from './components/CaseCard'

export function ModerationScreen() {
  const { t } = useTranslation()
  const [status, setStatus] = useState('open')
  const query = useModerationPagesInfiniteQuery(status, { refetchOnMountOrArgChange: true })
  const options = [
    { value: 'open', label: t('moderation.open') },
    { value: 'hidden', label: t('moderation.hidden') },
  ]
  return (
    <Screen title={t('moderation.title')} isScrollable={false}>
      <PagedList
        query={query}
        itemHeight={180}
        header={
          <SegmentedControl label={t('moderation.title')} options={options} value={status} onChange={setStatus} />
        }
        renderItem={(moderationCase) => <CaseCard key={moderationCase.id} moderationCase={moderationCase} />}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            message={status === 'open' ? t('moderation.noOpen') : t('moderation.noHidden')}
          />
        }
      />
    </Screen>
  )
}
