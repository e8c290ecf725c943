import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button, Card, ListRow, Screen } from '../../ui'
import { DisplayNameField } from '../../ui/accounts/DisplayNameField'
import { RiderAvatar } from '../../ui/media/RiderAvatar'
import { usePickMedia } from '../../ui/media/usePickMedia'
import { useAccountSettings } from '../../ui/settings/useAccountSettings'
import { useDiscardPrompt } from '../../ui/useDiscardPrompt'

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation()
  const [user, changeSettings] = useAccountSettings()
  const photoLabel = user.avatarMediaId ? t('settings.changePhoto') : t('settings.addPhoto')
  const { pickMedia, isPicking, sourceSheet } = usePickMedia({
    title: photoLabel,
    onPicked: ([avatarMediaId]) => changeSettings({ avatarMediaId }),
  })
  const { control, formState, handleSubmit } = useForm({ defaultValues: { displayName: user.displayName } })
  const { discardSheet, allowLeaving } = useDiscardPrompt(formState.isDirty)

  const submitForm = handleSubmit(({ displayName }) => {
    changeSettings({ displayName: displayName.trim() })
    allowLeaving()
    navigation.goBack()
  })

  return (
    <Screen title={t('settings.editProfile')} footer={<Button label={t('common.save')} onPress={submitForm} />}>
      <Card style={styles.photoCard}>
        <RiderAvatar rider={user} size={112} />
        <View style={styles.photoButtons}>
          <Button
            variant="secondary"
            size="small"
            icon="camera-outline"
            label={photoLabel}
            isLoading={isPicking}
            onPress={pickMedia}
          />
          {user.avatarMediaId && (
            <Button
              variant="dangerText"
              size="small"
              label={t('settings.removePhoto')}
              onPress={() => changeSettings({ avatarMediaId: null })}
            />
          )}
        </View>
      </Card>
      <DisplayNameField control={control} returnKeyType="done" onSubmitEditing={submitForm} />
      <Card isFlush>
        <ListRow icon="email-outline" title={user.email} subtitle={t('settings.emailHint')} />
      </Card>
      {sourceSheet}
      {discardSheet}
    </Screen>
  )
}

const styles = StyleSheet.create({
  photoCard: { alignItems: 'center', paddingTop: 24 },
  photoButtons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
})
