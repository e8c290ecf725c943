import { usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { getSport } from '../../domain/sports'
import { selectRecordingSession } from '../../store/recording/recordingSlice'
import { finishRecording } from '../../store/recording/recordingThunks'
import { Button, EmptyState, Screen, useIsScreenVisible, useStyles, useToast } from '../../ui'
import { ScreenVisibilityContext } from '../../ui/screenVisibility'
import { useIsAppActive } from '../../ui/useIsAppActive'
import { useKeepAwake } from '../../ui/useKeepAwake'
import { CounterBanners } from './components/CounterBanners'
import { CounterControls } from './components/CounterControls'
import { CounterHeader } from './components/CounterHeader'
import { CounterPages } from './components/CounterPages'

export function LiveCounterScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const toast = useToast()
  const session = useSelector(selectRecordingSession)
  const [isFinishing, setIsFinishing] = useState(false)

  const finishRide = async () => {
    setIsFinishing(true)
    const sessionId = await dispatch(finishRecording())
    if (sessionId) return navigation.replace('SessionSave', { sessionId })
    setIsFinishing(false)
    toast.showError({ code: 'storage' })
  }

  if (session) return <Counter sport={getSport(session.sportId)} onFinish={finishRide} />
  if (isFinishing) return null
  return (
    <Screen title={t('counter.title')}>
      <EmptyState message={t('counter.noRide')}>
        <Button label={t('counter.goToRecord')} onPress={() => navigation.popTo('Tabs', { screen: 'Record' })} />
      </EmptyState>
    </Screen>
  )
}

function Counter({ sport, onFinish }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const isScreenVisible = useIsScreenVisible()
  const isAppActive = useIsAppActive()
  const [isLocked, setIsLocked] = useState(false)

  // Water on the screen's edge can trigger the system's back gesture.
  usePreventRemove(isLocked, () => {})
  useKeepAwake(isScreenVisible)

  const safeArea = {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  }
  return (
    <ScreenVisibilityContext value={isScreenVisible && isAppActive}>
      <View style={[styles.screen, safeArea]}>
        <View style={styles.column}>
          <CounterHeader sport={sport} isLocked={isLocked} />
          <View style={styles.body} pointerEvents={isLocked ? 'none' : 'auto'}>
            <CounterBanners />
            <CounterPages sport={sport} isLocked={isLocked} />
          </View>
          <CounterControls isLocked={isLocked} onLockChange={setIsLocked} onFinish={onFinish} />
        </View>
      </View>
    </ScreenVisibilityContext>
  )
}

const createStyles = ({ maxContentWidth }) => ({
  screen: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: maxContentWidth, alignSelf: 'center' },
  body: { flex: 1 },
})
