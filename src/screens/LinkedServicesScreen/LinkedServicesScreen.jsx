import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../services/ServicesContext'
import {
  useBeginServiceLinkMutation,
  useCompleteServiceLinkMutation,
  useDisconnectServiceMutation,
  useListLinkedServicesQuery,
} from '../../store/api/generated/api'
import {
  AppText,
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  ErrorState,
  ListRow,
  Screen,
  Skeleton,
  useToast,
} from '../../ui'

/** The browser returns here with the route parameter `ticket` once the rider has given their consent. */
export function LinkedServicesScreen({ route, navigation }) {
  const ticket = route.params?.ticket
  const { t } = useTranslation()
  const { showError } = useToast()
  const { data, error, refetch } = useListLinkedServicesQuery(undefined, { refetchOnMountOrArgChange: true })
  const [completeLink] = useCompleteServiceLinkMutation()

  useEffect(() => {
    if (!ticket) return
    navigation.setParams({ ticket: undefined })
    completeLink({ linkCompletion: { ticket } }).unwrap().catch(showError)
  }, [ticket, navigation, completeLink, showError])

  return (
    <Screen title={t('linkedServices.title')}>
      {!data && (error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[48, 140]} />)}
      {data?.items.length === 0 && <EmptyState icon="link-variant-off" message={t('linkedServices.noneOffered')} />}
      {data?.items.length > 0 && (
        <>
          <AppText color="textSecondary">{t('linkedServices.explanation')}</AppText>
          <Card isFlush>
            {data.items.map((service) => (
              <ServiceRow key={service.provider} service={service} />
            ))}
          </Card>
        </>
      )}
    </Screen>
  )
}

function ServiceRow({ service: { provider, name, isConnected } }) {
  const { t } = useTranslation()
  const { linking } = useServices()
  const { showError } = useToast()
  const [beginLink, { isLoading }] = useBeginServiceLinkMutation()
  const [disconnectService] = useDisconnectServiceMutation()
  const [isConfirming, setIsConfirming] = useState(false)
  const openConsentPage = () =>
    beginLink({ provider })
      .unwrap()
      .then(({ url }) => linking.openUrl(url))
      .catch(showError)
  const button = isConnected ? (
    <Button
      variant="secondary"
      size="small"
      label={t('linkedServices.disconnect')}
      onPress={() => setIsConfirming(true)}
    />
  ) : (
    <Button
      variant="filled"
      size="small"
      label={t('linkedServices.connect')}
      isLoading={isLoading}
      onPress={openConsentPage}
    />
  )
  return (
    <>
      <ListRow
        icon={isConnected ? 'check-circle' : 'link-variant'}
        title={name}
        subtitle={isConnected ? t('linkedServices.connected') : t('linkedServices.notConnected')}
        trailing={button}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('linkedServices.disconnectTitle', { name })}
        message={t('linkedServices.disconnectMessage')}
        confirmLabel={t('linkedServices.disconnect')}
        onConfirm={() => disconnectService({ provider }).unwrap().catch(showError)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
