import { useTranslation } from 'react-i18next'

import { getSport } from '../../domain/sports'
import { FilterChip } from '..'

/** Other props go to the FilterChip. */
export function YearFilterChip({ years, ...props }) {
  const { t } = useTranslation()
  const options = [
    { value: null, label: t('logbook.allYears') },
    ...years.map((year) => ({ value: year, label: String(year) })),
  ]
  return <FilterChip title={t('logbook.year')} options={options} {...props} />
}

/** Other props go to the FilterChip. */
export function SportFilterChip({ sportIds, ...props }) {
  const { t } = useTranslation()
  const options = [
    { value: null, label: t('logbook.allSports'), icon: 'shape-outline' },
    ...sportIds.map((id) => ({ value: id, label: t(`sports.${id}`), icon: getSport(id).icon })),
  ]
  return <FilterChip title={t('logbook.sport')} options={options} {...props} />
}
