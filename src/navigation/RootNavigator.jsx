import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native'
import { Portal } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { selectIsTokenRevoked, selectUser, selectUserId } from '../store/auth/authSlice'
import { useTheme } from '../ui'
import { ToastHost } from '../ui/ToastHost'
import { ONBOARDING_ROUTES, SIGN_IN_STEP_ROUTES, SIGNED_OUT_ROUTES } from './accountRoutes'
import { createSplitStackNavigator } from './createSplitStackNavigator'
import { MainTabs } from './MainTabs'
import { STACK_ROUTES, TAB_ROUTES } from './routes'
import { useAppLinks } from './useAppLinks'
import { useToastDismissal } from './useToastDismissal'

const Stack = createSplitStackNavigator()

export const navigationRef = createNavigationContainerRef()

export function RootNavigator() {
  const { isDark, colors } = useTheme()
  const userId = useSelector(selectUserId)
  const isOnboarded = useSelector((state) => selectUser(state)?.isOnboarded)
  const isTokenRevoked = useSelector(selectIsTokenRevoked)
  const dismissCoveredToast = useToastDismissal()
  useAppLinks(navigationRef)
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  // A group's open screens close when its `navigationKey` changes.
  return (
    <NavigationContainer
      ref={navigationRef}
      onStateChange={dismissCoveredToast}
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Portal.Host>
        <Stack.Navigator isDetailRoute={isDetailRoute} screenOptions={{ headerShown: false, pane: 'detail' }}>
          <Stack.Group navigationKey={userId ?? 'signedOut'}>{renderRootScreens({ userId, isOnboarded })}</Stack.Group>
          <Stack.Group navigationKey={`${userId} ${isTokenRevoked}`}>{renderScreens(SIGN_IN_STEP_ROUTES)}</Stack.Group>
        </Stack.Navigator>
        <ToastHost />
      </Portal.Host>
    </NavigationContainer>
  )
}

function renderRootScreens({ userId, isOnboarded }) {
  if (!userId) return renderScreens(SIGNED_OUT_ROUTES)
  if (!isOnboarded) return renderScreens(ONBOARDING_ROUTES)
  return (
    <>
      <Stack.Screen name="Tabs" component={MainTabs} options={getTabsOptions} />
      {renderScreens(STACK_ROUTES)}
    </>
  )
}

function renderScreens(routes) {
  return routes.map(({ name, component, getId, ...options }) => (
    <Stack.Screen key={name} name={name} component={component} getId={getId} options={options} />
  ))
}

function isDetailRoute({ name }) {
  return STACK_ROUTES.some((route) => route.name === name && !route.pane)
}

function getTabsOptions({ route }) {
  const selectedName = getFocusedRouteNameFromRoute(route)
  const { pane, emptyDetail } = TAB_ROUTES.find((tab) => tab.name === selectedName) ?? TAB_ROUTES[0]
  return { pane, emptyDetail }
}
