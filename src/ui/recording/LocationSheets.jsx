import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useServices } from '../../services/ServicesContext'
import { AppText, Button, Icon, Sheet } from '..'

const DISCLOSURE_ICONS = { tracking: 'map-marker-path', duration: 'timer-outline', privacy: 'eye-outline' }

/** Says what is collected before the system's prompt does, as the app stores require for background location. */
export function LocationDisclosureSheet({ isVisible, onAccept, onClose }) {
  const { t } = useTranslation()
  return (
    <Sheet isVisible={isVisible} title={t('record.disclosure.title')} onClose={onClose}>
      {Object.entries(DISCLOSURE_ICONS).map(([key, icon]) => (
        <View key={key} style={styles.statement}>
          <Icon name={icon} color="primary" />
          <AppText style={styles.statementText}>{t(`record.disclosure.${key}`)}</AppText>
        </View>
      ))}
      <Button label={t('record.disclosure.continue')} onPress={onAccept} style={styles.firstButton} />
      <Button variant="secondary" label={t('record.disclosure.cancel')} onPress={onClose} />
    </Sheet>
  )
}

/** `permission` is denied, approximate or disabled. */
export function LocationProblemSheet({ isVisible, permission, onAddManualSession, onClose }) {
  const { t } = useTranslation()
  const { linking } = useServices()
  const closeAndRun = (action) => () => {
    onClose()
    action()
  }
  return (
    <Sheet isVisible={isVisible} title={t(`record.problem.${permission}.title`)} onClose={onClose}>
      <AppText color="textSecondary">{t(`record.problem.${permission}.message`)}</AppText>
      <Button
        icon="cog-outline"
        label={t('record.problem.openSettings')}
        onPress={closeAndRun(linking.openSettings)}
        style={styles.firstButton}
      />
      <Button
        variant="secondary"
        icon="pencil-plus-outline"
        label={t('record.addManual')}
        onPress={closeAndRun(onAddManualSession)}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: 12 },
  statementText: { flex: 1 },
  firstButton: { marginTop: 8 },
})
