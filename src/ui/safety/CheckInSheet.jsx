import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { HOUR_MS, MINUTE_MS } from '../../domain/durations'
import { AppText, Banner, ListRow, Sheet } from '..'
import { useServices } from '../../services/ServicesContext'
import { selectAppContacts } from '../../store/safety/contactsSlice'
import { useFormatters } from '../useFormatters'
import { useNow } from '../useNow'
import { joinContactNames } from './joinContactNames'

const ROUNDING_MS = 5 * MINUTE_MS
const FIRST_HOUR_COUNTS = [1, 2, 3]
const EXTENSION_HOUR_COUNTS = [0.5, 1, 2]

/** Picks a return time, or a later one if `dueT` is set. `onChange` gets null for no check-in. */
export function CheckInSheet({ isVisible, dueT, onChange, onClose }) {
  const { t, i18n } = useTranslation()
  const { DateTimePicker, clock } = useServices()
  const { formatTime } = useFormatters()
  const contacts = useSelector(selectAppContacts)
  const [isPickingTime, setIsPickingTime] = useState(false)
  const baseT = Math.max(useNow(), dueT ?? 0)

  const chooseTime = (time) => {
    setIsPickingTime(false)
    onClose()
    onChange(time)
  }
  const renderPreset = (hourCount) => {
    const presetT = Math.ceil((baseT + hourCount * HOUR_MS) / ROUNDING_MS) * ROUNDING_MS
    return (
      <ListRow
        key={hourCount}
        icon="timer-outline"
        title={t('checkIn.backBy', { time: formatTime(presetT) })}
        value={
          hourCount < 1
            ? t('checkIn.addMinutes', { count: hourCount * 60 })
            : t('checkIn.addHours', { count: hourCount })
        }
        trailing={null}
        onPress={() => chooseTime(presetT)}
      />
    )
  }

  return (
    <>
      <Sheet
        isFlush
        isVisible={isVisible}
        title={dueT ? t('checkIn.changeTitle') : t('checkIn.title')}
        onClose={onClose}
      >
        <View style={styles.introduction}>
          <AppText color="textSecondary">{t('checkIn.explanation')}</AppText>
          {contacts.length > 0 ? (
            <Banner
              tone="info"
              icon="account-check-outline"
              title={t('checkIn.reaches', { names: joinContactNames(contacts) })}
              message={t('checkIn.noSms')}
            />
          ) : (
            <Banner title={t('checkIn.reachesNobody')} message={t('checkIn.needsAppContact')} />
          )}
        </View>
        {(dueT ? EXTENSION_HOUR_COUNTS : FIRST_HOUR_COUNTS).map(renderPreset)}
        <ListRow icon="clock-edit-outline" title={t('checkIn.pickTime')} onPress={() => setIsPickingTime(true)} />
        {dueT !== null && (
          <ListRow
            isDestructive
            icon="timer-off-outline"
            title={t('checkIn.cancel')}
            trailing={null}
            onPress={() => chooseTime(null)}
          />
        )}
      </Sheet>
      <DateTimePicker
        mode="time"
        isVisible={isPickingTime}
        date={new Date(dueT ?? baseT + HOUR_MS)}
        locale={i18n.language}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onConfirm={(time) => chooseTime(findNextOccurrence(time, clock.now()))}
        onCancel={() => setIsPickingTime(false)}
      />
    </>
  )
}

/** Returns the first moment after `nowT` at which the phone's clock shows the hour and minute of `time`. */
function findNextOccurrence(time, nowT) {
  const occurrence = new Date(nowT)
  occurrence.setHours(time.getHours(), time.getMinutes(), 0, 0)
  if (occurrence.getTime() <= nowT) occurrence.setDate(occurrence.getDate() + 1)
  return occurrence.getTime()
}

const styles = StyleSheet.create({ introduction: { gap: 12, paddingHorizontal: 16, paddingBottom: 8 } })
