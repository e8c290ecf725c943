import { createNavigatorFactory, useNavigationBuilder } from '@react-navigation/native'
import { NativeStackView } from '@react-navigation/native-stack'
import { useTranslation } from 'react-i18next'
import { Dimensions, useWindowDimensions, View } from 'react-native'

import { EmptyState, useStyles } from '../ui'
import { OpenDetailContext } from '../ui/openDetail'
import { ScreenVisibilityContext } from '../ui/screenVisibility'
import { splitRoutes } from './splitRoutes'
import { createSplitStackRouter } from './splitStackRouter'

const MIN_SPLIT_WIDTH = 768

const isSplit = () => Dimensions.get('window').width >= MIN_SPLIT_WIDTH

/** A native stack that, on a wide window, shows detail screens beside their list. See `splitRoutes`. */
function SplitStackNavigator(props) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isWide = useWindowDimensions().width >= MIN_SPLIT_WIDTH
  const { state, descriptors, navigation, describe, render } = useNavigationBuilder(createSplitStackRouter, {
    ...props,
    isSplit,
  })
  const getPane = (route) => descriptors[route.key].options.pane
  const groups = splitRoutes(state.routes, (route) => (isWide ? getPane(route) : 'main'))
  const topGroup = groups.at(-1)
  const primaryPane = getPane(topGroup.primaryRoute)
  const hasList = isWide && primaryPane === 'list'
  const openDetail = topGroup.detailRoutes[0] ?? null
  const hasDetailPane = hasList || openDetail !== null
  const isDetailPaneWide = hasDetailPane && primaryPane !== 'main'
  const visibleRoutes = [topGroup.primaryRoute, topGroup.detailRoutes.at(-1)]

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

  return render(
    <View style={styles.panes}>
      <View style={isDetailPaneWide ? styles.narrowPane : styles.widePane}>
        <OpenDetailContext value={hasList ? openDetail : undefined}>
          {renderStack(groups.map((group) => group.primaryRoute))}
        </OpenDetailContext>
      </View>
      <View
        style={[
          isDetailPaneWide ? styles.widePane : styles.narrowPane,
          hasDetailPane ? styles.detailPane : styles.hidden,
        ]}
      >
        {detailStacks}
        {hasList && !openDetail && <EmptyState icon="gesture-tap" message={t('common.selectItem')} />}
      </View>
    </View>,
  )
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
  detailPane: { borderLeftWidth: 1, borderLeftColor: colors.outline },
})
