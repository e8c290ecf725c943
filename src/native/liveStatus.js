import LiveStatus from 'gustline-live-status'
import { PermissionsAndroid, Platform } from 'react-native'

import { buildAppUrl } from '../domain/appLinks'

const FIRST_API_LEVEL_WITH_PROMPT = 33

/** @type {import('../services/interfaces/device').LiveStatus} */
export const liveStatus = {
  async requestPermission() {
    if (Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_PROMPT) {
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS')
    }
    return LiveStatus.requestPermission()
  },
  show: (content) => LiveStatus.show(content),
  hide: () => LiveStatus.hide(),
  showAlert: ({ id, title, body, link }) => LiveStatus.showAlert(id, title, body, buildAppUrl(link)),
  dismissAlert: (id) => LiveStatus.dismissAlert(id),
}
