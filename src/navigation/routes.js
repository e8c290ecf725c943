import { AboutScreen } from '../screens/AboutScreen/AboutScreen'
import { AddMembersScreen } from '../screens/AddMembersScreen/AddMembersScreen'
import { BlockedRidersScreen } from '../screens/BlockedRidersScreen/BlockedRidersScreen'
import { BugReportScreen } from '../screens/BugReportScreen/BugReportScreen'
import { BugReportsScreen } from '../screens/BugReportsScreen/BugReportsScreen'
import { CoastlineLicenseScreen } from '../screens/CoastlineLicenseScreen/CoastlineLicenseScreen'
import { CommentsScreen } from '../screens/CommentsScreen/CommentsScreen'
import { ContactRiderScreen } from '../screens/ContactRiderScreen/ContactRiderScreen'
import { ConversationInfoScreen } from '../screens/ConversationInfoScreen/ConversationInfoScreen'
import { ConversationScreen } from '../screens/ConversationScreen/ConversationScreen'
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen/DeleteAccountScreen'
import { EditProfileScreen } from '../screens/EditProfileScreen/EditProfileScreen'
import { EditSessionScreen } from '../screens/EditSessionScreen/EditSessionScreen'
import { EmergencyContactScreen } from '../screens/EmergencyContactScreen/EmergencyContactScreen'
import { FeedScreen } from '../screens/FeedScreen/FeedScreen'
import { FollowRequestsScreen } from '../screens/FollowRequestsScreen/FollowRequestsScreen'
import { HomeRegionScreen } from '../screens/HomeRegionScreen/HomeRegionScreen'
import { GpxImportScreen } from '../screens/GpxImportScreen/GpxImportScreen'
import { LinkedServicesScreen } from '../screens/LinkedServicesScreen/LinkedServicesScreen'
import { LiveCounterScreen } from '../screens/LiveCounterScreen/LiveCounterScreen'
import { LiveRideScreen } from '../screens/LiveRideScreen/LiveRideScreen'
import { ManualSessionScreen } from '../screens/ManualSessionScreen/ManualSessionScreen'
import { MapScreen } from '../screens/MapScreen/MapScreen'
import { MediaViewerScreen } from '../screens/MediaViewerScreen/MediaViewerScreen'
import { MergeSessionScreen } from '../screens/MergeSessionScreen/MergeSessionScreen'
import { MessagesScreen } from '../screens/MessagesScreen/MessagesScreen'
import { ModerationScreen } from '../screens/ModerationScreen/ModerationScreen'
import { MySessionsScreen } from '../screens/MySessionsScreen/MySessionsScreen'
import { NewGroupScreen } from '../screens/NewGroupScreen/NewGroupScreen'
import { NewMessageScreen } from '../screens/NewMessageScreen/NewMessageScreen'
import { NotificationSettingsScreen } from '../screens/NotificationSettingsScreen/NotificationSettingsScreen'
import { NotificationsScreen } from '../screens/NotificationsScreen/NotificationsScreen'
import { PasswordScreen } from '../screens/PasswordScreen/PasswordScreen'
import { RecordScreen } from '../screens/RecordScreen/RecordScreen'
import { RiderConnectionsScreen } from '../screens/RiderConnectionsScreen/RiderConnectionsScreen'
import { RiderProfileScreen } from '../screens/RiderProfileScreen/RiderProfileScreen'
import { RiderSearchScreen } from '../screens/RiderSearchScreen/RiderSearchScreen'
import { SessionDetailScreen } from '../screens/SessionDetailScreen/SessionDetailScreen'
import { SessionSaveScreen } from '../screens/SessionSaveScreen/SessionSaveScreen'
import { SettingsScreen } from '../screens/SettingsScreen/SettingsScreen'
import { SplitSessionScreen } from '../screens/SplitSessionScreen/SplitSessionScreen'
import { SportSettingsScreen } from '../screens/SportSettingsScreen/SportSettingsScreen'
import { StatsScreen } from '../screens/StatsScreen/StatsScreen'
import { TrimSessionScreen } from '../screens/TrimSessionScreen/TrimSessionScreen'
import { UnitSettingsScreen } from '../screens/UnitSettingsScreen/UnitSettingsScreen'
import { VerifyEmailScreen } from '../screens/VerifyEmailScreen/VerifyEmailScreen'
import { YouScreen } from '../screens/YouScreen/YouScreen'
import { selectUnreadMessageCount } from '../store/messages/conversationsSlice'
import { SpotDetailScreen } from '../screens/SpotDetailScreen/SpotDetailScreen'
import { SpotFinderScreen } from '../screens/SpotFinderScreen/SpotFinderScreen'
import { SpotReviewScreen } from '../screens/SpotReviewScreen/SpotReviewScreen'
import { SpotReviewsScreen } from '../screens/SpotReviewsScreen/SpotReviewsScreen'
import { SpotAlertsScreen } from '../screens/SpotAlertsScreen/SpotAlertsScreen'
import { StationDetailScreen } from '../screens/StationDetailScreen/StationDetailScreen'
import { PaywallScreen } from '../screens/PaywallScreen/PaywallScreen'
import { SafetyScreen } from '../screens/SafetyScreen/SafetyScreen'
import { SosScreen } from '../screens/SosScreen/SosScreen'

