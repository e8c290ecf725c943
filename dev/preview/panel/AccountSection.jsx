import { selectUser } from '../../../src/store/auth/authSlice'
import demo from '../../demoRiders.json'

const MAILED_LINK_PATTERN = /\/((?:sign-in|verify-email)\/[\w-]+)/

export function AccountSection({ phone }) {
  const { accounts, services, store } = phone
  const email = selectUser(store.getState())?.email
  const isDemoRider = demo.riders.some((rider) => rider.email === email)

  // A browser cannot follow a gustline:// link, so this does what the landing page's button does on a phone.
  async function openNewestMailedLink() {
    const mails = await (await fetch(`${services.config.apiUrl}/dev/mail`)).json()
    const path = mails.findLast(({ text }) => MAILED_LINK_PATTERN.test(text))?.text.match(MAILED_LINK_PATTERN)[1]
    if (path) services.linking.emitUrl(`gustline://${path}`)
    else alert('No mail with a link has been sent yet.')
  }

  return (
    <section>
      <h2>Account</h2>
      <label>
        Sign in as{' '}
        <select
          value={isDemoRider ? email : ''}
          onChange={(event) => accounts.signInDemoRider(event.target.value).catch(alert)}
        >
          <option value="" disabled>
            a demo rider…
          </option>
          {demo.riders.map((rider) => (
            <option key={rider.email} value={rider.email}>
              {rider.displayName} ({rider.role ?? (rider.isPremium ? 'premium' : 'free')})
            </option>
          ))}
        </select>
      </label>
      <p>
        Or in the app: {demo.riders[0].email}, password <code>{demo.password}</code>
      </p>
      <button onClick={openNewestMailedLink}>Open the newest mailed link</button>{' '}
      <button disabled={!email} onClick={accounts.revokeTokens}>
        Revoke the token
      </button>
    </section>
  )
}
