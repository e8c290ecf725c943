import { useTranslation } from 'react-i18next'

import { Card, SwitchRow } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'

export function TrimProposal({ endT, timeZone, isAccepted, onChange }) {
  const { t } = useTranslation()
  const time = useFormatters().formatTime(endT, timeZone)
  return (
    <Card isFlush>
      <SwitchRow
        icon="car-outline"
        title={t('sessionSave.trim.label', { time })}
        subtitle={t('sessionSave.trim.message')}
        isOn={isAccepted}
        onChange={onChange}
      />
    </Card>
  )
}
