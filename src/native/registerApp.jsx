import { useEffect } from 'react'
import { AppRegistry } from 'react-native'
import BackgroundGeolocation from 'react-native-background-geolocation'

import { name as appName } from '../../app.json'

/**
 * Registers the root component, and the task that Android runs for location events once the Activity is gone.
 * Both use the same `services`, and therefore the same runtime and recorder.
 */
export function registerApp({ App, startRuntime, services }) {
  function Root() {
    useEffect(() => services.location.attachToActivity(), [])
    return <App services={services} />
  }
  AppRegistry.registerComponent(appName, () => Root)

  BackgroundGeolocation.registerHeadlessTask(async (event) => {
    await startRuntime(services)
    services.location.handleHeadlessEvent(event)
  })
}
