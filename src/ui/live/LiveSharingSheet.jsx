import { useTranslation } from 'react-i18next'

import { Sheet } from '..'
import { LiveSharingCard } from './LiveSharingCard'

export function LiveSharingSheet(props) {
  const { t } = useTranslation()
  return (
    <Sheet isFlush title={t('live.sharing.sheetTitle')} {...props}>
      <LiveSharingCard />
    </Sheet>
  )
}
