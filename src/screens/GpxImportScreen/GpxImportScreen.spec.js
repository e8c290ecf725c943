import { act, fireEvent, screen } from '@testing-library/react-native'

import { createFakeFileSystem } from '../../../dev/fakes/fakeStorage'
import { writeSimulatedGpx } from '../../../dev/fakes/gpxFiles'
import { setUpMockApi } from '../../../dev/test/mockApi'
import { pressButton } from '../../../dev/test/pressControls'
import { renderApp } from '../../../dev/test/renderApp'

setUpMockApi()

const WAIT_OPTIONS = { timeout: 20_000 }
const RIDE = writeSimulatedGpx()
const RUN = writeSimulatedGpx({ sportId: 'running', startT: Date.UTC(2024, 6, 15, 8) })

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS)

/** Picks one file for each of `contents`: its text, or a function that resolves with it. Returns the services. */
async function chooseFiles(...contents) {
  const fileSystem = {
    ...createFakeFileSystem(),
    pickFiles: async () => contents.map((_, index) => ({ uri: String(index), name: `${index}.gpx`, byteCount: null })),
    readBytes: async ({ uri }) =>
      Uint8Array.from(Buffer.from(typeof contents[uri] === 'string' ? contents[uri] : await contents[uri]())),
  }
  const { services } = await renderApp({ route: 'GpxImport', services: { fileSystem } })
  await pressButton('Choose files')
  return services
}

const readSessions = ({ database }) =>
  database.query('SELECT sport_id, visibility, moving_sec, max_speed_ms FROM sessions ORDER BY start_at')

test('each file imports privately, as the sport that it names', async () => {
  const services = await chooseFiles(RIDE, RUN)
  await pressButton('Import 2 files')
  await findText('2 of 2 files imported')
  expect(await readSessions(services)).toMatchObject([
    { sport_id: 'windsurf', visibility: 'private' },
    { sport_id: 'running', visibility: 'private' },
  ])
})

test('a bad file names its cause, and the others still import', async () => {
  await chooseFiles(RIDE, RIDE.slice(0, 5000), () => Promise.reject(new Error('ENOENT')), RUN)
  await pressButton('Import 4 files')
  await findText('2 of 4 files imported')
  expect(screen.getByText(/cut short/)).toBeOnTheScreen()
  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen()
})

test('a duplicate is not saved again', async () => {
  const services = await chooseFiles(RIDE, RIDE)
  await pressButton('Import 2 files')
  await findText('Already in your sessions')
  expect(await readSessions(services)).toHaveLength(1)
})

test('a file without times takes the entered duration and has no top speed', async () => {
  const services = await chooseFiles(writeSimulatedGpx({ hasTimes: false }))
  await pressButton('Import 1 file')
  await findText('0 of 1 file imported')
  await pressButton('Add start and duration')
  fireEvent.changeText(await screen.findByLabelText('Minutes'), '45')
  await pressButton('Import session')
  await findText('1 of 1 file imported')
  expect(await readSessions(services)).toMatchObject([{ moving_sec: 2700, max_speed_ms: null }])
})

test('cancelling keeps the finished files and offers the rest again', async () => {
  let finishReading
  const services = await chooseFiles(RIDE, () => new Promise((resolve) => (finishReading = resolve)))
  await pressButton('Import 2 files')
  await findText('File 2 of 2')
  await pressButton('Cancel')
  await act(async () => finishReading(RUN))
  await screen.findByRole('button', { name: 'Import 1 file' }, WAIT_OPTIONS)
  expect(await readSessions(services)).toHaveLength(1)
})

test('the display stays on until the import ends', async () => {
  let finishReading
  const { keepAwake } = await chooseFiles(RIDE, () => new Promise((resolve) => (finishReading = resolve)))
  await pressButton('Import 2 files')
  await findText('File 2 of 2')
  expect(keepAwake.isActive).toBe(true)
  await act(async () => finishReading(RUN))
  await findText('2 of 2 files imported')
  expect(keepAwake.isActive).toBe(false)
})

describe('going back during an import', () => {
  async function goBackDuringSecondFile() {
    let finishReading
    const services = await chooseFiles(RIDE, () => new Promise((resolve) => (finishReading = resolve)))
    await pressButton('Import 2 files')
    await findText('File 2 of 2')
    await pressButton('Back')
    return { services, finishSecondFile: () => act(async () => finishReading(RUN)) }
  }

  test('goes on if the rider stays', async () => {
    const { finishSecondFile } = await goBackDuringSecondFile()
    await pressButton('Keep importing')
    await finishSecondFile()
    expect(await findText('2 of 2 files imported')).toBeOnTheScreen()
  })

  test('keeps only the finished files if the rider leaves', async () => {
    const { services, finishSecondFile } = await goBackDuringSecondFile()
    await pressButton('Stop and leave')
    await finishSecondFile()
    expect(screen.queryByText('Import GPX')).toBeNull()
    expect(await readSessions(services)).toHaveLength(1)
  })
})

test('a full disk is named as the cause', async () => {
  const { database } = await chooseFiles(RIDE)
  await screen.findByRole('button', { name: 'Import 1 file' }, WAIT_OPTIONS)
  database.setDiskFull(true)
  await pressButton('Import 1 file')
  expect(await findText(/Free some storage/)).toBeOnTheScreen()
})
