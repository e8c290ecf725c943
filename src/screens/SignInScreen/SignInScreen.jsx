import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText, Button } from '../../ui'
import { AuthLayout } from '../../ui/accounts/AuthLayout'
import { SignInForm } from '../../ui/accounts/SignInForm'

export function SignInScreen({ navigation }) {
  const { t } = useTranslation()
  const footer = (
    <View style={styles.footer}>
      <AppText color="textSecondary" style={styles.question}>
        {t('auth.newHere')}
      </AppText>
      <Button
        variant="text"
        size="small"
        label={t('auth.createAnAccount')}
        onPress={() => navigation.navigate('SignUp')}
        style={styles.link}
      />
    </View>
  )
  return (
    <AuthLayout isBrand title="Gustline" message={t('auth.tagline')} footer={footer}>
      <SignInForm />
    </AuthLayout>
  )
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  question: { fontSize: 14 },
  link: { paddingHorizontal: 5 },
})
