import { expect, test } from '@playwright/test'
import { spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'

test('npm run dev explains a busy API port in one line', async () => {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address()

  const { status, stderr } = spawnSync('node', ['scripts/dev.mjs', '--api-port', String(port)], { encoding: 'utf8' })
  server.close()

  expect(status).toBe(1)
  expect(stderr).toBe(`Port ${port} is not available (EADDRINUSE). Free it, or: npm run dev -- --api-port <port>\n`)
})
