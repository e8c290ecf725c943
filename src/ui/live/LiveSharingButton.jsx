import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHasDelayedChange, selectSharingStatus } from '../../store/live/liveSharing'
import { Pill, Touchable } from '..'
import { LIVE_PILL_PROPS } from './LiveBadge'
import { LiveSharingSheet } from './LiveSharingSheet'

const PILL_PROPS_BY_STATUS = {
  off: { icon: 'access-point-off' },
  connecting: { icon: 'access-point' },
  live: LIVE_PILL_PROPS,
  unreachable: { icon: 'cloud-off-outline', tone: 'warning' },
}

/** The pill of the live counter, which opens the sharing controls. It is red only while reports reach the server. */
export function LiveSharingButton({ disabled }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const status = useSelector((state) => (selectHasDelayedChange(state) ? 'unreachable' : selectSharingStatus(state)))
  if (status === 'ready') return null
  const label = t(`live.pill.${status}`)
  return (
    <>
      <Touchable
        aria-label={t('live.pill.label', { status: label })}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <Pill {...PILL_PROPS_BY_STATUS[status]} label={label} />
      </Touchable>
      <LiveSharingSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  )
}

// The target is 44 dp high, and takes only a pill's height in its row.
const styles = StyleSheet.create({ target: { paddingVertical: 8, marginVertical: -8 } })
