import { addListener, createAction } from '@reduxjs/toolkit'
import { v4 as generateUuid } from 'uuid'

import { describeError } from '../../i18n/describeError'
import { requestApi } from '../api/requestApi'
import { isRetryableError } from '../api/sendApiRequest'
import { selectUserId } from '../auth/authSlice'
import { createRetryLoop } from '../sync/createRetryLoop'
import { toastShown } from '../toast/toastSlice'

export const bugReportsMigration = {
  name: 'bug_reports',
  statements: ['CREATE TABLE bug_reports (id TEXT PRIMARY KEY NOT NULL, user_id TEXT NOT NULL, body TEXT NOT NULL)'],
}

const bugReportQueued = createAction('bugReports/queued')

/** Stores the report with the app's version and the device. It rejects if the phone cannot store it. */
export function queueBugReport({ text, screenshotIds }) {
  return async (dispatch, getState, { services: { config, database } }) => {
    const { appVersion, deviceDescription } = config
    const body = JSON.stringify({ text, screenshotIds, appVersion, deviceDescription })
    await database.executeBatch([
      ['INSERT INTO bug_reports VALUES (?, ?, ?)', [generateUuid(), selectUserId(getState()), body]],
    ])
    dispatch(bugReportQueued())
  }
}

export function startBugReportUploads() {
  return (dispatch, _getState, { services: { database }, i18n }) => {
    async function runAttempt(userId) {
      for (const { id, body } of await database.query('SELECT id, body FROM bug_reports WHERE user_id = ?', [userId])) {
        const { error } = await dispatch(
          requestApi({ url: `/api/bug-reports/${id}`, method: 'PUT', body: JSON.parse(body), userId }),
        )
        if (error && isRetryableError(error)) return false
        if (error) dispatch(toastShown(i18n.t('bugReport.refused', { reason: describeError(i18n.t, error) })))
        await database.executeBatch([['DELETE FROM bug_reports WHERE id = ?', [id]]])
      }
      return true
    }
    const { wake } = dispatch(createRetryLoop({ runAttempt }))
    dispatch(addListener({ actionCreator: bugReportQueued, effect: () => void wake() }))
  }
}
