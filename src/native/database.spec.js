import '../../dev/test/nativeLibraries'

import SQLite from 'react-native-sqlite-storage'

import { createDatabase } from './database'

const connection = { executeSql: jest.fn(), sqlBatch: jest.fn() }

beforeEach(() => {
  SQLite.openDatabase.mockResolvedValue(connection)
  connection.executeSql.mockResolvedValue([{ rows: { raw: () => [{ id: 1 }] } }])
})

it('returns the rows of a query', async () => {
  expect(await createDatabase().query('SELECT id FROM t')).toEqual([{ id: 1 }])
})

it('sends statements as one batch', async () => {
  await createDatabase().executeBatch([['DELETE FROM t'], ['INSERT INTO t VALUES (?)', [1]]])
  expect(connection.sqlBatch).toHaveBeenCalledWith([
    ['DELETE FROM t', []],
    ['INSERT INTO t VALUES (?)', [1]],
  ])
})

it('converts a plain rejection to an Error with the code storage', async () => {
  connection.sqlBatch.mockRejectedValueOnce({ message: 'database or disk is full', code: 13 })
  await expect(createDatabase().executeBatch([['DELETE FROM t']])).rejects.toStrictEqual(
    Object.assign(new Error('database or disk is full'), { code: 'storage' }),
  )
})

it('opens the database again only after a failure', async () => {
  SQLite.openDatabase.mockRejectedValueOnce('Could not open database')
  const database = createDatabase()
  await expect(database.query('SELECT 1')).rejects.toThrow('Could not open database')
  await database.query('SELECT 1')
  await database.query('SELECT 1')
  expect(SQLite.openDatabase).toHaveBeenCalledTimes(2)
})
