/** Applies each of `migrations` that `database` lacks, in a transaction of its own. */
export async function migrateDatabase(database, migrations) {
  await database.executeBatch([['CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY NOT NULL)']])
  const appliedNames = (await database.query('SELECT name FROM migrations')).map((row) => row.name)
  for (const { name, statements } of migrations.filter((migration) => !appliedNames.includes(migration.name))) {
    await database.executeBatch([...statements.map((sql) => [sql]), ['INSERT INTO migrations VALUES (?)', [name]]])
  }
}
