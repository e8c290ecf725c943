import { act, screen, waitFor } from '@testing-library/react-native'

import { setUpMockApi } from '../../../../dev/test/mockApi'
import { pressButton } from '../../../../dev/test/pressControls'
import { renderSession } from '../../../../dev/test/renderSession'
import { createManualTestSession, runSessionQuery } from '../../../../dev/test/testSessions'

setUpMockApi()

const openSession = (visibility) => renderSession((store) => createManualTestSession(store, { visibility }))
const listSharedLinks = ({ outputs }) => outputs.filter(({ type }) => type === 'sharedLink')

async function chooseShareLink() {
  await pressButton('Share')
  await pressButton('Share a link')
}

it('shares the public page of a public session', async () => {
  const { services, sessionId } = await openSession('public')

  await chooseShareLink()

  const url = `${services.config.apiUrl}/sessions/${sessionId}`
  await waitFor(() => expect(listSharedLinks(services)).toMatchObject([{ url, message: 'Levante' }]))
})

it('says that the link of a session that has not uploaded does not work yet', async () => {
  await openSession('public')

  await chooseShareLink()

  expect(await screen.findByText('The link will work once this session has uploaded.')).toBeOnTheScreen()
})

it('makes a private session public only after a confirmation', async () => {
  const { store, sessionId } = await openSession('private')
  const readVisibility = async () => (await runSessionQuery(store, 'getLocalSession', sessionId)).visibility
  await chooseShareLink()
  expect(await act(readVisibility)).toBe('private')

  await pressButton('Make public and share')

  await waitFor(async () => expect(await readVisibility()).toBe('public'))
})
