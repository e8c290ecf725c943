import { randomUUID } from 'node:crypto'

import { signInDemoRider } from './apiClient'

const FOLLOWEES_BY_NAME = {
  lea: ['tomas', 'mia', 'noah', 'ines'],
  tomas: ['lea', 'mia', 'noah'],
  mia: ['lea', 'tomas', 'jonas'],
  noah: ['lea', 'tomas', 'ines', 'jonas'],
  ines: ['lea', 'noah'],
  jonas: ['lea'],
  moderator: ['lea', 'ines', 'noah'],
}

// Each is [author, owner of the session, text], on the owner's newest session.
const COMMENTS = [
  ['tomas', 'lea', 'That last jump was huge. Saw it from the beach!'],
  ['mia', 'lea', 'What size were you on?'],
  ['lea', 'lea', 'The 7, and it was plenty.'],
  ['lea', 'tomas', 'Those gybes are getting smooth.'],
  ['noah', 'tomas', 'Save some wind for February, I land on the 12th.'],
  ['ines', 'noah', 'Brave, in that water temperature.'],
  ['lea', 'ines', 'Flat water and that average. Jealous.'],
]
const SPAM_TEXT = 'Kites at half price, today only. Message me for the link!'

/** Adds follows, likes, comments and one reported comment, unless Léa already follows someone. */
export async function seedCommunity(apiUrl) {
  const lea = await signInDemoRider(apiUrl, 'lea@example.com')
  if ((await lea.request('GET', `/api/riders/${lea.user.id}`)).followingCount > 0) return

  const names = Object.keys(FOLLOWEES_BY_NAME)
  const clients = await Promise.all(names.map((name) => signInDemoRider(apiUrl, `${name}@example.com`)))
  const riders = Object.fromEntries(names.map((name, index) => [name, clients[index]]))
  const listSessionIds = async (viewer, owner) => {
    const { items } = await riders[viewer].request('GET', `/api/riders/${riders[owner].user.id}/sessions`)
    return items.map((session) => session.id)
  }
  const addComment = async (author, owner, text) => {
    const [sessionId] = await listSessionIds('moderator', owner)
    const id = randomUUID()
    await riders[author].request('POST', `/api/sessions/${sessionId}/comments`, { id, text })
    return id
  }

  await Promise.all(
    Object.entries(FOLLOWEES_BY_NAME).map(async ([name, followees]) => {
      for (const followee of followees) {
        await riders[name].request('PUT', `/api/follows/${riders[followee].user.id}`)
        for (const sessionId of (await listSessionIds(name, followee)).slice(0, 2)) {
          await riders[name].request('PUT', `/api/sessions/${sessionId}/like`)
        }
      }
    }),
  )
  for (const comment of COMMENTS) await addComment(...comment)
  const itemId = await addComment('jonas', 'noah', SPAM_TEXT)
  for (const name of ['noah', 'ines', 'tomas']) {
    await riders[name].request('POST', '/api/reports', { itemType: 'comment', itemId, reason: 'spam' })
  }
}
