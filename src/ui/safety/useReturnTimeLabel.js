import { useTranslation } from 'react-i18next'

import { useFormatters } from '../useFormatters'
import { useNow } from '../useNow'

/** Returns "Back by 17:30", with the weekday unless `dueT` is today, or the name of the feature for a null `dueT`. */
export function useReturnTimeLabel(dueT) {
  const { t } = useTranslation()
  const { formatDate, formatTime, formatWeekday } = useFormatters()
  const nowT = useNow()
  if (dueT === null) return t('checkIn.title')
  const values = { time: formatTime(dueT), weekday: formatWeekday(dueT) }
  return formatDate(dueT) === formatDate(nowT) ? t('checkIn.backBy', values) : t('checkIn.backByDay', values)
}
