import dayjs from 'dayjs'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getSport } from '../../../domain/sports'
import { useServices } from '../../../services/ServicesContext'
import { AppText, Card, ListRow } from '../../../ui'
import { SportPickerSheet } from '../../../ui/sports/SportPickerSheet'
import { useFormatters } from '../../../ui/useFormatters'

/** The date and the time are in the phone's time zone, which is the one that the system's pickers use. */
export function SportAndStartFields({ control }) {
  const { t, i18n } = useTranslation()
  const { DateTimePicker, clock, locale } = useServices()
  const { formatDate, formatTime } = useFormatters()
  const [openPicker, setOpenPicker] = useState(null)
  const closePicker = () => setOpenPicker(null)
  const sportId = useController({ control, name: 'sportId' }).field
  const { field: startT, fieldState } = useController({
    control,
    name: 'startT',
    rules: { validate: (value) => value <= clock.now() || t('manualSession.errors.future') },
  })
  const start = new Date(startT.value)

  const changeStart = (day, time) => {
    closePicker()
    startT.onChange(dayjs(day).hour(time.getHours()).minute(time.getMinutes()).startOf('minute').valueOf())
  }
  const pickerProps = {
    date: start,
    locale: i18n.language,
    confirmLabel: t('common.done'),
    cancelLabel: t('common.cancel'),
    onCancel: closePicker,
  }

  return (
    <>
      <Card isFlush>
        <ListRow
          icon={getSport(sportId.value).icon}
          title={t('sportPicker.title')}
          value={t(`sports.${sportId.value}`)}
          onPress={() => setOpenPicker('sport')}
        />
        <ListRow
          icon="calendar-outline"
          title={t('manualSession.date')}
          value={formatDate(startT.value, locale.getTimeZone())}
          onPress={() => setOpenPicker('date')}
        />
        <ListRow
          icon="clock-outline"
          title={t('manualSession.startTime')}
          value={formatTime(startT.value, locale.getTimeZone())}
          onPress={() => setOpenPicker('time')}
        />
      </Card>
      {fieldState.error && (
        <AppText variant="caption" color="error" role="alert">
          {fieldState.error.message}
        </AppText>
      )}
      <SportPickerSheet
        isVisible={openPicker === 'sport'}
        value={sportId.value}
        onChange={sportId.onChange}
        onClose={closePicker}
      />
      <DateTimePicker
        {...pickerProps}
        mode="date"
        isVisible={openPicker === 'date'}
        maximumDate={new Date(clock.now())}
        onConfirm={(day) => changeStart(day, start)}
      />
      <DateTimePicker
        {...pickerProps}
        mode="time"
        isVisible={openPicker === 'time'}
        onConfirm={(time) => changeStart(start, time)}
      />
    </>
  )
}
