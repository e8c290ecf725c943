import { skipToken } from '@reduxjs/toolkit/query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { computeDistanceM, roundToKilometer } from '../../domain/geo'
import { useSearchSpotsQuery } from '../../store/api/generated/api'
import { spotCacheApi } from '../../store/spots/spotCacheApi'
import { selectHomePosition } from '../../store/spots/spotDownloads'
import { AppText, RadioRow, SearchField, Sheet, useStyles } from '..'
import { useDebouncedValue } from '../useDebouncedValue'
import { useFormatters } from '../useFormatters'

const SPOT_COUNT = 20

/**
 * Lists spots nearest to `position` first, or to the home region without one. `value` is a spot id or null, and
 * `onChange` receives the spot, or null for "No spot", which `isRequired` removes. It works offline, from the cache.
 */
export function SpotPickerSheet({ isVisible, isRequired, position, value, onChange, onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatDistance } = useFormatters()
  const [text, setText] = useState('')
  const { spots, isSearching } = useSpotChoices({ isVisible, position, text: text.trim() })

  const selectSpot = (spot) => {
    onChange(spot)
    onClose()
    setText('')
  }
  const getChoiceProps = (spot) => ({
    isSelected: (spot?.id ?? null) === (value ?? null),
    onPress: () => selectSpot(spot),
  })

  return (
    <Sheet
      isFlush
      isVisible={isVisible}
      onClose={onClose}
      title={t('spots.picker.title')}
      header={<SearchField placeholder={t('spots.search')} value={text} onChangeText={setText} style={styles.search} />}
    >
      {!isRequired && (
        <RadioRow icon="map-marker-off-outline" title={t('spots.picker.noSpot')} {...getChoiceProps(null)} />
      )}
      {spots.map((spot) => (
        <RadioRow
          key={spot.id}
          icon="windsock"
          title={spot.name}
          subtitle={spot.region}
          value={position ? formatDistance(spot.distanceM, spot.distanceM < 100_000 ? 1 : 0).text : null}
          {...getChoiceProps(spot)}
        />
      ))}
      {spots.length === 0 && !isSearching && (
        <AppText color="textSecondary" style={styles.message}>
          {text ? t('spots.picker.noMatch') : t('spots.picker.noneCached')}
        </AppText>
      )}
    </Sheet>
  )
}

/** Shows the cached matches until, and unless, the server answers. */
function useSpotChoices({ isVisible, position, text }) {
  const home = useSelector(selectHomePosition)
  const origin = position ? { lat: position.lat, lon: position.lon } : home
  const cached = spotCacheApi.useListCachedSpotsQuery(
    isVisible ? { position: origin, text, limit: SPOT_COUNT } : skipToken,
  )
  const remoteSearch = { ...(origin && roundToKilometer(origin)), text: useDebouncedValue(text), limit: SPOT_COUNT }
  const remote = useSearchSpotsQuery(isVisible ? remoteSearch : skipToken)
  const isDebouncing = remoteSearch.text !== text
  const remoteSpots = isDebouncing ? undefined : remote.currentData?.items
  return {
    spots: remoteSpots ? sortByDistance(remoteSpots, origin) : (cached.data ?? []),
    isSearching: isDebouncing || cached.isFetching || remote.isFetching,
  }
}

/** The server measures from the rounded origin, so the distances are computed again. */
function sortByDistance(spots, origin) {
  if (!origin) return spots
  return spots
    .map((spot) => ({ ...spot, distanceM: computeDistanceM(origin, spot) }))
    .sort((first, second) => first.distanceM - second.distanceM)
}

const createStyles = ({ spacing }) => ({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  message: { padding: spacing.lg, textAlign: 'center' },
})
