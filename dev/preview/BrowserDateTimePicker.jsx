import dayjs from 'dayjs'
import { useState } from 'react'

import { Button, Sheet } from '../../src/ui'

const DATE_FORMAT = 'YYYY-MM-DD'
const TIME_FORMAT = 'HH:mm'

export function BrowserDateTimePicker({ isVisible, ...props }) {
  return isVisible && <PickerSheet {...props} />
}

function PickerSheet({ mode, date, maximumDate, confirmLabel, onConfirm, onCancel }) {
  const initialParts = { date: dayjs(date).format(DATE_FORMAT), time: dayjs(date).format(TIME_FORMAT) }
  const [parts, setParts] = useState(initialParts)
  const title = mode === 'date' ? 'System date picker' : 'System time picker'
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={mode}
        value={parts[mode]}
        max={mode === 'date' && maximumDate ? dayjs(maximumDate).format(DATE_FORMAT) : undefined}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value || initialParts[mode] })}
        style={{ font: '18px Inter-Regular', padding: 12 }}
      />
      <Button label={confirmLabel} onPress={() => onConfirm(new Date(`${parts.date}T${parts.time}`))} />
    </Sheet>
  )
}
