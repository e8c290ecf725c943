import { useTranslation } from 'react-i18next'

import { getSport } from '../../../domain/sports'
import { useFormatters } from '../../../ui/useFormatters'
import { BreakdownCard } from './BreakdownCard'

/** The totals by sport, by spot, and by year or, within a year, by month. A row narrows the filters to itself. */
export function Breakdowns({ stats: { filters, sports, spots, years, months }, sport, onFilter }) {
  const { t } = useTranslation()
  const { formatMonthName } = useFormatters()
  const sportRows = sports.map((totals) => {
    const rowSport = getSport(totals.sportId)
    const onPress = () => onFilter({ sportId: rowSport.id })
    return {
      key: rowSport.id,
      label: t(`sports.${rowSport.id}`),
      icon: rowSport.icon,
      totals,
      sport: rowSport,
      onPress,
    }
  })
  const spotRows = spots.map((totals) => ({
    key: totals.spotId,
    label: totals.spotName,
    totals,
    sport,
    onPress: () => onFilter({ spotId: totals.spotId }),
  }))
  const yearRows = years.map((totals) => ({
    key: totals.year,
    label: String(totals.year),
    totals,
    sport,
    onPress: () => onFilter({ year: totals.year }),
  }))
  const monthRows = months
    .filter((totals) => totals.sessionCount > 0)
    .map((totals) => ({ key: totals.month, label: formatMonthName(totals.month, 'long'), totals, sport }))
  return (
    <>
      {filters.sportId === null && <BreakdownCard title={t('stats.bySport')} rows={sportRows} />}
      {filters.spotId === null && <BreakdownCard title={t('stats.bySpot')} rows={spotRows} />}
      {filters.year === null && <BreakdownCard title={t('stats.byYear')} rows={yearRows} />}
      {filters.year !== null && <BreakdownCard title={t('stats.byMonth')} rows={monthRows} />}
    </>
  )
}
