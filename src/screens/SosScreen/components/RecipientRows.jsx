import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectContacts } from '../../../store/safety/contactsSlice'
import { selectAllClearRiderIds, selectHasRecipients } from '../../../store/safety/sosSlice'
import { joinContactNames } from '../../../ui/safety/joinContactNames'
import { useFormatters } from '../../../ui/useFormatters'
import { ChannelRow } from './ChannelRow'

const STATES_BY_MAIL_STATUS = { queued: 'confirmed', unverified: 'unused', limited: 'unused' }

/** One row for each channel of an open SOS, and for each reason that a contact gets no mail. */
export function AlertRows({ recipients }) {
  const { t } = useTranslation()
  const joinRiderNames = useJoinRiderNames()
  if (recipients.length === 0) {
    return <ChannelRow state="unused" title={t('sos.app.nobody')} subtitle={t('sos.app.nobodyMessage')} />
  }
  const joinNames = (isListed) => joinRiderNames(recipients.filter(isListed).map(({ riderId }) => riderId))
  const pushNames = joinNames(({ hasPush }) => hasPush)
  return (
    <>
      <ChannelRow state="confirmed" title={t('sos.app.message')} subtitle={joinNames(() => true)} />
      {Object.entries(STATES_BY_MAIL_STATUS).map(([status, state]) => {
        const names = joinNames(({ mailStatus }) => mailStatus === status)
        return names ? <ChannelRow key={status} state={state} title={t(`sos.mail.${status}`)} subtitle={names} /> : null
      })}
      {pushNames ? (
        <ChannelRow state="confirmed" title={t('sos.app.push')} subtitle={pushNames} />
      ) : (
        <ChannelRow state="unused" title={t('sos.app.noPush')} subtitle={t('sos.app.noPushMessage')} />
      )}
    </>
  )
}

/** Who has been told "I am safe", or why nobody has. */
export function AllClearRow({ laterSos }) {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  const joinRiderNames = useJoinRiderNames()
  const riderIds = useSelector(selectAllClearRiderIds)
  const hasRecipients = useSelector(selectHasRecipients)
  if (laterSos) {
    const subtitle = t('sos.later.message', { time: formatDateTime(Date.parse(laterSos.occurredAt)) })
    return <ChannelRow state="failed" title={t('sos.app.safeNotSent')} subtitle={subtitle} />
  }
  if (riderIds.length > 0) {
    return <ChannelRow state="confirmed" title={t('sos.app.safeSent')} subtitle={joinRiderNames(riderIds)} />
  }
  if (hasRecipients) {
    return <ChannelRow state="failed" title={t('sos.app.safeNotSent')} subtitle={t('sos.app.nobodyMessage')} />
  }
  return <ChannelRow state="unused" title={t('sos.app.nobody')} subtitle={t('sos.app.nobodyToTell')} />
}

function useJoinRiderNames() {
  const { t } = useTranslation()
  const contacts = useSelector(selectContacts)
  const findContact = (riderId) =>
    contacts.find((contact) => contact.riderId === riderId) ?? { name: t('sos.app.unknownContact') }
  return (riderIds) => joinContactNames(riderIds.map(findContact))
}