// The `emptyDetail` of a `list` route fills the detail pane while no detail is open.
const NO_OPEN_SESSION = { icon: 'map-marker-path', messageKey: 'common.emptyDetail.session' }
const NO_OPEN_CONVERSATION = { icon: 'message-outline', messageKey: 'common.emptyDetail.conversation' }
const NO_OPEN_SECTION = { icon: 'gesture-tap', messageKey: 'common.emptyDetail.section' }

/**
 * The tabs, in order. `pane` is explained in `splitRoutes.js`; `selectBadgeCount` is an optional selector.
 */
export const TAB_ROUTES = [
  {
    name: 'Feed',
    component: FeedScreen,
    labelKey: 'tabs.feed',
    icon: 'home',
    pane: 'list',
    emptyDetail: NO_OPEN_SESSION,
  },
  { name: 'Map', component: MapScreen, labelKey: 'tabs.map', icon: 'map', pane: 'main' },
  { name: 'Record', component: RecordScreen, labelKey: 'tabs.record', icon: 'record-circle-outline', pane: 'sidebar' },
  {
    name: 'Messages',
    component: MessagesScreen,
    labelKey: 'tabs.messages',
    icon: 'message',
    pane: 'list',
    emptyDetail: NO_OPEN_CONVERSATION,
    selectBadgeCount: selectUnreadMessageCount,
  },
  {
    name: 'You',
    component: YouScreen,
    labelKey: 'tabs.you',
    icon: 'account-circle',
    pane: 'list',
    emptyDetail: NO_OPEN_SECTION,
  },
]

/** The screens of a signed-in rider. `pane` defaults to `detail`; other keys are screen options. */
export const STACK_ROUTES = [
  { name: 'MediaViewer', component: MediaViewerScreen, pane: 'main', animation: 'fade' },
  {
    name: 'LiveCounter',
    component: LiveCounterScreen,
    pane: 'main',
    animation: 'slide_from_bottom',
    gestureEnabled: false,
  },
  { name: 'Safety', component: SafetyScreen },
  { name: 'EmergencyContact', component: EmergencyContactScreen },
  { name: 'ContactRider', component: ContactRiderScreen },
  { name: 'Sos', component: SosScreen, pane: 'main', animation: 'fade', gestureEnabled: false },
  { name: 'LiveRide', component: LiveRideScreen },
  { name: 'SessionSave', component: SessionSaveScreen, pane: 'main' },
  { name: 'ManualSession', component: ManualSessionScreen },
  { name: 'MySessions', component: MySessionsScreen, pane: 'list', emptyDetail: NO_OPEN_SESSION },
  { name: 'GpxImport', component: GpxImportScreen },
  { name: 'Stats', component: StatsScreen },
  { name: 'SessionDetail', component: SessionDetailScreen },
  { name: 'EditSession', component: EditSessionScreen },
  { name: 'TrimSession', component: TrimSessionScreen },
  { name: 'SplitSession', component: SplitSessionScreen },
  { name: 'MergeSession', component: MergeSessionScreen },
  { name: 'Settings', component: SettingsScreen, pane: 'list', emptyDetail: NO_OPEN_SECTION },
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'SportSettings', component: SportSettingsScreen },
  { name: 'HomeRegion', component: HomeRegionScreen },
  { name: 'UnitSettings', component: UnitSettingsScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
  { name: 'Password', component: PasswordScreen },
  { name: 'VerifyEmail', component: VerifyEmailScreen, pane: 'main' },
  { name: 'About', component: AboutScreen },
  { name: 'CoastlineLicense', component: CoastlineLicenseScreen },
  { name: 'BugReport', component: BugReportScreen },
  { name: 'BugReports', component: BugReportsScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'RiderSearch', component: RiderSearchScreen },
  { name: 'RiderProfile', component: RiderProfileScreen },
  { name: 'RiderConnections', component: RiderConnectionsScreen },
  { name: 'FollowRequests', component: FollowRequestsScreen },
  { name: 'BlockedRiders', component: BlockedRidersScreen },
  { name: 'Comments', component: CommentsScreen },
  { name: 'Moderation', component: ModerationScreen },
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'Conversation', component: ConversationScreen },
  { name: 'ConversationInfo', component: ConversationInfoScreen },
  { name: 'NewMessage', component: NewMessageScreen },
  { name: 'NewGroup', component: NewGroupScreen },
  { name: 'AddMembers', component: AddMembersScreen },
  { name: 'SpotFinder', component: SpotFinderScreen },
  { name: 'SpotDetail', component: SpotDetailScreen },
  { name: 'SpotReview', component: SpotReviewScreen },
  { name: 'SpotReviews', component: SpotReviewsScreen },
  { name: 'SpotAlerts', component: SpotAlertsScreen },
  { name: 'StationDetail', component: StationDetailScreen },
  { name: 'Paywall', component: PaywallScreen },
  { name: 'LinkedServices', component: LinkedServicesScreen },
]
