import { useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectContacts, selectContactsEntry } from '../../../store/safety/contactsSlice'
import { refreshContacts } from '../../../store/safety/contactSync'
import { AppText, Banner, Card, ListRow, Pill, Skeleton, useStyles } from '../../../ui'
import { RiderAvatar } from '../../../ui/media/RiderAvatar'

const MAX_CONTACT_COUNT = 10

export function ContactsCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const contacts = useSelector(selectContacts)
  const { isLoaded, hasFailed, loadContacts } = useContactLoading()
  if (!isLoaded && !hasFailed && contacts.length === 0) return <Skeleton heights={[64, 64]} />
  const isFull = contacts.length >= MAX_CONTACT_COUNT
  return (
    <>
      {!isLoaded && hasFailed && (
        <Banner
          icon="cloud-off-outline"
          title={t('safety.contacts.loadFailed')}
          message={t('common.retry')}
          onPress={loadContacts}
        />
      )}
      <Card isFlush>
        {isLoaded && contacts.length === 0 && (
          <AppText color="textSecondary" style={styles.note}>
            {t('safety.contacts.empty')}
          </AppText>
        )}
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
        {isFull ? (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {t('errors.contact_limit')}
          </AppText>
        ) : (
          <View style={contacts.length > 0 && styles.actions}>
            <ListRow
              icon="phone-plus-outline"
              title={t('safety.contacts.addNumber')}
              onPress={() => navigation.navigate('EmergencyContact')}
            />
            <ListRow
              icon="account-plus-outline"
              title={t('safety.contacts.addRider')}
              onPress={() => navigation.navigate('ContactRider')}
            />
          </View>
        )}
      </Card>
    </>
  )
}

function useContactLoading() {
  const dispatch = useDispatch()
  const { isLoaded } = useSelector(selectContactsEntry)
  const [hasFailed, setHasFailed] = useState(false)
  const loadContacts = useCallback(
    () => void dispatch(refreshContacts()).then((isSuccess) => setHasFailed(!isSuccess)),
    [dispatch],
  )
  useEffect(loadContacts, [loadContacts])
  return { isLoaded, hasFailed, loadContacts }
}

function ContactRow({ contact }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, riderId, name, avatarMediaId, phoneNumber, appStatus, isUnsent } = contact
  const lines = [
    phoneNumber && appStatus !== 'declined' && t('safety.contacts.sms', { phoneNumber }),
    appStatus !== 'none' && t(`safety.contacts.appStatus.${appStatus}`),
    isUnsent && t('safety.contacts.unsent'),
  ]
  const getsNoAlerts = appStatus === 'declined' || (appStatus === 'unavailable' && !phoneNumber)
  return (
    <ListRow
      leading={<RiderAvatar rider={{ id: riderId ?? id, displayName: name, avatarMediaId }} />}
      title={name}
      subtitle={lines.filter(Boolean).join('\n')}
      badge={getsNoAlerts && <Pill tone="warning" label={t('safety.contacts.noAlerts')} />}
      onPress={() => navigation.navigate('EmergencyContact', { contactId: id })}
    />
  )
}

const createStyles = ({ colors, spacing }) => ({
  note: { padding: spacing.lg, paddingBottom: spacing.md },
  actions: { borderTopWidth: 1, borderTopColor: colors.outline },
})
