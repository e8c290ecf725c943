import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { useDeleteAccountMutation } from '../../store/api/generated/api'
import { accountDeleted, selectUser } from '../../store/auth/authSlice'
import { AppText, Banner, Button, Card, ErrorBanner, Icon, ListRow, Screen, TextField } from '../../ui'

const ICONS_BY_CONSEQUENCE = { sessions: 'map-marker-path', community: 'message-outline', alerts: 'bell-outline' }

export function DeleteAccountScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const user = useSelector(selectUser)
  const [typedText, setTypedText] = useState('')
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation()
  const word = t('deleteAccount.word')

  const confirmDeletion = async () => {
    const result = await deleteAccount()
    if (!result.error) dispatch(accountDeleted(user.id))
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        variant="danger"
        label={t('deleteAccount.confirm')}
        disabled={typedText.trim().toUpperCase() !== word}
        isLoading={isLoading}
        onPress={confirmDeletion}
      />
    </>
  )
  return (
    <Screen title={t('deleteAccount.title')} footer={footer}>
      <AppText color="textSecondary">{t('deleteAccount.introduction', { email: user.email })}</AppText>
      <Card isFlush title={t('deleteAccount.consequencesTitle')}>
        {Object.entries(ICONS_BY_CONSEQUENCE).map(([consequence, icon]) => (
          <ListRow
            key={consequence}
            leading={<Icon name={icon} color="error" />}
            title={t(`deleteAccount.consequences.${consequence}`)}
          />
        ))}
      </Card>
      <Banner icon="export-variant" message={t('deleteAccount.advice')} />
      <TextField
        label={t('deleteAccount.typeWord', { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
    </Screen>
  )
}
