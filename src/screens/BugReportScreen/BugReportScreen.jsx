import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useServices } from '../../services/ServicesContext'
import fieldLimits from '../../store/api/generated/fieldLimits.json'
import { queueBugReport } from '../../store/bugReports/bugReportQueue'
import { AppText, Button, Card, EmptyState, FormTextField, ListRow, Screen } from '../../ui'
import { FormError, setFormError } from '../../ui/FormError'
import { PhotoPicker } from '../../ui/media/PhotoPicker'
import { useDiscardPrompt } from '../../ui/useDiscardPrompt'

const MAX_SCREENSHOT_COUNT = fieldLimits.BugReportRequest.screenshotIds.maxItems

export function BugReportScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { config, networkStatus } = useServices()
  const form = useForm({ defaultValues: { text: '', screenshotIds: [] } })
  const { control, formState } = form
  const { field: screenshotIds } = useController({ control, name: 'screenshotIds' })
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState
  const { discardSheet } = useDiscardPrompt(isDirty && !isSubmitSuccessful)

  const submitForm = form.handleSubmit((report) =>
    dispatch(queueBugReport(report)).catch(() => setFormError(t, form, { code: 'storage' })),
  )

  if (isSubmitSuccessful) {
    const message = networkStatus.isOnline() ? t('bugReport.sent') : t('bugReport.queued')
    return (
      <Screen title={t('bugReport.title')}>
        <EmptyState icon="check" title={t('bugReport.thanks')} message={message}>
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    )
  }
  return (
    <Screen
      title={t('bugReport.title')}
      footer={<Button label={t('bugReport.send')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <AppText color="textSecondary">{t('bugReport.introduction')}</AppText>
      <FormTextField
        multiline
        control={control}
        name="text"
        schema="BugReportRequest"
        isRequired
        label={t('bugReport.text')}
      />
      <Card title={t('bugReport.screenshots')}>
        <PhotoPicker
          isLibraryOnly
          photoIds={screenshotIds.value}
          onChange={screenshotIds.onChange}
          maxCount={MAX_SCREENSHOT_COUNT}
          label={t('bugReport.addScreenshots')}
        />
      </Card>
      <Card isFlush>
        <ListRow
          icon="cellphone-information"
          title={t('bugReport.included')}
          subtitle={`Gustline ${config.appVersion} · ${config.deviceDescription}`}
        />
      </Card>
      <FormError control={control} />
      {discardSheet}
    </Screen>
  )
}
