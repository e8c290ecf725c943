import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useGetLegalLinksQuery } from '../../store/api/generated/api'
import { AppText, Button } from '..'
import { useOpenUrl } from '../useOpenUrl'

/** Links to the pages that the operator has set, under `introduction`. Without any it shows nothing. */
export function LegalLinks({ introduction }) {
  const { t } = useTranslation()
  const openUrl = useOpenUrl()
  const { termsUrl, privacyUrl } = useGetLegalLinksQuery().data ?? {}
  if (!termsUrl && !privacyUrl) return null
  const renderLink = (label, url) =>
    url && <Button role="link" variant="text" size="small" label={label} onPress={() => openUrl(url)} />
  return (
    <View>
      {introduction && (
        <AppText variant="caption" color="textSecondary" style={styles.introduction}>
          {introduction}
        </AppText>
      )}
      <View style={styles.links}>
        {renderLink(t('auth.terms'), termsUrl)}
        {renderLink(t('auth.privacy'), privacyUrl)}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  introduction: { textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
})
