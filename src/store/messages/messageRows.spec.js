import { buildMessage } from '../../../dev/test/testMessages'
import { startTestRuntime, TEST_USER } from '../../../dev/test/testRuntime'
import { deleteOldMessages, readThread, saveMessage } from './messageRows'

test('the phone keeps the newest 200 messages of a conversation', async () => {
  const { database } = (await startTestRuntime()).services
  const context = { database, userId: TEST_USER.id }
  for (let sequence = 1; sequence <= 201; sequence++) await saveMessage(context, buildMessage(sequence))

  await deleteOldMessages(database)

  const sequences = (await readThread(context, 'direct')).map((message) => message.sequence)
  expect([sequences.length, sequences[0]]).toEqual([200, 2])
})
