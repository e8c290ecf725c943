import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Touchable, useIsScreenVisible, useStyles } from '../../../ui'
import { ScreenVisibilityContext } from '../../../ui/screenVisibility'
import { JumpsPage } from './JumpsPage'
import { LapsPage } from './LapsPage'
import { MapPage } from './MapPage'
import { NumbersPage } from './NumbersPage'

const Pages = createMaterialTopTabNavigator()

export function CounterPages({ sport, isLocked }) {
  const pages = {
    numbers: NumbersPage,
    map: MapPage,
    ...(sport.detectsJumps ? { jumps: JumpsPage } : { laps: LapsPage }),
  }
  return (
    <Pages.Navigator
      tabBarPosition="bottom"
      backBehavior="none"
      tabBar={(props) => <PageDots {...props} />}
      screenOptions={{ swipeEnabled: !isLocked }}
      screenLayout={({ children }) => <PageFrame>{children}</PageFrame>}
    >
      {Object.entries(pages).map(([name, Page]) => (
        <Pages.Screen key={name} name={name}>
          {() => <Page sport={sport} />}
        </Pages.Screen>
      ))}
    </Pages.Navigator>
  )
}

function PageFrame({ children }) {
  const styles = useStyles(createStyles)
  const isCounterVisible = useIsScreenVisible()
  const isFocused = useIsFocused()
  return (
    <ScreenVisibilityContext value={isCounterVisible && isFocused}>
      <View style={styles.page}>{children}</View>
    </ScreenVisibilityContext>
  )
}

function PageDots({ state, navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View role="tablist" style={styles.dots}>
      {state.routes.map(({ key, name }, index) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={index === state.index}
          aria-label={t(`counter.pages.${name}`)}
          onPress={() => navigation.navigate(name)}
          style={styles.dotTarget}
        >
          <View style={[styles.dot, index === state.index && styles.selectedDot]} />
        </Touchable>
      ))}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius, minTouchSize }) => ({
  page: { flex: 1, paddingHorizontal: spacing.lg },
  dots: { flexDirection: 'row', justifyContent: 'center' },
  dotTarget: { width: minTouchSize, height: minTouchSize, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: radius.chip, backgroundColor: colors.textSecondary, opacity: 0.5 },
  selectedDot: { width: 26, backgroundColor: colors.text, opacity: 1 },
})
