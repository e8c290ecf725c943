import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { Banner, Card, ListRow } from '..'
import { selectIsTokenRevoked } from '../../store/auth/authSlice'
import { selectIsLinkOn } from '../../store/live/liveSharing'
import { GRACE_PERIOD_MS, selectCurrentCheckIn } from '../../store/safety/checkInsSlice'
import { setCheckIn } from '../../store/safety/checkInThunks'
import { selectServerAppContacts } from '../../store/safety/contactsSlice'
import { isUndelivered } from '../../store/safety/sosSlice'
import { useFormatters } from '../useFormatters'
import { useNow } from '../useNow'
import { CheckInSheet } from './CheckInSheet'
import { joinContactNames } from './joinContactNames'
import { useReturnTimeLabel } from './useReturnTimeLabel'

/** The check-in of the ride in progress. Without one it shows nothing, unless `offersNew`. */
export function RideCheckIn({ offersNew, style }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const checkIn = useSelector(selectCurrentCheckIn)
  const [isOpen, setIsOpen] = useState(false)
  const openSheet = () => setIsOpen(true)
  if (!checkIn && !offersNew) return null
  return (
    <>
      {checkIn ? (
        <CheckInBanner checkIn={checkIn} onPress={openSheet} style={style} />
      ) : (
        <Card isFlush style={style}>
          <ListRow icon="timer-outline" title={t('checkIn.title')} subtitle={t('checkIn.off')} onPress={openSheet} />
        </Card>
      )}
      <CheckInSheet
        isVisible={isOpen}
        dueT={checkIn?.dueT ?? null}
        onChange={(dueT) => dispatch(setCheckIn(dueT))}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}

function CheckInBanner({ checkIn, ...props }) {
  const { t } = useTranslation()
  const { formatTime } = useFormatters()
  const contacts = useSelector(selectServerAppContacts)
  const isSignedOut = useSelector(selectIsTokenRevoked)
  const status = getCheckInStatus(checkIn, { nowT: useNow(), isSignedOut, hasContacts: contacts.length > 0 })
  const time = checkIn.deliveredDueT && formatTime(checkIn.deliveredDueT + GRACE_PERIOD_MS)
  const isLinkOn = useSelector(selectIsLinkOn)
  const lines = [
    t(`checkIn.status.${status}`, { names: joinContactNames(contacts), time }),
    !isLinkOn && t('checkIn.noPosition'),
  ]
  return (
    <Banner
      tone={isLinkOn && ['running', 'sending'].includes(status) ? 'info' : 'warning'}
      icon={status === 'running' ? 'timer-check-outline' : 'timer-alert-outline'}
      title={useReturnTimeLabel(checkIn.dueT)}
      message={lines.filter(Boolean).join('\n')}
      {...props}
    />
  )
}

function getCheckInStatus(checkIn, { nowT, isSignedOut, hasContacts }) {
  if (isUndelivered(checkIn)) {
    if (!checkIn.hasFailed && !isSignedOut) return 'sending'
    return checkIn.deliveredDueT ? 'changeUnconfirmed' : 'unconfirmed'
  }
  if (!hasContacts) return 'noContacts'
  if (nowT >= checkIn.dueT + GRACE_PERIOD_MS) return 'missed'
  return nowT >= checkIn.dueT ? 'due' : 'running'
}
