// The entry point of debug builds: the real device, the development server, and a fake store and push sender.
import '../src/native/polyfills'

import Config from 'react-native-config'

import { App } from '../src/App'
import { createNativeServices } from '../src/native/createNativeServices'
import { registerApp } from '../src/native/registerApp'
import { startRuntime } from '../src/store/runtime'
import { createFakeBilling, createFakePush } from './fakes/fakeVendors'

// The iOS Simulator shares the computer's loopback interface, and Android reaches it through `adb reverse`.
const DEFAULT_API_URL = 'http://127.0.0.1:8000'

const services = createNativeServices({
  apiUrl: Config.DEV_API_URL || DEFAULT_API_URL,
  billing: createFakeBilling(),
  push: createFakePush(),
})
registerApp({ App, startRuntime, services })
