import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsTokenRevoked } from '../../../store/auth/authSlice'
import { selectSharingStatus, selectTrackingToken } from '../../../store/live/liveSharing'
import { selectHasUndeliveredSos } from '../../../store/safety/sosSlice'
import { ChannelRow } from './ChannelRow'
import { AlertRows, AllClearRow } from './RecipientRows'

const STATES_BY_SHARING_STATUS = { live: 'confirmed', connecting: 'waiting', unreachable: 'waiting', off: 'unused' }

/** What has gone through the server. It shows as done only what the server has confirmed. */
export function AppChannels({ sos }) {
  const hasUndeliveredSos = useSelector(selectHasUndeliveredSos)
  if (sos.phase === 'safe') {
    return hasUndeliveredSos ? <UnconfirmedRow sos={sos} /> : <AllClearRow laterSos={sos.laterSos} />
  }
  return (
    <>
      {sos.recipients === null ? <UnconfirmedRow sos={sos} /> : <AlertRows recipients={sos.recipients} />}
      <TrackingLinkRow sos={sos} />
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

/** The SMS and the mail have the link that `sos` was sent with, and not a later ride's or a replaced one. */
function TrackingLinkRow({ sos }) {
  const { t } = useTranslation()
  const sharingStatus = useSelector(selectSharingStatus)
  const isSameLink = useSelector(selectTrackingToken) === sos.trackingToken
  const state = (isSameLink && STATES_BY_SHARING_STATUS[sharingStatus]) || 'unused'
  return <ChannelRow state={state} title={t(`sos.link.${state}.title`)} subtitle={t(`sos.link.${state}.message`)} />
}
