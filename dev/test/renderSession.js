import { act } from '@testing-library/react-native'

import { navigationRef } from '../../src/navigation/RootNavigator'
import { pressButton } from './pressControls'
import { renderApp } from './renderApp'

/** Renders the page of the session whose id `createSession(store)` resolves to. */
export async function renderSession(createSession, options) {
  let sessionId
  const prepare = async ({ store }) => (sessionId = await createSession(store))
  const runtime = await renderApp({ ...options, prepare })
  await act(async () => navigationRef.navigate('SessionDetail', { sessionId }))
  return { ...runtime, sessionId }
}

export async function chooseSessionAction(name) {
  await pressButton('Session options')
  await pressButton(name)
}
