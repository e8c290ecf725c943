import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { recordRequestBodies } from '../../../dev/test/recordRequests'
import { renderApp } from '../../../dev/test/renderApp'
import { buildPage, pullToRefresh, TOMAS } from '../../../dev/test/testCommunity'

const api = setUpMockApi()
const COMMENTS_PATH = '/api/sessions/levante/comments'
const REACTIONS = { likeCount: 0, commentCount: 2, isLiked: false }
const COMMENT = { id: 'first', author: TOMAS, text: 'What size?', createdAt: '2026-07-14T12:00:00Z', canDelete: true }

const respondWithComments = (comments) => api.respond('get', COMMENTS_PATH, buildPage(comments))
const typeComment = (text) => fireEvent.changeText(screen.getByLabelText('Add a comment'), text)

async function openComments() {
  respondWithComments([COMMENT])
  const runtime = await renderApp({ route: 'Comments', params: { sessionId: 'levante' } })
  await screen.findByText(COMMENT.text)
  return runtime
}

it('lists a comment once it is sent', async () => {
  await openComments()
  api.respond('post', COMMENTS_PATH, REACTIONS)
  respondWithComments([{ ...COMMENT, id: 'second', text: 'The 9' }, COMMENT])

  typeComment('The 9')
  await pressButton('Send')

  expect(await screen.findByText('The 9')).toBeOnTheScreen()
})

it('sends a comment again under the same id after a failure', async () => {
  const sentComments = []
  api.respond('post', COMMENTS_PATH, async ({ request }) => {
    sentComments.push(await request.json())
    return HttpResponse.error()
  })
  await openComments()
  typeComment('The 9')

  await pressButton('Send')
  await pressButton('Send')

  await waitFor(() => expect(sentComments).toHaveLength(2))
  expect(sentComments[1]).toEqual(sentComments[0])
})

it('keeps text that is typed while a comment is being sent', async () => {
  let sendResponse
  const response = new Promise((resolve) => (sendResponse = resolve))
  api.respond('post', COMMENTS_PATH, () => response)
  await openComments()
  typeComment('The 9.')
  fireEvent.press(screen.getByRole('button', { name: 'Send' }))

  typeComment('The 9. And you?')
  await act(async () => sendResponse(HttpResponse.json(REACTIONS)))

  expect(await screen.findByDisplayValue('And you?')).toBeOnTheScreen()
})

it('asks before leaving with unsent text', async () => {
  await openComments()
  typeComment('The 9')

  await pressButton('Back')

  expect(await screen.findByRole('button', { name: 'Discard changes' })).toBeOnTheScreen()
})

it('removes a comment after the deletion is confirmed', async () => {
  await openComments()
  api.respond('delete', '/api/comments/first', REACTIONS)
  respondWithComments([])

  await pressButton('Comment options')
  await pressButton('Delete')
  await pressButton('Delete')

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen()
})

it('reports a comment with the chosen reason', async () => {
  const reports = recordRequestBodies(api, 'post', '/api/reports')
  await openComments()

  await pressButton('Comment options')
  await pressButton('Report')
  await pressButton('Spam')

  await screen.findByText('Thanks. A moderator will take a look.')
  expect(reports).toEqual([{ itemType: 'comment', itemId: 'first', reason: 'spam' }])
})

it('says when a refresh fails', async () => {
  await openComments()
  api.respond('get', COMMENTS_PATH, () => HttpResponse.error())

  await pullToRefresh()

  expect(await screen.findByTestId('toast')).toBeOnTheScreen()
})
