import { useEffect, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { StatusBar, StyleSheet, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as ReduxProvider, useSelector } from 'react-redux'

import { createI18n } from './i18n/i18n'
import { RootNavigator } from './navigation/RootNavigator'
import { ServicesContext } from './services/ServicesContext'
import { selectUser } from './store/auth/authSlice'
import { startRuntime } from './store/runtime'
import { ThemeProvider } from './styles/ThemeProvider'
import { CrashScreen } from './ui/CrashScreen'

/** @param {{ services: import('./services/interfaces/services').Services }} props */
export function App({ services }) {
  const [{ runtime, error }, setStartup] = useState({})
  useEffect(() => {
    if (error) return
    startRuntime(services).then(
      (startedRuntime) => setStartup({ runtime: startedRuntime }),
      (startupError) => setStartup({ error: startupError }),
    )
  }, [services, error])

  if (error) {
    return (
      <I18nextProvider i18n={createI18n(services.locale.getLanguageTags())}>
        <CrashScreen resetErrorBoundary={() => setStartup({})} />
      </I18nextProvider>
    )
  }
  if (!runtime) return null
  return (
    <ServicesContext value={services}>
      <ReduxProvider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <ThemedApp />
        </I18nextProvider>
      </ReduxProvider>
    </ServicesContext>
  )
}

function ThemedApp() {
  const systemScheme = useColorScheme()
  const appearance = useSelector((state) => selectUser(state)?.appearance ?? 'system')
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark'
  return (
    <ThemeProvider scheme={isDark ? 'dark' : 'light'}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <RootNavigator />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeProvider>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
