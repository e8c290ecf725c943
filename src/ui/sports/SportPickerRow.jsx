import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getSport } from '../../domain/sports'
import { ListRow } from '..'
import { SportPickerSheet } from './SportPickerSheet'

/** A row of a flush Card that shows the sport with the id `value`, and opens the picker. */
export function SportPickerRow({ title, value, onChange }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow icon={getSport(value).icon} title={title} value={t(`sports.${value}`)} onPress={() => setIsOpen(true)} />
      <SportPickerSheet isVisible={isOpen} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
    </>
  )
}
