import { signInDemoRider } from './apiClient'
import { createGroup, openDirectConversation, sendMessages, uploadPhoto } from './messagingRequests'

/** Adds a group and three direct conversations, unless Léa already has one. */
export async function seedMessages(apiUrl) {
  const signIn = (name) => signInDemoRider(apiUrl, `${name}@example.com`)
  const lea = await signIn('lea')
  if ((await lea.request('GET', '/api/conversations')).items.length > 0) return
  const [tomas, mia, noah, ines] = await Promise.all(['tomas', 'mia', 'noah', 'ines'].map(signIn))
  const { items: sessions } = await lea.request('GET', `/api/riders/${tomas.user.id}/sessions`)
  const addReadConversation = async (rider, messages) => {
    const id = await openDirectConversation(lea, rider)
    await sendMessages(id, messages)
    await lea.request('PATCH', `/api/conversations/${id}/membership`, { lastReadSequence: messages.length })
  }

  await addReadConversation(ines, [
    [ines, 'Tramontane all next week. The spare room is yours if you drive up.'],
    [lea, 'Tempting. I will look at the forecast on Sunday.'],
  ])
  await addReadConversation(noah, [
    [lea, 'Which kites are you bringing in February?'],
    [noah, 'The 7 and the 9. Can I borrow your pump?'],
  ])
  await sendMessages(await openDirectConversation(mia, lea), [
    [lea, 'How was the evening session?'],
    [mia, { mediaId: await uploadPhoto(mia, 'sunset') }],
    [mia, 'First jump, and I landed it!'],
  ])
  await sendMessages(await createGroup(tomas, 'Tarifa crew', [lea, mia, noah]), [
    [tomas, 'Levante is filling in. Who is coming?'],
    [lea, 'Rigging the 7 now'],
    [tomas, { sessionId: sessions[0].id }],
    [mia, 'Save me a place on the beach, there in 20'],
  ])
}
