import { LiveCounterScreen } from '../screens/LiveCounterScreen/LiveCounterScreen'
import { ManualSessionScreen } from '../screens/ManualSessionScreen/ManualSessionScreen'
import { MediaViewerScreen } from '../screens/MediaViewerScreen/MediaViewerScreen'
import { RecordScreen } from '../screens/RecordScreen/RecordScreen'
import { SessionSaveScreen } from '../screens/SessionSaveScreen/SessionSaveScreen'
import { YouScreen } from '../screens/YouScreen/YouScreen'

/**
 * The tabs, in order. `pane` is explained in `splitRoutes.js`; `selectBadgeCount` is an optional selector.
 * For example `{ name: 'Feed', component: FeedScreen, labelKey: 'tabs.feed', icon: 'home', pane: 'list' }`.
 */
export const TAB_ROUTES = [
  { name: 'Record', component: RecordScreen, labelKey: 'tabs.record', icon: 'record-circle-outline', pane: 'main' },
  { name: 'You', component: YouScreen, labelKey: 'tabs.you', icon: 'account-circle', pane: 'list' },
]

/** The screens of a signed-in rider. `pane` defaults to `detail`; other keys are native-stack options. */
export const STACK_ROUTES = [
  { name: 'MediaViewer', component: MediaViewerScreen, pane: 'main', animation: 'fade' },
  {
    name: 'LiveCounter',
    component: LiveCounterScreen,
    pane: 'main',
    animation: 'slide_from_bottom',
    gestureEnabled: false,
  },
  { name: 'SessionSave', component: SessionSaveScreen },
  { name: 'ManualSession', component: ManualSessionScreen },
]
