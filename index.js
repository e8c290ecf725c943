// The entry point of release builds. Debug builds start from dev/index.js.
import './src/native/polyfills'

import { App } from './src/App'
import { getReleaseApiUrl } from './src/native/config'
import { createNativeServices } from './src/native/createNativeServices'
import { registerApp } from './src/native/registerApp'
import { startRuntime } from './src/store/runtime'

registerApp({ App, startRuntime, services: createNativeServices({ apiUrl: getReleaseApiUrl() }) })
