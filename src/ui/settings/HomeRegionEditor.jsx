import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { roundToKilometer } from '../../domain/geo'
import { describeError } from '../../i18n/describeError'
import { useSearchSpotsQuery } from '../../store/api/generated/api'
import { selectHomePosition } from '../../store/spots/spotDownloads'
import { Banner, Button, Card, EmptyState, ListRow, SearchField, Skeleton } from '..'
import { useDebouncedValue } from '../useDebouncedValue'
import { useLocatePhone } from '../useLocatePhone'
import { useAccountSettings } from './useAccountSettings'

const SPOT_COUNT = 8

export function HomeRegionEditor() {
  const { t } = useTranslation()
  const [user, changeSettings] = useAccountSettings()
  const [text, setText] = useState('')
  const setHome = (position) => {
    const { lat, lon } = roundToKilometer(position)
    changeSettings({ homeName: position.name ?? null, homeLat: lat, homeLon: lon })
    setText('')
  }
  return (
    <>
      {user.homeLat != null && (
        <Banner tone="info" icon="home-map-marker" title={describeHome(t, user)} message={t('settings.homeChosen')} />
      )}
      <SearchField placeholder={t('settings.homeSearch')} value={text} onChangeText={setText} />
      {!text && <LocateButton onLocated={setHome} />}
      <SpotChoices text={text.trim()} onSelect={setHome} />
    </>
  )
}

export function describeHome(t, { homeName, homeLat }) {
  if (homeLat == null) return t('settings.homeUnset')
  return homeName ?? t('settings.homeUnnamed')
}

function LocateButton({ onLocated }) {
  const { t } = useTranslation()
  const { locatePhone, isLocating, disclosureSheet } = useLocatePhone({
    onLocated,
    failureMessage: t('settings.locateFailed'),
  })
  return (
    <>
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('settings.locate')}
        isLoading={isLocating}
        onPress={locatePhone}
      />
      {disclosureSheet}
    </>
  )
}

function SpotChoices({ text, onSelect }) {
  const { t } = useTranslation()
  const home = useSelector(selectHomePosition)
  const { data, error, refetch } = useSearchSpotsQuery({ ...home, text: useDebouncedValue(text), limit: SPOT_COUNT })
  if (error)
    return (
      <Banner icon="cloud-off-outline" title={describeError(t, error)} message={t('common.retry')} onPress={refetch} />
    )
  if (!data) return <Skeleton heights={[64, 64, 64]} />
  if (data.items.length === 0) return <EmptyState icon="magnify" message={t('settings.homeNoMatch')} />
  return (
    <Card isFlush>
      {data.items.map((spot) => (
        <ListRow
          key={spot.id}
          icon="windsock"
          title={spot.name}
          subtitle={spot.region}
          trailing={null}
          onPress={() => onSelect(spot)}
        />
      ))}
    </Card>
  )
}
