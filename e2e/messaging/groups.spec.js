import { createGroup } from '../../dev/seed/messagingRequests'
import { createApiRider, signUpRider } from '../support/accounts'
import { expect, openScreen, test } from '../support/fixtures'

const pressLastButton = (phone, name) => phone.getByRole('button', { name, exact: true }).last().click()
const listConversations = async (rider) => (await rider.request('GET', '/api/conversations')).items

async function selectRider(phone, name) {
  await phone.getByRole('searchbox').fill(name)
  await phone.getByRole('checkbox', { name }).first().click()
}

/** Opens the details of the group "Dawn patrol", and returns the API client of its other member. */
async function openGroupDetails(phone) {
  const [rider, friend] = [await signUpRider(phone), await createApiRider(phone)]
  await openScreen(phone, 'Conversation', { conversationId: await createGroup(rider, 'Dawn patrol', [friend]) })
  await pressLastButton(phone, 'Conversation details')
  return friend
}

test('a rider creates a group', async ({ phone }) => {
  await signUpRider(phone)
  const friend = await createApiRider(phone, { displayName: 'Quirin Zeller' })
  await phone.getByRole('tab', { name: 'Messages' }).click()

  await pressLastButton(phone, 'New message')
  await pressLastButton(phone, 'New group')
  await phone.getByRole('textbox', { name: 'Group name' }).fill('Dawn patrol')
  await selectRider(phone, 'Quirin Zeller')
  await pressLastButton(phone, 'Create group')

  await expect.poll(() => listConversations(friend)).toMatchObject([{ title: 'Dawn patrol' }])
})

test('a member renames a group', async ({ phone }) => {
  const friend = await openGroupDetails(phone)

  await pressLastButton(phone, 'Rename group')
  await phone.getByRole('textbox', { name: 'Group name' }).fill('Dusk patrol')
  await pressLastButton(phone, 'Save')

  await expect.poll(() => listConversations(friend)).toMatchObject([{ title: 'Dusk patrol' }])
})

test('a member adds a rider to a group', async ({ phone }) => {
  await openGroupDetails(phone)
  const newMember = await createApiRider(phone, { displayName: 'Xenia Yates' })

  await pressLastButton(phone, 'Add riders')
  await selectRider(phone, 'Xenia Yates')
  await pressLastButton(phone, 'Add to group')

  await expect.poll(() => listConversations(newMember)).toMatchObject([{ title: 'Dawn patrol' }])
})

test('a member leaves a group', async ({ phone }) => {
  const friend = await openGroupDetails(phone)

  await pressLastButton(phone, 'Leave group')
  await phone.getByRole('dialog').getByRole('button', { name: 'Leave group' }).click()

  await expect.poll(() => listConversations(friend)).toMatchObject([{ otherMembers: [] }])
  await phone.getByRole('tab', { name: 'Messages' }).click()
  await expect(phone.getByRole('button', { name: 'Find riders' }).last()).toBeVisible()
})
