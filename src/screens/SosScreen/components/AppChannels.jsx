import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsTokenRevoked } from '../../../store/auth/authSlice'
import { selectSharingStatus, selectTrackingToken } from '../../../store/live/liveSharing'
import { selectContacts } from '../../../store/safety/contactsSlice'
import { selectAllRecipients, selectHasUndeliveredSos } from '../../../store/safety/sosSlice'
import { joinContactNames } from '../../../ui/safety/joinContactNames'
import { ChannelRow } from './ChannelRow'

const STATES_BY_SHARING_STATUS = { live: 'confirmed', connecting: 'waiting', unreachable: 'waiting', off: 'unused' }

/** What has gone through the server. It shows as done only what the server has confirmed. */
export function AppChannels({ sos }) {
  const isSafe = sos.phase === 'safe'
  const hasUndeliveredSos = useSelector(selectHasUndeliveredSos)
  const allRecipients = useSelector(selectAllRecipients)
  const isUnconfirmed = isSafe ? hasUndeliveredSos : sos.recipients === null
  const recipients = isSafe ? allRecipients : sos.recipients
  return (
    <>
      {isUnconfirmed ? <UnconfirmedRow sos={sos} /> : <RecipientRows recipients={recipients} isSafe={isSafe} />}
      {!isSafe && <TrackingLinkRow sos={sos} />}
    </>
  )
}

function UnconfirmedRow({ sos }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isSignedOut = useSelector(selectIsTokenRevoked)
  const title = sos.phase === 'safe' ? t('sos.app.safeUnconfirmed') : t('sos.app.unconfirmed')
  if (isSignedOut) {
    const openSignIn = () => navigation.navigate('Reauthenticate')
    return <ChannelRow state="failed" title={title} subtitle={t('sos.app.signedOut')} onPress={openSignIn} />
  }
  return (
    <ChannelRow state="waiting" title={title} subtitle={sos.hasFailed ? t('sos.app.retrying') : t('sos.app.sending')} />
  )
}

function RecipientRows({ recipients, isSafe }) {
  const { t } = useTranslation()
  const contacts = useSelector(selectContacts)
  if (recipients.length === 0) {
    const subtitle = isSafe ? t('sos.app.nobodyToTell') : t('sos.app.nobodyMessage')
    return <ChannelRow state="unused" title={t('sos.app.nobody')} subtitle={subtitle} />
  }
  const findContact = ({ riderId }) =>
    contacts.find((contact) => contact.riderId === riderId) ?? { name: t('sos.app.unknownContact') }
  const names = joinContactNames(recipients.map(findContact))
  if (isSafe) return <ChannelRow state="confirmed" title={t('sos.app.safeSent')} subtitle={names} />
  const pushNames = joinContactNames(recipients.filter(({ hasPush }) => hasPush).map(findContact))
  return (
    <>
      <ChannelRow state="confirmed" title={t('sos.app.message')} subtitle={names} />
      <ChannelRow state="confirmed" title={t('sos.app.mail')} subtitle={names} />
      {pushNames ? (
        <ChannelRow state="confirmed" title={t('sos.app.push')} subtitle={pushNames} />
      ) : (
        <ChannelRow state="unused" title={t('sos.app.noPush')} subtitle={t('sos.app.noPushMessage')} />
      )}
    </>
  )
}

/** The SMS and the mail have the link that `sos` was sent with, and not a later ride's or a replaced one. */
function TrackingLinkRow({ sos }) {
  const { t } = useTranslation()
  const sharingStatus = useSelector(selectSharingStatus)
  const isSameLink = useSelector(selectTrackingToken) === sos.trackingToken
  const state = (isSameLink && STATES_BY_SHARING_STATUS[sharingStatus]) || 'unused'
  return <ChannelRow state={state} title={t(`sos.link.${state}.title`)} subtitle={t(`sos.link.${state}.message`)} />
}
