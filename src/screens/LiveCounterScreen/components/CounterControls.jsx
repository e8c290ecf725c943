import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../../../services/ServicesContext'
import { selectIsPaused } from '../../../store/recording/recordingSlice'
import { pauseRecording, resumeRecording } from '../../../store/recording/recordingThunks'
import { AppText, Button, ConfirmSheet, Icon, Touchable, useStyles } from '../../../ui'
import { getPressProps } from '../../../ui/getPressProps'
import { useIsNarrowWindow } from '../../../ui/useIsNarrowWindow'

const UNLOCK_VIBRATION_MS = 50

export function CounterControls({ isLocked, onLockChange, onFinish }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const isPaused = useSelector(selectIsPaused)
  const isNarrow = useIsNarrowWindow()
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false)

  if (isLocked) return <UnlockControl onUnlock={() => onLockChange(false)} />
  return (
    <View style={styles.controls}>
      <Touchable aria-label={t('counter.lock')} onPress={() => onLockChange(true)} style={styles.control}>
        <Icon name="lock-outline" size={28} />
      </Touchable>
      <Button
        size="large"
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? t('counter.resume') : t('counter.pause')}
        onPress={() => dispatch(isPaused ? resumeRecording() : pauseRecording())}
        style={[styles.mainControl, isNarrow && styles.stackedControl]}
      />
      <Touchable
        aria-label={t('counter.finish')}
        onPress={() => setIsConfirmingFinish(true)}
        style={[styles.control, styles.finish]}
      >
        <Icon name="flag-checkered" size={26} />
        <AppText variant="label" maxFontSizeMultiplier={1.2}>
          {t('counter.finish')}
        </AppText>
      </Touchable>
      <ConfirmSheet
        isVisible={isConfirmingFinish}
        title={t('counter.confirmFinish.title')}
        message={t('counter.confirmFinish.message')}
        confirmLabel={t('counter.confirmFinish.confirm')}
        cancelLabel={t('counter.confirmFinish.cancel')}
        onConfirm={onFinish}
        onClose={() => setIsConfirmingFinish(false)}
      />
    </View>
  )
}

function UnlockControl({ onUnlock }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { vibration } = useServices()
  const unlockScreen = () => {
    vibration.vibrate(UNLOCK_VIBRATION_MS)
    onUnlock()
  }
  return (
    <View style={styles.controls}>
      <Button
        variant="secondary"
        size="large"
        icon="lock"
        label={t('counter.unlock')}
        {...getPressProps(unlockScreen, { isLocked: true })}
        style={styles.mainControl}
      />
    </View>
  )
}

const CONTROL_SIZE = 72

const createStyles = ({ colors, spacing, radius }) => ({
  controls: { flexDirection: 'row', gap: spacing.md - 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  control: {
    minWidth: CONTROL_SIZE - 8,
    minHeight: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  finish: { width: '27%' },
  mainControl: { flex: 1, minHeight: CONTROL_SIZE, paddingHorizontal: spacing.sm },
  stackedControl: { flexDirection: 'column', gap: 0 },
})
