import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { FormTextField } from '../../../ui'
import { useFormatters } from '../../../ui/useFormatters'
import { MAX_DISTANCE_M, MAX_DURATION_HOURS, parseAmount, parseDurationMs } from '../manualSessionValues'

const NUMBER_INPUT_PROPS = { keyboardType: 'decimal-pad', maxLength: 8, placeholder: '0' }

/** The duration and the distance. */
export function AmountFields({ control, sport }) {
  const { t } = useTranslation()
  const { formatDistance, distanceUnitM } = useFormatters(sport)
  const maxDistance = formatDistance(MAX_DISTANCE_M, 0)

  const validateAmount = (text) => parseAmount(text) !== null || t('manualSession.errors.number')
  const validateDuration = (_text, values) => {
    const durationMs = parseDurationMs(values)
    if (durationMs < 1000) return t('manualSession.errors.duration')
    return (
      durationMs <= MAX_DURATION_HOURS * 3_600_000 ||
      t('manualSession.errors.durationTooLong', { limit: MAX_DURATION_HOURS })
    )
  }
  const validateDistance = (text) => {
    const distance = parseAmount(text)
    const isInRange = distance !== null && distance * distanceUnitM <= MAX_DISTANCE_M
    return isInRange || t('manualSession.errors.distance', { limit: maxDistance.text })
  }

  return (
    <>
      <View style={styles.row}>
        <FormTextField
          {...NUMBER_INPUT_PROPS}
          control={control}
          name="hours"
          label={t('manualSession.hours')}
          rules={{ validate: { validateAmount, validateDuration } }}
          style={styles.half}
        />
        <FormTextField
          {...NUMBER_INPUT_PROPS}
          control={control}
          name="minutes"
          label={t('manualSession.minutes')}
          rules={{ validate: validateAmount, deps: 'hours' }}
          style={styles.half}
        />
      </View>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  half: { flex: 1 },
})
