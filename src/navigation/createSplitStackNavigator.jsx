import { createNavigatorFactory, useNavigationBuilder } from '@react-navigation/native'
import { NativeStackView } from '@react-navigation/native-stack'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Dimensions, useWindowDimensions, View } from 'react-native'
import { shallowEqual } from 'react-redux'

import { EmptyState, useStyles } from '../ui'
import { OpenDetailContext } from '../ui/openDetail'
import { ScreenVisibilityContext } from '../ui/screenVisibility'
import { assignDetailPanes, splitRoutes } from './splitRoutes'
import { createSplitStackRouter } from './splitStackRouter'

const MIN_SPLIT_WIDTH = 768

const isSplit = () => Dimensions.get('window').width >= MIN_SPLIT_WIDTH

/** A native stack that, on a wide window, shows detail screens beside their list. See `splitRoutes`. */
function SplitStackNavigator(props) {
  const { render, state, descriptors, navigation, describe } = useNavigationBuilder(createSplitStackRouter, {
    ...props,
    isSplit,
  })
  return render(<SplitStackView state={state} descriptors={descriptors} navigation={navigation} describe={describe} />)
}

function SplitStackView({ state, descriptors, navigation, describe }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isWide = useWindowDimensions().width >= MIN_SPLIT_WIDTH
  const getPane = useAssignedPanes(state.routes, (route) => descriptors[route.key].options.pane, isWide)
  const groups = splitRoutes(state.routes, getPane)
  const topGroup = groups.at(-1)
  const primaryPane = getPane(topGroup.primaryRoute)
  const hasList = isWide && primaryPane === 'list'
  const openDetail = topGroup.detailRoutes[0] ?? null
  const { emptyDetail } = descriptors[topGroup.primaryRoute.key].options
  const hasDetailPane = hasList || openDetail !== null
  const isPrimaryVisible = isWide || !hasDetailPane
  const visibleRoutes = [isPrimaryVisible && topGroup.primaryRoute, topGroup.detailRoutes.at(-1)]

  const getPaneStyles = () => {
    if (!hasDetailPane) return { primary: styles.widePane, detail: styles.hidden }
    if (!isPrimaryVisible) return { primary: styles.hidden, detail: styles.widePane }
    if (primaryPane === 'main') return { primary: styles.widePane, detail: [styles.narrowPane, styles.divider] }
    return { primary: styles.narrowPane, detail: [styles.widePane, styles.divider] }
  }
  const paneStyles = getPaneStyles()

  const renderStack = (routes) => (
    <NativeStackView
      state={{ ...state, routes, index: routes.length - 1 }}
      descriptors={provideVisibility(descriptors, routes, visibleRoutes)}
      navigation={navigation}
      describe={describe}
    />
  )

  // Covered details stay mounted, so that they keep their input.
  const detailStacks = groups
    .filter((group) => group.detailRoutes.length > 0)
    .map((group) => (
      <View key={group.primaryRoute.key} style={group === topGroup ? styles.widePane : styles.hidden}>
        {renderStack(group.detailRoutes)}
      </View>
    ))

  return (
    <View style={styles.panes}>
      <View style={paneStyles.primary}>
        <OpenDetailContext value={hasList ? openDetail : undefined}>
          {renderStack(groups.map((group) => group.primaryRoute))}
        </OpenDetailContext>
      </View>
      <View style={paneStyles.detail}>
        {detailStacks}
        {hasList && !openDetail && <EmptyState icon={emptyDetail.icon} message={t(emptyDetail.messageKey)} />}
      </View>
    </View>
  )
}

/** Returns a function from a route to its pane. See `assignDetailPanes`. */
function useAssignedPanes(routes, getDeclaredPane, isWide) {
  const [previousPanes, setPreviousPanes] = useState({})
  const panes = assignDetailPanes(routes, getDeclaredPane, { previousPanes, isWide })
  if (!shallowEqual(panes, previousPanes)) setPreviousPanes(panes)
  return (route) => panes[route.key] ?? getDeclaredPane(route)
}

function provideVisibility(descriptors, routes, visibleRoutes) {
  return Object.fromEntries(
    routes.map((route) => {
      const descriptor = descriptors[route.key]
      const render = () => (
        <ScreenVisibilityContext value={visibleRoutes.includes(route)}>{descriptor.render()}</ScreenVisibilityContext>
      )
      return [route.key, { ...descriptor, render }]
    }),
  )
}

export const createSplitStackNavigator = createNavigatorFactory(SplitStackNavigator)

const createStyles = ({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  narrowPane: { width: '38%', minWidth: 360, maxWidth: 440 },
  widePane: { flex: 1 },
  hidden: { display: 'none' },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.outline },
})
