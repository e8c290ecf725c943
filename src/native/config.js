import { Platform } from 'react-native'
import Config from 'react-native-config'

import { version } from '../../package.json'

export function getReleaseApiUrl() {
  if (!Config.API_URL?.startsWith('https://')) {
    throw new Error(`API_URL in .env must start with https://, got "${Config.API_URL ?? ''}"`)
  }
  return Config.API_URL
}

export function createConfig(apiUrl) {
  return { apiUrl: apiUrl.replace(/\/+$/, ''), appVersion: version, deviceDescription: describeDevice() }
}

function describeDevice() {
  const { Manufacturer, Model, Release, systemName, osVersion, interfaceIdiom } = Platform.constants
  return Platform.OS === 'android'
    ? `Android ${Release}, ${Manufacturer} ${Model}`
    : `${systemName} ${osVersion}, ${interfaceIdiom}`
}
