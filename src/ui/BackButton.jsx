import { useNavigation, useRoute } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { IconButton } from './IconButton'

/** Closes this screen and, in a split view, the details that are open beside it. */
export function BackButton({ variant = 'plain' }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const route = useRoute()
  const closeScreen = () => {
    const { routes } = navigation.getState()
    navigation.pop(routes.length - routes.findIndex(({ key }) => key === route.key))
  }
  return <IconButton variant={variant} icon="arrow-left" label={t('common.back')} onPress={closeScreen} />
}
