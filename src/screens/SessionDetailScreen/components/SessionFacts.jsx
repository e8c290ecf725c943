import { useTranslation } from 'react-i18next'

import { useUpdateSessionMutation } from '../../../store/sessions/sessionsApi'
import { Card, ListRow, useToast } from '../../../ui'
import { VisibilityRow } from '../../../ui/session/VisibilityRow'

const ICONS_BY_SOURCE = { gps: 'crosshairs-gps', gpx: 'file-import-outline', manual: 'pencil-outline' }

/** Where the session came from and, for its owner, who can see it. */
export function SessionFacts({ session, isOwner }) {
  const { t } = useTranslation()
  const { showError } = useToast()
  const [updateSession] = useUpdateSessionMutation()
  const changeVisibility = (visibility) => updateSession({ id: session.id, visibility }).unwrap().catch(showError)
  return (
    <Card isFlush>
      <ListRow
        icon={ICONS_BY_SOURCE[session.source]}
        title={t(`session.sources.${session.source}`)}
        subtitle={session.source === 'manual' && t('session.manualNote')}
      />
      {isOwner && <VisibilityRow value={session.visibility} onChange={changeVisibility} />}
    </Card>
  )
}
