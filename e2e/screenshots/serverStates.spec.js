import { randomUUID } from 'node:crypto'

import { signInDemoRider as signInToApi } from '../../dev/seed/apiClient'
import { createApiRider, signIn } from '../support/accounts'
import { captureScreen } from '../support/captureScreen'
import { expect, getApiUrl, openScreen, restartApp, setAirplaneMode, test } from '../support/fixtures'

/** Returns `[screenName, params]` for each screen that loads from the server, by the name of its picture. */
async function listServerScreens(phone) {
  const lea = await signInToApi(await getApiUrl(phone), 'lea@example.com')
  const riderId = lea.user.id
  const sessions = await lea.request('GET', `/api/riders/${riderId}/sessions`)
  const sessionId = sessions.items.find(({ visibility }) => visibility === 'public').id
  const stations = await lea.request('GET', '/api/stations/nearby?lat=36.008&lon=-5.603')
  return {
    feed: ['Tabs', { screen: 'Feed' }],
    messages: ['Tabs', { screen: 'Messages' }],
    'message-new': ['NewMessage'],
    conversation: ['Conversation', { riderId }],
    session: ['SessionDetail', { sessionId }],
    comments: ['Comments', { sessionId }],
    notifications: ['Notifications'],
    'rider-search': ['RiderSearch'],
    'rider-profile': ['RiderProfile', { riderId }],
    'rider-followers': ['RiderConnections', { riderId, relation: 'followers' }],
    'follow-requests': ['FollowRequests'],
    'blocked-riders': ['BlockedRiders'],
    moderation: ['Moderation'],
    'bug-reports': ['BugReports'],
    'live-ride': ['LiveRide', { sessionId: randomUUID() }],
    'finder-best-wind': ['SpotFinder', { mode: 'bestWind' }],
    'finder-forecast': ['SpotFinder', { mode: 'forecast' }],
    spot: ['SpotDetail', { spotId: 'valdevaqueros' }],
    reviews: ['SpotReviews', { spotId: 'valdevaqueros', spotName: 'Valdevaqueros' }],
    station: ['StationDetail', { stationId: stations.items[0].id }],
    'spot-alerts': ['SpotAlerts'],
    'linked-services': ['LinkedServices'],
    safety: ['Safety'],
  }
}

async function signInModerator(phone) {
  const { user } = await createApiRider(phone, { role: 'moderator' })
  await signIn(phone, user.email)
}

/** Makes every request except those for map tiles resolve to `response`, or stay pending if it is null. */
function stubResponses(phone, response) {
  return phone.evaluate((stubbedResponse) => {
    const { transport } = window.gustline.services
    const { sendRequest } = transport
    transport.sendRequest = (request) => {
      if (request.url.includes('/api/tiles/')) return sendRequest(request)
      return new Promise((resolve) => stubbedResponse && resolve(stubbedResponse))
    }
  }, response)
}

async function openFromTabs(phone, [screenName, params]) {
  await phone.evaluate(() => window.gustline.navigationRef.navigate('Tabs', { screen: 'Feed' }, { pop: true }))
  await openScreen(phone, screenName, params)
}

const getSkeletons = (phone) => phone.getByRole('progressbar', { name: 'Loading' })

test('loading', async ({ phone }) => {
  await stubResponses(phone, null)
  await signInModerator(phone)
  for (const [name, route] of Object.entries(await listServerScreens(phone))) {
    await openFromTabs(phone, route)
    await expect(getSkeletons(phone).last(), name).toBeVisible()
    await captureScreen(phone, `${name}-loading`)
  }
})

test('server error', async ({ phone }) => {
  await stubResponses(phone, { status: 500, body: JSON.stringify({ code: 'server_error' }) })
  await signInModerator(phone)
  for (const [name, route] of Object.entries(await listServerScreens(phone))) {
    await openFromTabs(phone, route)
    await expect(phone.getByRole('button', { name: 'Try again' }).last(), name).toBeVisible()
    await captureScreen(phone, `${name}-error`)
  }
})

test('offline after a visit and a restart', async ({ phone }) => {
  const screens = await listServerScreens(phone)
  await signInModerator(phone)
  for (const [name, route] of Object.entries(screens)) {
    await openFromTabs(phone, route)
    await expect(getSkeletons(phone).first(), name).not.toBeInViewport()
  }
  await setAirplaneMode(phone, true)
  await restartApp(phone)
  for (const [name, route] of Object.entries(screens)) {
    await openFromTabs(phone, route)
    await expect(getSkeletons(phone).first(), name).not.toBeInViewport()
    await captureScreen(phone, `${name}-offline`)
  }
})
