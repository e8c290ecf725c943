import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectSmsContacts } from '../../../store/safety/contactsSlice'
import { openSosSms } from '../../../store/safety/sosSms'
import { Button, useStyles } from '../../../ui'
import { ChannelRow } from './ChannelRow'

// No system reports whether an SMS was sent, so this channel is never `confirmed`.
const STATES_BY_STATUS = {
  pending: 'waiting',
  opened: 'needsAction',
  failed: 'failed',
  noRecipients: 'unused',
  safe: 'needsAction',
}

/** Some SMS apps drop all recipients but the first, so each contact also has a button of their own. */
export function SmsChannel({ sos }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const contacts = useSelector(selectSmsContacts)
  const status = sos.phase === 'safe' && sos.smsStatus !== 'failed' ? 'safe' : sos.smsStatus
  const renderButton = (label, recipients, key) => (
    <Button
      key={key}
      variant="secondary"
      size="small"
      icon="message-text-outline"
      label={label}
      onPress={() => dispatch(openSosSms(recipients))}
      style={styles.button}
    />
  )
  return (
    <>
      <ChannelRow
        state={STATES_BY_STATUS[status]}
        title={t(`sos.smsStatus.${status}.title`)}
        subtitle={t(`sos.smsStatus.${status}.message`)}
      />
      <View style={styles.buttons}>
        {contacts.length === 0 && renderButton(t('sos.textAnyone'), [])}
        {contacts.length > 1 && renderButton(t('sos.textAll'), contacts)}
        {contacts.map((contact) => renderButton(t('sos.textContact', { name: contact.name }), [contact], contact.id))}
      </View>
    </>
  )
}

const createStyles = ({ spacing }) => ({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
})
