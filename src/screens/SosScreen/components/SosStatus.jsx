import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectAlertedContactCount } from '../../../store/safety/contactsSlice'
import { isSosOpen } from '../../../store/safety/sosSlice'
import { selectSosPosition } from '../../../store/safety/sosSms'
import { declareSafe } from '../../../store/safety/sosThunks'
import { AppText, Banner, Button, Card, ConfirmSheet, Screen } from '../../../ui'
import { getPressProps } from '../../../ui/getPressProps'
import { LocationAccessBanner } from '../../../ui/safety/LocationAccessBanner'
import { PositionText } from '../../../ui/safety/PositionText'
import { useFormatters } from '../../../ui/useFormatters'
import { useOpenUrl } from '../../../ui/useOpenUrl'
import { AppChannels } from './AppChannels'
import { SmsChannel } from './SmsChannel'

// Mobile phones treat it as an emergency call in every country.
const EMERGENCY_NUMBER = '112'

export function SosStatus({ sos, isLocked }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDateTime } = useFormatters()
  const hasContacts = useSelector(selectAlertedContactCount) > 0
  const isSafe = sos.phase === 'safe'
  const isOpen = isSosOpen(sos)
  return (
    <Screen
      title={isOpen ? t('sos.activeTitle') : t('sos.endedTitle')}
      subtitle={t('sos.startedAt', { time: formatDateTime(sos.startT) })}
      footer={
        isOpen ? (
          <Actions isLocked={isLocked} hasLaterSos={isSafe} />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      {!isSafe && !hasContacts && (
        <Banner tone="error" title={t('sos.noContacts.title')} message={t('sos.noContacts.message')} />
      )}
      {!isSafe && <PositionCard />}
      <Card isFlush>
        <SmsChannel sos={sos} />
      </Card>
      <Card isFlush>
        <AppChannels sos={sos} />
      </Card>
    </Screen>
  )
}

function PositionCard() {
  const { t } = useTranslation()
  const position = useSelector(selectSosPosition)
  if (position) {
    return (
      <Card>
        <PositionText position={position} variant="title" />
      </Card>
    )
  }
  return (
    <>
      <Card>
        <View>
          <AppText variant="heading">{t('sos.noPosition.title')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('sos.noPosition.message')}
          </AppText>
        </View>
      </Card>
      <LocationAccessBanner />
    </>
  )
}

function Actions({ isLocked, hasLaterSos }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const openUrl = useOpenUrl()
  const [isConfirming, setIsConfirming] = useState(false)
  const safeLabel = hasLaterSos ? t('sos.later.action') : t('sos.safe.action')
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {t('sos.notRescuers')}
      </AppText>
      <Button
        variant="danger"
        icon="phone"
        label={t('sos.call', { number: EMERGENCY_NUMBER })}
        onPress={() => openUrl(`tel:${EMERGENCY_NUMBER}`)}
      />
      <Button
        variant="secondary"
        label={isLocked ? t('sos.safe.hold') : safeLabel}
        {...getPressProps(() => setIsConfirming(true), { isLocked })}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('sos.safe.title')}
        message={t('sos.safe.message')}
        confirmLabel={t('sos.safe.confirm')}
        cancelLabel={t('sos.safe.cancel')}
        onConfirm={() => dispatch(declareSafe())}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
