import { LinkSentScreen } from '../screens/LinkSentScreen/LinkSentScreen'
import { MagicLinkScreen } from '../screens/MagicLinkScreen/MagicLinkScreen'
import { OnboardingScreen } from '../screens/OnboardingScreen/OnboardingScreen'
import { ReauthenticateScreen } from '../screens/ReauthenticateScreen/ReauthenticateScreen'
import { SignInScreen } from '../screens/SignInScreen/SignInScreen'
import { SignUpScreen } from '../screens/SignUpScreen/SignUpScreen'

export const SIGNED_OUT_ROUTES = [
  { name: 'SignIn', component: SignInScreen, pane: 'main' },
  { name: 'SignUp', component: SignUpScreen, pane: 'main' },
]

export const ONBOARDING_ROUTES = [
  {
    name: 'Onboarding',
    component: OnboardingScreen,
    pane: 'main',
    getId: ({ params }) => String(params?.stepIndex ?? 0),
  },
]

/** These open over any other screen, and close when a sign-in succeeds. */
export const SIGN_IN_STEP_ROUTES = [
  { name: 'Reauthenticate', component: ReauthenticateScreen, pane: 'main' },
  { name: 'LinkSent', component: LinkSentScreen, pane: 'main' },
  { name: 'MagicLink', component: MagicLinkScreen, pane: 'main', getId: ({ params }) => params.code },
]
