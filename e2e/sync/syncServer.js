import { test as baseTest } from '@playwright/test'
import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'

import { createApiClient, DEMO_PASSWORD, sendRequest } from '../../dev/seed/apiClient'
import {
  findFreePort,
  PYTHON_PATH,
  SERVER_DIRECTORY,
  startDevServer,
  stopProcess,
} from '../../scripts/support/processes.mjs'

function callDatabaseFunction(name, argument) {
  const script = `import sys; from dev.databases import ${name}; print(${name}(sys.argv[1]))`
  return execFileSync(PYTHON_PATH, ['-c', script, argument], { cwd: SERVER_DIRECTORY, encoding: 'utf8' }).trim()
}

/** These tests need no browser. `server` is a real server of their own, whose database outlives a restart. */
export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const databaseUrl = callDatabaseFunction('build_database_url', `gustline_sync_${randomUUID().slice(0, 8)}`)
      const options = { port: await findFreePort(), flags: [], env: { ...process.env, DATABASE_URL: databaseUrl } }
      let api = await startDevServer(options)
      await use({
        url: api.url,
        executeSql(statement) {
          const script = `import sys, psycopg2; c = psycopg2.connect(sys.argv[1]); c.cursor().execute(sys.argv[2]); c.commit()`
          execFileSync(PYTHON_PATH, ['-c', script, databaseUrl, statement])
        },
        async restart() {
          api.child.kill('SIGKILL')
          await once(api.child, 'exit')
          api = await startDevServer(options)
        },
      })
      await stopProcess(api.child)
      callDatabaseFunction('drop_database', databaseUrl)
    },
    { scope: 'worker' },
  ],
})

export async function createRider(server) {
  const body = { email: `${randomUUID()}@example.com`, displayName: 'Alex Rivera', password: DEMO_PASSWORD }
  return createApiClient(server.url, await sendRequest(server.url, { method: 'POST', path: '/api/auth/sign-up', body }))
}

/** Returns the rider's sessions on the server, oldest first, each with the `pointTimes` of its track. */
export async function readServerSessions(rider) {
  const sessions = []
  for (let page = { changeNumber: 0, hasMore: true }; page.hasMore;) {
    page = await rider.request('GET', `/api/session-changes?after=${page.changeNumber}`)
    for (const session of page.sessions) {
      const track = await rider.request('GET', `/api/sessions/${session.id}/track`)
      sessions.push({ ...session, pointTimes: track.points.t })
    }
  }
  return sessions.sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt))
}
