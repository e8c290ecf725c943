import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../styles/ThemeProvider'
import { Button } from './Button'
import { EmptyState } from './EmptyState'

/** The fallback of the error boundaries. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.screen}>
      <EmptyState title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  )
}

const createStyles = ({ colors }) => ({ screen: { flex: 1, backgroundColor: colors.background } })
