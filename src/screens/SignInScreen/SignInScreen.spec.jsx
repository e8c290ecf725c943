import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'
import { TEST_USER } from '../../../dev/test/testRuntime'
import { navigationRef } from '../../navigation/RootNavigator'
import { tokenRevoked } from '../../store/auth/authSlice'

const api = setUpMockApi()
const SIGN_IN_RESPONSE = {
  user: TEST_USER,
  tokens: { accessToken: 'a', accessTokenLifetimeSec: 900, refreshToken: 'r' },
}

const expectStack = (...names) =>
  waitFor(() => expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(names))

async function submitCredentials() {
  fireEvent.changeText(screen.getByLabelText('Email'), TEST_USER.email)
  fireEvent.changeText(screen.getByLabelText('Password'), 'password')
  await pressButton('Sign in')
}

it('opens the tabs after a sign-in', async () => {
  api.respond('post', '/api/auth/sign-in', SIGN_IN_RESPONSE)
  await renderApp({ user: null })

  await submitCredentials()

  await expectStack('Tabs')
})

it('shows a refusal and keeps the input', async () => {
  api.respond('post', '/api/auth/sign-in', { code: 'wrong_credentials' }, 401)
  await renderApp({ user: null })

  await submitCredentials()

  expect(await screen.findByText('That email and password do not match an account.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_USER.email)
})

it('asks for the address before it requests a link', async () => {
  await renderApp({ user: null })

  await pressButton('Email me a sign-in link')

  expect(await screen.findByText('Enter your email address.')).toBeOnTheScreen()
})

it('opens a link that arrived before the sign-in', async () => {
  api.respond('post', '/api/auth/sign-in', SIGN_IN_RESPONSE)
  const { services } = await renderApp({ user: null })
  act(() => services.linking.emitUrl('gustline://verify-email/code'))

  await submitCredentials()

  await expectStack('Tabs', 'VerifyEmail')
})

it('signs in with the link that launched the app', async () => {
  api.respond('post', '/api/auth/magic-links/redeem', SIGN_IN_RESPONSE)

  await renderApp({
    user: null,
    prepare: ({ services }) => void (services.linking.getInitialUrl = async () => 'gustline://sign-in/code'),
  })

  await expectStack('Tabs')
})

it('asks for a new password after a reset link', async () => {
  api.respond('post', '/api/auth/magic-links/redeem', { ...SIGN_IN_RESPONSE, shouldChoosePassword: true })
  const { services } = await renderApp({ user: null })

  act(() => services.linking.emitUrl('gustline://sign-in/code'))

  await expectStack('Tabs', 'Password')
})

it('says that a link has expired', async () => {
  api.respond('post', '/api/auth/magic-links/redeem', { code: 'link_expired' }, 422)
  const { services } = await renderApp({ user: null })

  act(() => services.linking.emitUrl('gustline://sign-in/code'))

  expect(await screen.findByText(/This link has expired/)).toBeOnTheScreen()
})

it('returns to the open screen after signing in again', async () => {
  api.respond('post', '/api/auth/sign-in', SIGN_IN_RESPONSE)
  const { store } = await renderApp({ route: 'About' })
  await act(async () => store.dispatch(tokenRevoked()))
  await act(async () => navigationRef.navigate('Reauthenticate'))

  await submitCredentials()

  await expectStack('Tabs', 'About')
})

it("links to the operator's terms at sign-up", async () => {
  api.respond('get', '/api/auth/legal-links', { termsUrl: 'https://gustline.example/terms', privacyUrl: null })
  const { services } = await renderApp({ user: null, route: 'SignUp' })

  fireEvent.press(await screen.findByRole('link', { name: 'Terms of use' }))

  expect(services.outputs).toContainEqual({ type: 'openedUrl', url: 'https://gustline.example/terms' })
})
