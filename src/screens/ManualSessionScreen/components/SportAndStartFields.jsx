import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getSport } from '../../../domain/sports'
import { ListRow } from '../../../ui'
import { StartFields } from '../../../ui/session/StartFields'
import { SportPickerSheet } from '../../../ui/sports/SportPickerSheet'

export function SportAndStartFields({ control }) {
  const { t } = useTranslation()
  const [isPickingSport, setIsPickingSport] = useState(false)
  const { value, onChange } = useController({ control, name: 'sportId' }).field
  return (
    <StartFields control={control}>
      <ListRow
        icon={getSport(value).icon}
        title={t('sportPicker.title')}
        value={t(`sports.${value}`)}
        onPress={() => setIsPickingSport(true)}
      />
      <SportPickerSheet
        isVisible={isPickingSport}
        value={value}
        onChange={onChange}
        onClose={() => setIsPickingSport(false)}
      />
    </StartFields>
  )
}
