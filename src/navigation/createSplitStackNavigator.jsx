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
  const { primaryRoutes, detailRoutes } = isWide
    ? splitRoutes(state.routes, getPane)
    : { primaryRoutes: state.routes, detailRoutes: [] }
  const hasList = isWide && getPane(primaryRoutes.at(-1)) === 'list'

  const renderStack = (routes) => (
    <NativeStackView
      state={{ ...state, routes, index: routes.length - 1 }}
      descriptors={provideVisibility(descriptors, routes)}
      navigation={navigation}
      describe={describe}
    />
  )

  return render(
    <View style={styles.panes}>
      <View style={hasList ? styles.narrowPane : styles.widePane}>
        <OpenDetailContext value={hasList ? (detailRoutes[0] ?? null) : undefined}>{renderStack(primaryRoutes)}</OpenDetailContext>
      </View>
      {(hasList || detailRoutes.length > 0) && (
        <View style={[hasList ? styles.widePane : styles.narrowPane, styles.detailPane]}>
          {detailRoutes.length > 0 ? renderStack(detailRoutes) : <EmptyState icon="gesture-tap" message={t('common.selectItem')} />}
        </View>
      )}
    </View>,
  )
}

function provideVisibility(descriptors, routes) {
  return Object.fromEntries(
    routes.map((route) => {
      const descriptor = descriptors[route.key]
      const render = () => (
        <ScreenVisibilityContext value={route === routes.at(-1)}>{descriptor.render()}</ScreenVisibilityContext>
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
  detailPane: { borderLeftWidth: 1, borderLeftColor: colors.outline },
})
