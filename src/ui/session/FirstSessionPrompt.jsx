import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button, EmptyState } from '..'

/** The empty state of a rider without sessions. `children` are further actions. */
export function FirstSessionPrompt({ children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState title={t('logbook.emptyTitle')} message={t('logbook.emptyMessage')}>
      <Button
        icon="play"
        label={t('logbook.startFirstSession')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Record' }, { pop: true })}
      />
      {children}
    </EmptyState>
  )
}
