import dayjs from 'dayjs'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../services/ServicesContext'
import { AppText, Card, ListRow } from '..'
import { useFormatters } from '../useFormatters'

/** Edits `startT` in the phone's time zone, which the system's pickers use. `children` are rows above the date. */
export function StartFields({ control, children }) {
  const { t, i18n } = useTranslation()
  const { DateTimePicker, clock, locale } = useServices()
  const { formatDate, formatTime } = useFormatters()
  const [openPicker, setOpenPicker] = useState(null)
  const closePicker = () => setOpenPicker(null)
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
        {children}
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
