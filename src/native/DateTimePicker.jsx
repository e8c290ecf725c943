import { useLayoutEffect, useMemo, useRef } from 'react'
import DateTimePickerModal from 'react-native-modal-datetime-picker'

/** @param {import('../services/interfaces/components').DateTimePickerProps} props */
export function DateTimePicker({ isVisible, mode, date, maximumDate, locale, confirmLabel, cancelLabel, ...handlers }) {
  // Android's dialog keeps the callbacks that it opened with, and a new `date` object resets the selection.
  const handlersRef = useRef(handlers)
  useLayoutEffect(() => {
    handlersRef.current = handlers
  })
  const dateT = date.getTime()
  const stableDate = useMemo(() => new Date(dateT), [dateT])
  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode={mode}
      date={stableDate}
      maximumDate={maximumDate}
      locale={locale}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      onConfirm={(pickedDate) => handlersRef.current.onConfirm(pickedDate)}
      onCancel={() => handlersRef.current.onCancel()}
    />
  )
}
