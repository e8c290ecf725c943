import { useTranslation } from 'react-i18next'

import { getSport } from '../../domain/sports'
import { AppText, Card, Icon, MetricGrid, SegmentedControl } from '..'
import { useFormatters } from '../useFormatters'
import { useAccountSettings } from './useAccountSettings'

const EXAMPLE_RIDE = { distanceM: 38_200, maxSpeedMs: 14.1, windKn: 22 }
const EXAMPLE_RUN = { distanceM: 10_000, avgSpeedMs: 10 / 3, elevGainM: 180 }

export function UnitsEditor() {
  const { t } = useTranslation()
  const water = useFormatters(getSport('kitesurf'))
  const land = useFormatters(getSport('running'))
  return (
    <>
      <UnitsCard
        title={t('settings.unitsWater')}
        icon="waves"
        field="unitsWater"
        values={['knots', 'kmh', 'mph', 'ms']}
        exampleTitle={t('settings.exampleRide')}
        metrics={[
          { label: t('settings.example.topSpeed'), ...water.formatSpeed(EXAMPLE_RIDE.maxSpeedMs) },
          { label: t('settings.example.distance'), ...water.formatDistance(EXAMPLE_RIDE.distanceM) },
          { label: t('settings.example.wind'), ...water.formatWind(EXAMPLE_RIDE.windKn) },
        ]}
      />
      <UnitsCard
        title={t('settings.unitsLand')}
        icon="image-filter-hdr"
        field="unitsLand"
        values={['kmh', 'mph', 'pace_km', 'pace_mi']}
        exampleTitle={t('settings.exampleRun')}
        metrics={[
          {
            label: land.showsPace ? t('settings.example.pace') : t('settings.example.speed'),
            ...land.formatSpeedOrPace(EXAMPLE_RUN.avgSpeedMs),
          },
          { label: t('settings.example.distance'), ...land.formatDistance(EXAMPLE_RUN.distanceM, 1) },
          { label: t('settings.example.climb'), ...land.formatElevation(EXAMPLE_RUN.elevGainM) },
        ]}
      />
    </>
  )
}

function UnitsCard({ title, icon, field, values, exampleTitle, metrics }) {
  const { t } = useTranslation()
  const [user, changeSettings] = useAccountSettings()
  return (
    <Card title={title} accessory={<Icon name={icon} color="primary" />}>
      <SegmentedControl
        label={title}
        options={values.map((value) => ({ value, label: t(`settings.unitNames.${value}`) }))}
        value={user[field]}
        onChange={(value) => changeSettings({ [field]: value })}
      />
      <AppText variant="label" color="textSecondary">
        {exampleTitle}
      </AppText>
      <MetricGrid metrics={metrics} size="small" />
    </Card>
  )
}
