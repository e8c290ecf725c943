import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { v4 as generateUuid } from 'uuid'

import { parsePhoneNumber } from '../../domain/safety/phoneNumber'
import { selectContacts } from '../../store/safety/contactsSlice'
import { removeContact, saveContact } from '../../store/safety/contactSync'
import { Banner, Button, ConfirmSheet, FormTextField, Screen } from '../../ui'
import { useDiscardPrompt } from '../../ui/useDiscardPrompt'

/** Edits the contact `contactId`, or adds one: the app user `rider`, or else a phone number. */
export function EmergencyContactScreen({ route, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { contactId, rider } = route.params ?? {}
  const contacts = useSelector(selectContacts)
  const [contact] = useState(() => contacts.find(({ id }) => id === contactId) ?? createContact(rider))
  const [isRemoving, setIsRemoving] = useState(false)
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: contact.name, phoneNumber: contact.phoneNumber ?? '' },
  })
  const { discardSheet, allowLeaving } = useDiscardPrompt(formState.isDirty)
  const isAppUser = contact.riderId !== null

  const applyAndClose = (thunk) => {
    dispatch(thunk)
    allowLeaving()
    navigation.goBack()
  }
  const submitForm = handleSubmit(({ name, phoneNumber }) =>
    applyAndClose(saveContact({ ...contact, name: name.trim(), phoneNumber: parsePhoneNumber(phoneNumber) })),
  )
  const validatePhoneNumber = (text) =>
    (isAppUser && text.trim() === '') || parsePhoneNumber(text) !== null || t('safety.form.invalidNumber')

  return (
    <Screen
      title={contactId ? t('safety.form.editTitle') : t('safety.form.addTitle')}
      footer={<Button label={t('safety.form.save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        schema="EmergencyContactRequest"
        isRequired
        label={t('safety.form.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phoneNumber"
        rules={{ validate: validatePhoneNumber }}
        label={isAppUser ? t('safety.form.optionalNumber') : t('safety.form.number')}
        hint={t('safety.form.numberHint')}
        keyboardType="phone-pad"
      />
      <Banner
        tone={['none', 'reachable'].includes(contact.appStatus) ? 'info' : 'warning'}
        icon="information-outline"
        message={t(`safety.form.notes.${contact.appStatus}`)}
      />
      {contactId && <Button variant="dangerText" label={t('safety.form.remove')} onPress={() => setIsRemoving(true)} />}
      <ConfirmSheet
        isDestructive
        isVisible={isRemoving}
        title={t('safety.form.removeTitle', { name: contact.name })}
        message={t('safety.form.removeMessage')}
        confirmLabel={t('safety.form.removeConfirm')}
        onConfirm={() => applyAndClose(removeContact(contactId))}
        onClose={() => setIsRemoving(false)}
      />
      {discardSheet}
    </Screen>
  )
}

function createContact(rider) {
  return {
    id: generateUuid(),
    name: rider?.displayName ?? '',
    phoneNumber: null,
    riderId: rider?.id ?? null,
    avatarMediaId: rider?.avatarMediaId ?? null,
    appStatus: rider ? 'reachable' : 'none',
  }
}
