import { useTranslation } from 'react-i18next'

import { useRequestMagicLinkMutation } from '../../store/api/generated/api'
import { Banner, Button, Card, ErrorBanner, ListRow } from '../../ui'
import { AuthLayout } from '../../ui/accounts/AuthLayout'

export function LinkSentScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { magicLinkRequest } = route.params
  const [requestMagicLink, { isLoading, isSuccess, error }] = useRequestMagicLinkMutation()
  return (
    <AuthLayout title={t('auth.linkSentTitle')} message={t('auth.linkSentMessage')}>
      <Card isFlush>
        <ListRow icon="email-fast-outline" title={magicLinkRequest.email} subtitle={t('auth.linkSentHint')} />
      </Card>
      {isSuccess && <Banner tone="success" icon="check" message={t('auth.linkSentAgain')} />}
      <ErrorBanner error={error} />
      <Button
        variant="secondary"
        label={t('auth.sendAgain')}
        isLoading={isLoading}
        onPress={() => requestMagicLink({ magicLinkRequest })}
      />
      <Button variant="text" label={t('auth.backToForm')} onPress={navigation.goBack} />
    </AuthLayout>
  )
}
