import { createRoot } from 'react-dom/client'

import { App } from '../../src/App'
import { navigationRef } from '../../src/navigation/RootNavigator'
import { startRuntime } from '../../src/store/runtime'
import { sessionsApi } from '../../src/store/sessions/sessionsApi'
import { createAccountControls } from './accountControls'
import { createPreviewServices } from './createPreviewServices'
import { loadFonts } from './loadFonts'
import { lockHiddenOverflow } from './lockHiddenOverflow'
import { startRidePlayer } from './startRidePlayer'

const [{ services, controls }] = await Promise.all([createPreviewServices(), loadFonts()])
const { store, i18n } = await startRuntime(services)
controls.ride = startRidePlayer({ services, store })

const createSession = (session) => store.dispatch(sessionsApi.endpoints.createSession.initiate(session)).unwrap()

// The control panel and the end-to-end tests drive the fakes through this.
window.gustline = {
  services,
  controls,
  store,
  i18n,
  navigationRef,
  createSession,
  accounts: createAccountControls(store),
}

lockHiddenOverflow()
createRoot(document.getElementById('root')).render(<App services={services} />)
