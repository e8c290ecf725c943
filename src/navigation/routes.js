import { MediaViewerScreen } from '../screens/MediaViewerScreen/MediaViewerScreen'
import { YouScreen } from '../screens/YouScreen/YouScreen'

/**
 * The tabs, in order. `pane` is explained in `splitRoutes.js`; `selectBadgeCount` is an optional selector.
 * For example `{ name: 'Feed', component: FeedScreen, labelKey: 'tabs.feed', icon: 'home', pane: 'list' }`.
 */
export const TAB_ROUTES = [
  { name: 'You', component: YouScreen, labelKey: 'tabs.you', icon: 'account-circle', pane: 'list' },
]

/** The screens of a signed-in rider. `pane` defaults to `detail`; other keys are native-stack options. */
export const STACK_ROUTES = [{ name: 'MediaViewer', component: MediaViewerScreen, pane: 'main', animation: 'fade' }]
