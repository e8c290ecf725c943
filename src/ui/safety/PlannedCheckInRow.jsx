import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { ListRow } from '..'
import { selectAppContacts } from '../../store/safety/contactsSlice'
import { CheckInSheet } from './CheckInSheet'
import { joinContactNames } from './joinContactNames'
import { useReturnTimeLabel } from './useReturnTimeLabel'

/** The return time of a ride that has not started, for a flush Card. */
export function PlannedCheckInRow({ dueT, onChange }) {
  const { t } = useTranslation()
  const contacts = useSelector(selectAppContacts)
  const [isOpen, setIsOpen] = useState(false)
  const plan =
    contacts.length > 0 ? t('checkIn.planned', { names: joinContactNames(contacts) }) : t('checkIn.reachesNobody')
  return (
    <>
      <ListRow
        icon="timer-outline"
        title={useReturnTimeLabel(dueT)}
        subtitle={dueT === null ? t('checkIn.off') : plan}
        onPress={() => setIsOpen(true)}
      />
      <CheckInSheet isVisible={isOpen} dueT={dueT} onChange={onChange} onClose={() => setIsOpen(false)} />
    </>
  )
}
