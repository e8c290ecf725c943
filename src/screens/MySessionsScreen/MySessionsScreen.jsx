import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { getSport } from '../../domain/sports'
import { useListMonthTotalsQuery } from '../../store/logbook/logbookApi'
import { useListLocalSessionsInfiniteQuery } from '../../store/sessions/sessionsApi'
import { syncNow } from '../../store/sync/syncThunks'
import { Button, EmptyState, IconButton, PagedList, Screen } from '../../ui'
import { useInitialDetail } from '../../ui/openDetail'
import { FirstSessionPrompt } from '../../ui/session/FirstSessionPrompt'
import { SessionRow } from '../../ui/session/SessionRow'
import { buildListItems } from './buildListItems'
import { MonthHeader } from './components/MonthHeader'
import { SessionFilters } from './components/SessionFilters'

const NO_FILTERS = { year: null, sportId: null }
const ROW_HEIGHT = 92

export function MySessionsScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [filters, setFilters] = useState(NO_FILTERS)
  const query = useListLocalSessionsInfiniteQuery(filters)
  const { data: monthTotals } = useListMonthTotalsQuery()
  const items = useMemo(() => {
    const sessions = query.currentData?.pages.flatMap((page) => page.items)
    const matchingTotals = monthTotals?.filter(({ sportId }) => !filters.sportId || sportId === filters.sportId)
    return buildListItems(sessions ?? [], matchingTotals ?? [])
  }, [query.currentData, monthTotals, filters.sportId])
  const latestSession = query.currentData?.pages[0].items[0]
  useInitialDetail(latestSession && { name: 'SessionDetail', params: { sessionId: latestSession.id } })
  const hasSessions = monthTotals?.length > 0

  const renderItem = ({ type, session, totals }) =>
    type === 'month' ? (
      <MonthHeader session={session} totals={totals} sport={getSport(filters.sportId)} />
    ) : (
      <SessionRow session={session} onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })} />
    )
  const openImport = () => navigation.navigate('GpxImport')
  const firstSessionState = (
    <FirstSessionPrompt>
      <Button variant="secondary" icon="tray-arrow-down" label={t('gpx.importButton')} onPress={openImport} />
    </FirstSessionPrompt>
  )
  const noMatchState = (
    <EmptyState icon="filter-outline" message={t('logbook.noMatch')}>
      <Button variant="secondary" label={t('logbook.clearFilters')} onPress={() => setFilters(NO_FILTERS)} />
    </EmptyState>
  )

  return (
    <Screen
      title={t('logbook.title')}
      isScrollable={false}
      actions={
        <>
          <IconButton icon="tray-arrow-down" label={t('gpx.importButton')} onPress={openImport} />
          <IconButton icon="plus" label={t('logbook.addManual')} onPress={() => navigation.navigate('ManualSession')} />
        </>
      }
    >
      {hasSessions && <SessionFilters monthTotals={monthTotals} filters={filters} onChange={setFilters} />}
      <PagedList
        key={`${filters.year} ${filters.sportId}`}
        query={query}
        items={items}
        renderItem={renderItem}
        getItemType={(item) => item.type}
        itemHeight={ROW_HEIGHT}
        emptyState={hasSessions ? noMatchState : firstSessionState}
        onRefresh={() => dispatch(syncNow())}
      />
    </Screen>
  )
}
