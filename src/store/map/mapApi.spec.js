import './mapApi'

import { setUpMockApi } from '../../../dev/test/mockApi'
import { startTestRuntime } from '../../../dev/test/testRuntime'
import { api } from '../api/generated/api'

const { respond } = setUpMockApi()

test.each([
  ['getCoastline', '/api/tiles/coastline', { zoom: 12, x: 1983, y: 1607 }, { isCovered: true, land: [], lakes: [] }],
  ['getTileMetadata', '/api/tiles/metadata', undefined, { maxZoom: 15 }],
])('%s answers offline with its last response', async (endpointName, path, queryArg, response) => {
  const { store, services } = await startTestRuntime()
  const runQuery = () => store.dispatch(api.endpoints[endpointName].initiate(queryArg, { forceRefetch: true })).unwrap()
  respond('get', path, response)
  await runQuery()

  services.networkStatus.setOnline(false)

  expect(await runQuery()).toMatchObject(response)
})
