import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { getPressProps } from '../getPressProps'
import { AppText, Touchable, useStyles } from '..'
import { startSosCountdown } from '../../store/safety/sosThunks'

/** Starts the countdown. With `isLocked` it must be held, and so must the buttons that would stop the SOS. */
export function SosButton({ isLocked = false }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const startSos = () => {
    dispatch(startSosCountdown())
    navigation.navigate('Sos', { isLocked }, { pop: true })
  }
  return (
    <Touchable
      aria-label={isLocked ? t('sos.holdLabel') : t('sos.title')}
      style={styles.button}
      {...getPressProps(startSos, { isLocked })}
    >
      <AppText variant="figureSmall" color="error" maxFontSizeMultiplier={1.2} style={styles.label}>
        {t('sos.title')}
      </AppText>
      {isLocked && (
        <AppText variant="footnote" color="error" maxFontSizeMultiplier={1.2}>
          {t('sos.hold')}
        </AppText>
      )}
    </Touchable>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  button: {
    minWidth: 66,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control + 2,
    borderWidth: 2,
    borderColor: colors.error,
  },
  label: { fontSize: 22 },
})
