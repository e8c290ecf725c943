import { MINUTE_MS } from '../../domain/durations'

const MAX_RUN_GAP_MS = 5 * MINUTE_MS

/**
 * Returns a row for each message. `startsDay` asks for a date above it. A run is one rider's consecutive messages
 * within a few minutes, which share a name and an avatar. `getDayKey(sentAt)` names the rider's calendar day.
 */
export function buildThreadRows(messages, getDayKey) {
  const dayKeys = messages.map(({ sentAt }) => getDayKey(sentAt))
  const continuesRun = (index) => {
    const [previous, message] = [messages[index - 1], messages[index]]
    return (
      dayKeys[index - 1] === dayKeys[index] &&
      previous.sender.id === message.sender.id &&
      previous.kind !== 'event' &&
      message.kind !== 'event' &&
      Date.parse(message.sentAt) - Date.parse(previous.sentAt) <= MAX_RUN_GAP_MS
    )
  }
  return messages.map((message, index) => ({
    message,
    startsDay: dayKeys[index - 1] !== dayKeys[index],
    startsRun: !continuesRun(index),
    endsRun: !continuesRun(index + 1),
  }))
}
