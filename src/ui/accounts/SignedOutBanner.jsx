import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsTokenRevoked } from '../../store/auth/authSlice'
import { Banner } from '..'

/** Shows while the server refuses the rider's token, and leads to the sign-in form. */
export function SignedOutBanner() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!useSelector(selectIsTokenRevoked)) return null
  return (
    <Banner
      icon="account-alert-outline"
      title={t('auth.signedOutTitle')}
      message={t('auth.signedOutMessage')}
      onPress={() => navigation.navigate('Reauthenticate')}
      style={styles.banner}
    />
  )
}

const styles = StyleSheet.create({ banner: { margin: 8 } })
