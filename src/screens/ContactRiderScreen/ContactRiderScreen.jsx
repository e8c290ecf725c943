import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectContacts } from '../../store/safety/contactsSlice'
import { Screen } from '../../ui'
import { RiderPicker } from '../../ui/messages/RiderPicker'

export function ContactRiderScreen({ navigation }) {
  const { t } = useTranslation()
  const contacts = useSelector(selectContacts)
  return (
    <Screen title={t('safety.contacts.addRider')}>
      <RiderPicker
        excludedIds={contacts.map(({ riderId }) => riderId)}
        onPick={(rider) => navigation.replace('EmergencyContact', { rider })}
      />
    </Screen>
  )
}
