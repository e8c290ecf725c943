import { createHash } from 'node:crypto'

const POINT_COLUMN_COUNT = 11
const T_COLUMN_INDEX = 3
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g
const CONTEXT_EVENT_COUNT = 40

/** The events of a fault run, and the points and jumps that have reached the phone's disk. */
export function createFaultLog() {
  const events = []
  const aliasesById = new Map()
  const eventIndexesByPointT = new Map()
  const jumpIds = new Set()

  // Ids are random, so the log numbers them in order of appearance.
  function replaceIds(text) {
    return text.replace(UUID_PATTERN, (id) => {
      if (!aliasesById.has(id)) aliasesById.set(id, `#${aliasesById.size + 1}`)
      return aliasesById.get(id)
    })
  }

  const addEvent = (text) => void events.push(replaceIds(text))

  function addStatement([sql, values = []]) {
    if (sql.includes('INTO points')) {
      const times = values.filter((_, index) => index % POINT_COLUMN_COUNT === T_COLUMN_INDEX)
      times.forEach((t) => eventIndexesByPointT.set(t, events.length))
      addEvent(`commit ${times.length} points at index ${values[1]} of track ${values[0]}, from t=${times[0]}`)
    } else if (/^(UPDATE|INSERT OR REPLACE INTO|DELETE FROM) sessions/.test(sql)) {
      const idsAndState = values.filter((value) => /^([\da-f-]{36}|recording|paused|finished|saved)$/.test(value))
      addEvent(`commit ${sql.split(' ')[0]} session ${idsAndState.join(' ')}`)
      const jumpList = values.find((value) => String(value).includes('takeoffT'))
      if (jumpList) JSON.parse(jumpList).forEach(({ id }) => jumpIds.add(id))
    }
  }

  return {
    addEvent,
    addCommit: (statements) => statements.forEach(addStatement),
    getPointTimes: () => [...eventIndexesByPointT.keys()],
    getJumpIds: () => [...jumpIds],
    getText: () => events.join('\n'),
    /** Two runs with the same digest had the same events in the same order. */
    getDigest: () => createHash('sha256').update(events.join('\n')).digest('hex').slice(0, 12),
    /** Returns the events around the last commit of the point at `t`. */
    describePoint(t) {
      const index = eventIndexesByPointT.get(t)
      const lines = events.slice(Math.max(0, index - CONTEXT_EVENT_COUNT), index + CONTEXT_EVENT_COUNT)
      return [`The events around line ${index + 1} of the log, the commit of t=${t}:`, ...lines].join('\n')
    },
  }
}
