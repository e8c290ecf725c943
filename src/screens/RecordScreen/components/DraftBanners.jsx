import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { getSport } from '../../../domain/sports'
import { useListDraftsQuery } from '../../../store/recording/recordingApi'
import { Banner } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'

/** One banner for each ride that is finished and not saved. */
export function DraftBanners() {
  const { data: drafts = [] } = useListDraftsQuery()
  return drafts.map((draft) => <DraftBanner key={draft.id} draft={draft} />)
}

function DraftBanner({ draft }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDay, formatDuration, formatDistance } = useFormatters(getSport(draft.sportId))
  const details = [
    formatDay(draft.startAt, draft.timeZone),
    formatDuration(draft.movingSec).text,
    formatDistance(draft.distanceM).text,
  ]
  return (
    <Banner
      icon="content-save-alert-outline"
      title={t('record.draftTitle', { sport: t(`sports.${draft.sportId}`) })}
      message={details.join(' · ')}
      onPress={() => navigation.navigate('SessionSave', { sessionId: draft.id })}
    />
  )
}
