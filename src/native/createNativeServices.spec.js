import '../../dev/test/nativeLibraries'

import { createTestServices } from '../../dev/test/testServices'
import { createNativeServices } from './createNativeServices'

// Only registerApp calls these.
const ENTRY_POINT_METHODS = ['attachToActivity', 'handleHeadlessEvent']

function listMembers(services) {
  return Object.entries(services).flatMap(([serviceName, service]) =>
    Object.entries(service ?? {})
      .filter(([memberName]) => !ENTRY_POINT_METHODS.includes(memberName))
      .map(([memberName, member]) => `${serviceName}.${memberName}: ${typeof member}`),
  )
}

it('has a fake for every member of every adapter', async () => {
  const fakeMembers = listMembers(await createTestServices())
  const nativeMembers = listMembers(createNativeServices({ apiUrl: 'https://api.test' }))
  expect(nativeMembers.filter((member) => !fakeMembers.includes(member))).toEqual([])
})

it('has an adapter for every fake service', async () => {
  const { outputs: _outputs, ...fakeServices } = await createTestServices()
  const nativeServices = createNativeServices({ apiUrl: 'https://api.test' })
  expect(Object.keys(fakeServices).filter((serviceName) => !(serviceName in nativeServices))).toEqual([])
})
