import { MINUTE_MS } from '../domain/durations'
import { getDateTimeFormat } from './intlFormats'

export const MISSING_VALUE = '–'

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' }
const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit' }

/** Each function takes epoch milliseconds or ISO text and returns a string. `timeZone` defaults to the user's. */
export function createDateFormatters({ user, t, language, getNow }) {
  const createFormatter = (options) => (time, timeZone) =>
    time == null
      ? MISSING_VALUE
      : getDateTimeFormat(language, { ...options, timeZone: timeZone ?? user?.timeZone }).format(new Date(time))
  const formatDate = createFormatter(DATE_OPTIONS)

  function formatAge(time) {
    if (time == null) return MISSING_VALUE
    const minuteCount = Math.floor((getNow() - new Date(time).getTime()) / MINUTE_MS)
    const hourCount = Math.floor(minuteCount / 60)
    const dayCount = Math.floor(hourCount / 24)
    if (minuteCount < 1) return t('age.now')
    if (hourCount < 1) return t('age.minutes', { count: minuteCount })
    if (dayCount < 1) return t('age.hours', { count: hourCount })
    return dayCount < 7 ? t('age.days', { count: dayCount }) : formatDate(time)
  }

  return {
    formatDate,
    formatAge,
    formatTime: createFormatter(TIME_OPTIONS),
    formatDateTime: createFormatter({ ...DATE_OPTIONS, ...TIME_OPTIONS }),
    formatDay: createFormatter({ weekday: 'short', day: 'numeric', month: 'short' }),
    formatWeekday: createFormatter({ weekday: 'short' }),
    formatMonthYear: createFormatter({ month: 'long', year: 'numeric' }),
    /** `month` is 1 to 12, and `width` is 'long', 'short' or 'narrow'. */
    formatMonthName: (month, width = 'short') =>
      createFormatter({ month: width })(Date.UTC(2001, month - 1, 15), 'UTC'),
  }
}
