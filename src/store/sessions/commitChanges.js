import { applyOperation } from './applyOperation'
import {
  buildOperationInsert,
  getNewTracks,
  getSessionIds,
  listSessionOperations,
  readBaseSessions,
} from './operationRows'
import { buildPlaceholders, buildSessionInsert, querySessions } from './sessionRows'
import { buildTrackCompletion, buildTrackDeletion } from './trackRows'

const lastTaskByDatabase = new WeakMap()

/**
 * The only writer of saved sessions. A session's row is always the server's version with the queued operations
 * replayed on it, so removing an operation undoes it, and an answer from the server cannot overwrite a newer edit.
 *
 * `planChanges` runs while no other commit does, and returns what to write in one transaction:
 *
 * @typedef {import('./operationRows').Operation} Operation
 * @typedef {object} Changes
 * @property {Operation} [addedOperation]
 * @property {Operation[]} [removedOperations]
 * @property {Operation} [rejectedOperation] A queued operation whose `error` is set, or cleared for a retry.
 * @property {object[]} [serverSessions]
 * @property {string[]} [deletedIds] Sessions that the server has deleted.
 * @property {import('../../services/interfaces/storage').Statement[]} [statements]
 *
 * @param {() => Changes | Promise<Changes>} planChanges
 * @returns {Promise<string[]>} The ids of the sessions whose track has changed.
 */
export function commitChanges(context, planChanges) {
  const runTask = async () => writeChanges(context, await planChanges())
  const task = (lastTaskByDatabase.get(context.database) ?? Promise.resolve()).then(runTask, runTask)
  lastTaskByDatabase.set(context.database, task)
  return task
}

async function writeChanges(context, changes) {
  const { addedOperation, removedOperations = [], rejectedOperation, serverSessions = [], deletedIds = [] } = changes
  const changedOperations = [addedOperation, rejectedOperation, ...removedOperations].filter(Boolean)
  const before = await readState(context, [
    ...changedOperations.flatMap(getSessionIds),
    ...serverSessions.map((session) => session.id),
    ...deletedIds,
  ])

  const basesById = new Map(before.basesById)
  serverSessions.forEach((session) => basesById.set(session.id, session))
  deletedIds.forEach((sessionId) => basesById.delete(sessionId))
  const operations = before.operations
    .filter(({ id }) => !removedOperations.some((removed) => removed.id === id))
    .map((operation) => (operation.id === rejectedOperation?.id ? rejectedOperation : operation))
    .concat(addedOperation ?? [])
  const sessionsById = new Map(basesById)
  operations.forEach((operation) => applyOperation(sessionsById, operation))
  const after = { operations, basesById, sessionsById }

  const usedTrackIds = listTrackIds(after)
  await context.database.executeBatch([
    ...buildOperationStatements(context, changes),
    ...before.sessionIds.flatMap((sessionId) => buildSessionStatements(context, sessionId, after)),
    ...listTrackIds(before)
      .filter((trackId) => !usedTrackIds.includes(trackId))
      .map(buildTrackDeletion),
    ...(changes.statements ?? []),
  ])
  return before.sessionIds.filter((id) => before.sessionsById.get(id)?.trackId !== sessionsById.get(id)?.trackId)
}

/** Reads the given sessions, and every session that a queued split or merge links to them. */
async function readState(context, initialSessionIds) {
  const sessionIds = [...new Set(initialSessionIds)]
  const operations = await listSessionOperations(context, sessionIds)
  const queuedIds = operations.flatMap(getSessionIds)
  if (queuedIds.some((id) => !sessionIds.includes(id))) return readState(context, [...sessionIds, ...queuedIds])

  const sessions = await querySessions(context, `id IN (${buildPlaceholders(sessionIds)})`, sessionIds)
  const bases = [
    ...sessions.filter((session) => session.syncState === 'synced' && !queuedIds.includes(session.id)),
    ...(await readBaseSessions(context, sessionIds)),
  ]
  return { sessionIds, operations, basesById: indexById(bases), sessionsById: indexById(sessions) }
}

function indexById(sessions) {
  return new Map(sessions.map((session) => [session.id, session]))
}

function listTrackIds({ operations, basesById, sessionsById }) {
  const trackHolders = [...operations.flatMap(getNewTracks), ...basesById.values(), ...sessionsById.values()]
  return trackHolders.map(({ trackId }) => trackId)
}

function buildOperationStatements({ userId }, { addedOperation, removedOperations = [], rejectedOperation }) {
  const statements = removedOperations.map(({ id }) => ['DELETE FROM session_operations WHERE id = ?', [id]])
  if (rejectedOperation) {
    const { id, error } = rejectedOperation
    statements.push(['UPDATE session_operations SET error = ? WHERE id = ?', [error && JSON.stringify(error), id]])
  }
  if (addedOperation) {
    statements.push(buildOperationInsert(userId, addedOperation))
    statements.push(...getNewTracks(addedOperation).map(({ trackId }) => buildTrackCompletion(trackId)))
  }
  return statements
}

function buildSessionStatements({ userId }, sessionId, { operations, basesById, sessionsById }) {
  const ownOperations = operations.filter((operation) => getSessionIds(operation).includes(sessionId))
  const isSynced = ownOperations.length === 0
  const base = basesById.get(sessionId)
  const session = sessionsById.get(sessionId)
  const syncFields = {
    syncState: isSynced ? 'synced' : 'local',
    syncError: ownOperations.find((operation) => operation.error)?.error,
  }
  return [
    session
      ? buildSessionInsert({ ...session, ...syncFields, userId, state: 'saved' })
      : ['DELETE FROM sessions WHERE id = ? AND user_id = ?', [sessionId, userId]],
    base && !isSynced
      ? ['INSERT OR REPLACE INTO base_sessions VALUES (?, ?, ?)', [sessionId, userId, JSON.stringify(base)]]
      : ['DELETE FROM base_sessions WHERE id = ? AND user_id = ?', [sessionId, userId]],
  ]
}
