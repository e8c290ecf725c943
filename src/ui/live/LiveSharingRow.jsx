import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectHasDelayedChange, selectSharingStatus, setLiveSharing } from '../../store/live/liveSharing'
import { SwitchRow } from '..'

/** The main switch of live sharing, for a flush Card. Its subtitle says what viewers can see now, then `note`. */
export function LiveSharingRow({ note, ...props }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const status = useSelector(selectSharingStatus)
  const isStopDelayed = useSelector(selectHasDelayedChange) && status === 'off'
  return (
    <SwitchRow
      icon="access-point"
      title={t('live.sharing.title')}
      subtitle={[t(`live.sharing.status.${isStopDelayed ? 'stopDelayed' : status}`), note].filter(Boolean).join(' · ')}
      isOn={status !== 'off'}
      onChange={(isOn) => dispatch(setLiveSharing(isOn))}
      {...props}
    />
  )
}
