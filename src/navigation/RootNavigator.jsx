import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native'
import { Portal } from 'react-native-paper'

import { useTheme } from '../ui'
import { ToastHost } from '../ui/ToastHost'
import { createSplitStackNavigator } from './createSplitStackNavigator'
import { MainTabs } from './MainTabs'
import { STACK_ROUTES, TAB_ROUTES } from './routes'

const Stack = createSplitStackNavigator()

export const navigationRef = createNavigationContainerRef()

export function RootNavigator() {
  const { isDark, colors } = useTheme()
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Portal.Host>
        <Stack.Navigator screenOptions={{ headerShown: false, pane: 'detail' }}>
          <Stack.Screen name="Tabs" component={MainTabs} options={getTabsOptions} />
          {STACK_ROUTES.map(({ name, component, ...options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Navigator>
        <ToastHost />
      </Portal.Host>
    </NavigationContainer>
  )
}

function getTabsOptions({ route }) {
  const selectedName = getFocusedRouteNameFromRoute(route)
  return { pane: (TAB_ROUTES.find((tab) => tab.name === selectedName) ?? TAB_ROUTES[0]).pane }
}
