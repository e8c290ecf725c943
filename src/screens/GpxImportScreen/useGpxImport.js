import { useEffect, useRef, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../../services/ServicesContext'
import { selectUser } from '../../store/auth/authSlice'
import { importGpx, readGpxFile } from '../../store/gpx/importGpx'

// Reading takes about this share of an import's time.
const READING_FRACTION = 0.8

/**
 * @typedef {object} ImportEntry
 * @property {number} index
 * @property {import('../../services/interfaces/storage').PickedFile} file
 * @property {'waiting' | 'working' | 'imported' | 'duplicate' | 'missingTimes' | 'failed'} status
 * @property {number} [progress] From 0 to 1, while working.
 * @property {string} [sessionId]
 * @property {Error} [error]
 * @property {number} [skippedPointCount]
 * @property {boolean} [hasPartialTimes]
 */

/** Imports picked files one after another. Leaving the screen cancels the rest. */
export function useGpxImport() {
  const dispatch = useDispatch()
  const { fileSystem } = useServices()
  const ownSportId = useSelector(selectUser)?.sportIds[0] ?? 'kitesurf'
  const [entries, setEntries] = useState([])
  const [options, setOptions] = useState({ sportId: ownSportId, prefersFileSport: true, visibility: 'private' })
  const [isBusy, setIsBusy] = useState(false)
  const abortController = useRef(null)
  // The file that was read to preselect the sport, kept so that it is not read twice.
  const firstRead = useRef(null)
  useEffect(() => () => abortController.current?.abort(), [])

  const updateEntry = (index, changes) =>
    setEntries((current) => current.map((entry) => (entry.index === index ? { ...entry, ...changes } : entry)))

  async function readEntry({ index, file }, signal) {
    if (firstRead.current?.file === file) return firstRead.current.gpx
    const onProgress = (fraction) => updateEntry(index, { progress: fraction * READING_FRACTION })
    return dispatch(readGpxFile(file, { signal, onProgress }))
  }

  // `processGpx` resolves with the changes to the entry. Entries are processed until one satisfies `shouldStop`.
  async function processEntries(pendingEntries, processGpx, shouldStop = () => false) {
    abortController.current = new AbortController()
    const { signal } = abortController.current
    setIsBusy(true)
    for (const entry of pendingEntries) {
      if (signal.aborted || shouldStop()) break
      updateEntry(entry.index, { status: 'working', progress: 0 })
      try {
        const gpx = await readEntry(entry, signal)
        const changes = gpx && (await processGpx(gpx, entry, signal))
        updateEntry(entry.index, { status: entry.status, ...changes })
      } catch (error) {
        updateEntry(entry.index, { status: 'failed', error })
      }
    }
    setIsBusy(false)
  }

  async function chooseFiles() {
    const files = await fileSystem.pickFiles()
    if (files.length === 0) return
    const newEntries = files.map((file, index) => ({ index, file, status: 'waiting' }))
    setEntries(newEntries)
    firstRead.current = null
    const preselectSport = (gpx, { file }) => {
      firstRead.current = { file, gpx }
      setOptions((current) => ({ ...current, sportId: gpx.sportId ?? ownSportId, prefersFileSport: true }))
    }
    await processEntries(newEntries, preselectSport, () => firstRead.current !== null)
  }

  function importEntries(pendingEntries, times) {
    return processEntries(pendingEntries, async (gpx, { index }, signal) => {
      updateEntry(index, { progress: READING_FRACTION })
      const sportId = (options.prefersFileSport && gpx.sportId) || options.sportId
      const result = await dispatch(importGpx(gpx, { sportId, visibility: options.visibility, times, signal }))
      const hasPartialTimes = gpx.hasTimes && gpx.untimedPointCount > 0
      return { ...result, hasPartialTimes, skippedPointCount: gpx.skippedPointCount }
    })
  }

  const waitingEntries = entries.filter(({ status }) => status === 'waiting')
  return {
    entries,
    waitingCount: waitingEntries.length,
    options,
    isBusy,
    chooseFiles,
    changeOptions: (changes) => setOptions({ ...options, ...changes }),
    importWaitingFiles: () => importEntries(waitingEntries),
    importWithTimes: (entry, times) => importEntries([entry], times),
    cancel: () => abortController.current?.abort(),
  }
}
