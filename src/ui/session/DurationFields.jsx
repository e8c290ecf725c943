import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { HOUR_MS } from '../../domain/durations'
import { FormTextField } from '..'
import { MAX_DURATION_HOURS, parseAmount, parseDurationMs } from './manualSessionValues'

export const NUMBER_INPUT_PROPS = { keyboardType: 'decimal-pad', maxLength: 8, placeholder: '0' }

/** Edits `hours` and `minutes`, which `parseDurationMs` reads. */
export function DurationFields({ control }) {
  const { t } = useTranslation()
  const validateAmount = (text) => parseAmount(text) !== null || t('manualSession.errors.number')
  const validateDuration = (_text, values) => {
    const durationMs = parseDurationMs(values)
    if (durationMs < 1000) return t('manualSession.errors.duration')
    return (
      durationMs <= MAX_DURATION_HOURS * HOUR_MS ||
      t('manualSession.errors.durationTooLong', { limit: MAX_DURATION_HOURS })
    )
  }
  return (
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
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  half: { flex: 1 },
})
