import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getSport } from '../../domain/sports'
import { useGetStatsQuery } from '../../store/stats/statsApi'
import { Button, EmptyState, ErrorState, Pill, Screen, SectionHeader, Skeleton } from '../../ui'
import { RecordGrid } from '../../ui/records/RecordGrid'
import { FirstSessionPrompt } from '../../ui/session/FirstSessionPrompt'
import { Breakdowns } from './components/Breakdowns'
import { StatsFilters } from './components/StatsFilters'
import { TotalsCard } from './components/TotalsCard'

const NO_FILTERS = { year: null, sportId: null, spotId: null }

export function StatsScreen() {
  const { t } = useTranslation()
  const [filters, setFilters] = useState(NO_FILTERS)
  const { data: stats, error, refetch } = useGetStatsQuery(filters)
  const changeFilters = (changes) => setFilters({ ...filters, ...changes })

  const renderContent = () => {
    if (error) return <ErrorState error={error} onRetry={refetch} />
    if (!stats) return <Skeleton heights={[40, 220, 116, 116, 180]} />
    if (stats.choices.years.length === 0) return <FirstSessionPrompt />
    return (
      <>
        <StatsFilters choices={stats.choices} filters={filters} onChange={changeFilters} />
        {stats.totals.sessionCount > 0 ? (
          <StatsContent stats={stats} onFilter={changeFilters} />
        ) : (
          <EmptyState icon="filter-outline" message={t('logbook.noMatch')}>
            <Button variant="secondary" label={t('logbook.clearFilters')} onPress={() => setFilters(NO_FILTERS)} />
          </EmptyState>
        )}
      </>
    )
  }

  return <Screen title={t('stats.title')}>{renderContent()}</Screen>
}

function StatsContent({ stats, onFilter }) {
  const { t } = useTranslation()
  const recordSport = getSport(stats.recordSportId)
  const hasOneSport = stats.sports.length === 1
  return (
    <>
      <TotalsCard stats={stats} sport={hasOneSport ? recordSport : undefined} />
      <SectionHeader
        title={t('records.title')}
        accessory={!hasOneSport && <Pill icon={recordSport.icon} label={t(`sports.${recordSport.id}`)} />}
      />
      <RecordGrid records={stats.records} sport={recordSport} />
      <Breakdowns stats={stats} sport={hasOneSport ? recordSport : undefined} onFilter={onFilter} />
    </>
  )
}
