import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useListLinkedServicesQuery } from '../../../store/api/generated/api'
import { sendSessionToService } from '../../../store/linkedServices/sendSessionToService'
import { useToast } from '../../../ui'

/** Returns a menu action for each fitness platform on offer. One that is not connected leads to its setting. */
export function useSendActions(session) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { showMessage, showError } = useToast()
  const services = useListLinkedServicesQuery(undefined, { skip: session.pointCount === 0 }).data?.items ?? []

  const sendSession = async ({ provider, name }) => {
    showMessage(t('linkedServices.sending', { name }))
    const { wasSentBefore } = await dispatch(sendSessionToService({ sessionId: session.id, provider }))
    showMessage(wasSentBefore ? t('linkedServices.sentBefore', { name }) : t('linkedServices.sent', { name }))
  }

  return services.map((service) => ({
    icon: 'cloud-upload-outline',
    title: t('linkedServices.sendTo', { name: service.name }),
    subtitle: service.isConnected ? undefined : t('linkedServices.notConnected'),
    onPress: () =>
      service.isConnected ? sendSession(service).catch(showError) : navigation.navigate('LinkedServices'),
  }))
}
