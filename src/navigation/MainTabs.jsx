import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { useNavigationState } from '@react-navigation/native'

import { SignedOutBanner } from '../ui/accounts/SignedOutBanner'
import { RecordingBar } from '../ui/recording/RecordingBar'
import { ScreenVisibilityContext, useIsScreenVisible } from '../ui/screenVisibility'
import { TAB_ROUTES } from './routes'
import { TabBar } from './TabBar'

const Tabs = createMaterialTopTabNavigator()

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBarPosition="bottom"
      tabBar={(props) => (
        <>
          <SignedOutBanner />
          <RecordingBar />
          <TabBar {...props} />
        </>
      )}
      screenOptions={{ swipeEnabled: false, animationEnabled: false, lazy: true }}
      screenLayout={({ route, children }) => <TabVisibility routeKey={route.key}>{children}</TabVisibility>}
    >
      {TAB_ROUTES.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name} component={tab.component} options={{ tab }} />
      ))}
    </Tabs.Navigator>
  )
}

function TabVisibility({ routeKey, children }) {
  const areTabsVisible = useIsScreenVisible()
  const isSelected = useNavigationState((state) => state.routes[state.index].key === routeKey)
  return <ScreenVisibilityContext value={areTabsVisible && isSelected}>{children}</ScreenVisibilityContext>
}
