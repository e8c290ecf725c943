import { addListener, createSlice } from '@reduxjs/toolkit'

import { accountDeleted, selectUserId, signedOut } from '../auth/authSlice'
import { toastShown } from '../toast/toastSlice'

/** The ids of deleted accounts whose data is still on the phone, so that a restart resumes an interrupted wipe. */
export const accountWipesSlice = createSlice({
  name: 'accountWipes',
  initialState: { userIds: [] },
  reducers: {
    accountWiped: (state, { payload: userId }) => ({ userIds: state.userIds.filter((id) => id !== userId) }),
  },
  extraReducers: (builder) =>
    builder.addCase(accountDeleted, (state, { payload: userId }) => void state.userIds.push(userId)),
  selectors: { selectUserIdsToWipe: (state) => state.userIds },
})

/** Signs a deleted account out, and removes its data from the phone. */
export function startAccountWipes() {
  return (dispatch, getState, extra) => {
    async function wipeDeletedAccounts() {
      for (const userId of accountWipesSlice.selectors.selectUserIdsToWipe(getState())) {
        if (selectUserId(getState()) === userId) {
          dispatch(signedOut())
          dispatch(toastShown(extra.i18n.t('errors.account_deleted')))
        }
        await wipeAccount(extra, userId)
        dispatch(accountWipesSlice.actions.accountWiped(userId))
      }
    }
    const runWipes = () => wipeDeletedAccounts().catch((error) => console.warn('the account wipe failed:', error))
    dispatch(addListener({ actionCreator: accountDeleted, effect: runWipes }))
    return runWipes()
  }
}

/** Deletes the rows of every table with a `user_id` column, and the stored file that each row's `file_name` names. */
async function wipeAccount({ services: { database, fileSystem, location }, tokenStore }, userId) {
  const tables = await listUserTables(database)
  for (const { name } of tables.filter((table) => table.columnNames.includes('file_name'))) {
    const rows = await database.query(`SELECT file_name FROM "${name}" WHERE user_id = ? AND file_name NOT NULL`, [
      userId,
    ])
    for (const row of rows) await fileSystem.deleteStoredFile(row.file_name)
  }
  await database.executeBatch(tables.map(({ name }) => [`DELETE FROM "${name}" WHERE user_id = ?`, [userId]]))
  await location.clearStoredFixes()
  await tokenStore.removeTokens(userId)
}

async function listUserTables(database) {
  const tables = []
  for (const { name } of await database.query("SELECT name FROM sqlite_master WHERE type = 'table'")) {
    const columns = await database.query(`PRAGMA table_info("${name}")`)
    tables.push({ name, columnNames: columns.map((column) => column.name) })
  }
  return tables.filter((table) => table.columnNames.includes('user_id'))
}
