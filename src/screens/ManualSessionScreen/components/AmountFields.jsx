import { useTranslation } from 'react-i18next'

import { FormTextField } from '../../../ui'
import { DurationFields, NUMBER_INPUT_PROPS } from '../../../ui/session/DurationFields'
import { MAX_DISTANCE_M, parseAmount } from '../../../ui/session/manualSessionValues'
import { useFormatters } from '../../../ui/useFormatters'

/** The duration and the distance. */
export function AmountFields({ control, sport }) {
  const { t } = useTranslation()
  const { formatDistance, distanceUnitM } = useFormatters(sport)
  const maxDistance = formatDistance(MAX_DISTANCE_M, 0)

  const validateDistance = (text) => {
    const distance = parseAmount(text)
    const isInRange = distance !== null && distance * distanceUnitM <= MAX_DISTANCE_M
    return isInRange || t('manualSession.errors.distance', { limit: maxDistance.text })
  }

  return (
    <>
      <DurationFields control={control} />
      <FormTextField
        {...NUMBER_INPUT_PROPS}
        control={control}
        name="distance"
        label={t('manualSession.distance')}
        suffix={maxDistance.unit}
        rules={{ validate: validateDistance }}
      />
    </>
  )
}
