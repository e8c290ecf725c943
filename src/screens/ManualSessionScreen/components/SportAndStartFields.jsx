import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { StartFields } from '../../../ui/session/StartFields'
import { SportPickerRow } from '../../../ui/sports/SportPickerRow'

export function SportAndStartFields({ control }) {
  const { t } = useTranslation()
  const { value, onChange } = useController({ control, name: 'sportId' }).field
  return (
    <StartFields control={control}>
      <SportPickerRow title={t('sportPicker.title')} value={value} onChange={onChange} />
    </StartFields>
  )
}
