import { useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../../../services/ServicesContext'
import { selectAlertedContactCount } from '../../../store/safety/contactsSlice'
import { getRemainingSec } from '../../../store/safety/sosSlice'
import { cancelSosCountdown } from '../../../store/safety/sosThunks'
import { AppText, Button, Screen, useStyles } from '../../../ui'
import { getPressProps } from '../../../ui/getPressProps'

const DISC_SIZE = 200

export function SosCountdown({ sos, isLocked }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const { clock } = useServices()
  const remainingSec = useSyncExternalStore(clock.onTick, () => getRemainingSec(sos, clock.now()))
  const contactCount = useSelector(selectAlertedContactCount)
  const cancelButton = (
    <Button
      variant="secondary"
      size="large"
      label={isLocked ? t('sos.countdown.holdToCancel') : t('sos.countdown.cancel')}
      style={styles.cancel}
      {...getPressProps(() => dispatch(cancelSosCountdown()), { isLocked })}
    />
  )
  return (
    <Screen hasBackButton={false} title={t('sos.title')} footer={cancelButton}>
      <View style={styles.content}>
        <View style={styles.disc} role="timer" aria-live="assertive">
          <AppText variant="figureLarge" color="onLive" allowFontScaling={false} style={styles.seconds}>
            {remainingSec}
          </AppText>
        </View>
        <AppText variant="title" style={styles.text}>
          {contactCount > 0 ? t('sos.countdown.title', { count: contactCount }) : t('sos.noContacts.title')}
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {contactCount > 0 ? t('sos.notRescuers') : t('sos.countdown.noContacts')}
        </AppText>
      </View>
    </Screen>
  )
}

const createStyles = ({ colors, spacing }) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    marginBottom: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.live,
  },
  seconds: { fontSize: 140, lineHeight: 160 },
  text: { textAlign: 'center' },
  cancel: { minHeight: 88 },
})
