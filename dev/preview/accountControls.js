import { requestApi } from '../../src/store/api/requestApi'
import { completeSignIn } from '../../src/store/auth/authThunks'
import demo from '../demoRiders.json'

/** What the panel and the end-to-end tests do to an account without going through the screens. */
export function createAccountControls({ dispatch }) {
  return {
    completeSignIn: (signInResponse) => dispatch(completeSignIn(signInResponse)),

    async signInDemoRider(email) {
      const body = { email, password: demo.password }
      const { data, error } = await dispatch(requestApi({ url: '/api/auth/sign-in', method: 'POST', body }))
      if (error) throw new Error(`the sign-in of ${email} failed: ${error.code}`)
      await dispatch(completeSignIn(data))
    },

    async revokeTokens() {
      await dispatch(requestApi({ url: '/dev/logins', method: 'DELETE' }))
      await dispatch(requestApi({ url: '/api/me' }))
    },
  }
}
