import { useTranslation } from 'react-i18next'

import { findOutlook } from '../../domain/wind/forecast'
import { Pill } from '..'
import { useFormatters } from '../useFormatters'
import { useNow } from '../useNow'

/** Says whether a spot is good now, or when it will be. `forecast` is the spot's, and may be undefined. */
export function OutlookPill({ forecast, timeZone, style }) {
  const { t } = useTranslation()
  const { formatTime, formatWeekday } = useFormatters()
  const outlook = findOutlook(forecast?.hours ?? [], useNow())
  if (!outlook) return null

  const values = { time: formatTime(outlook.t, timeZone), day: formatWeekday(outlook.t, timeZone) }
  const propsByKind = {
    goodUntil: { tone: 'success', icon: 'check', label: t('wind.outlook.goodUntil', values) },
    goodToday: { icon: 'clock-outline', label: t('wind.outlook.goodToday', values) },
    goodLater: { icon: 'clock-outline', label: t('wind.outlook.goodLater', values) },
    notGood: { label: t('wind.outlook.notGood') },
  }
  return <Pill {...propsByKind[outlook.kind]} style={style} />
}
