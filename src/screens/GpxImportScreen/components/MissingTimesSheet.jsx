import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../../services/ServicesContext'
import { AppText, Button, Sheet } from '../../../ui'
import { DurationFields } from '../../../ui/session/DurationFields'
import { buildBlankValues, parseDurationMs } from '../../../ui/session/manualSessionValues'
import { StartFields } from '../../../ui/session/StartFields'

/** Asks for the start and the duration of a file without times. `onSubmit` receives `{ startT, durationSec }`. */
export function MissingTimesSheet({ fileName, onSubmit, onClose }) {
  const { t } = useTranslation()
  const { clock } = useServices()
  const { control, handleSubmit } = useForm({ defaultValues: buildBlankValues(clock.now()) })
  const submitTimes = handleSubmit((values) =>
    onSubmit({ startT: values.startT, durationSec: parseDurationMs(values) / 1000 }),
  )
  return (
    <Sheet isVisible title={t('gpx.timesTitle')} onClose={onClose}>
      <AppText color="textSecondary">{t('gpx.timesMessage', { fileName })}</AppText>
      <StartFields control={control} />
      <DurationFields control={control} />
      <Button label={t('gpx.importSession')} onPress={submitTimes} />
    </Sheet>
  )
}
