import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUser } from '../../store/auth/authSlice'
import { selectIsLinkOn } from '../../store/live/liveSharing'
import { selectIsShownInFeed } from '../../store/live/liveSharingSlice'
import { Card, ListRow } from '..'
import { LiveSharingRow } from './LiveSharingRow'
import { LiveSharingSheet } from './LiveSharingSheet'

/** The switch and, while it is on, a row that names the audience and opens the other controls. `children` are more rows. */
export function LiveSharingSummary({ note, children }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const isLinkOn = useSelector(selectIsLinkOn)
  const audience = useSelector((state) =>
    selectIsShownInFeed(state) ? selectUser(state).defaultVisibility : 'private',
  )
  return (
    <Card isFlush>
      <LiveSharingRow note={note} />
      {isLinkOn && (
        <ListRow
          icon="link-variant"
          title={t('live.summary.title')}
          subtitle={t(`live.summary.${audience}`)}
          onPress={() => setIsOpen(true)}
        />
      )}
      {children}
      <LiveSharingSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </Card>
  )
}
