import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { routeRequested } from '../../store/appLinks/appLinksSlice'
import { signInWithMagicLink } from '../../store/auth/authThunks'
import { LinkProgress } from '../../ui/accounts/LinkProgress'

export function MagicLinkScreen({ navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  async function redeemLink() {
    const { shouldChoosePassword } = await dispatch(signInWithMagicLink(route.params.code))
    // The navigator has already closed this screen, unless the rider was signed in before.
    if (navigation.isFocused()) navigation.goBack()
    if (shouldChoosePassword) dispatch(routeRequested({ name: 'Password', params: { isReset: true } }))
  }

  return <LinkProgress title={t('auth.signingIn')} redeemLink={redeemLink} onClose={navigation.goBack} />
}
