import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { createServer } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'

// npm runs every script in the project's root.
export const SERVER_DIRECTORY = `${process.cwd()}/server`
export const PYTHON_PATH = `${SERVER_DIRECTORY}/.venv/bin/python`

const POLL_INTERVAL_MS = 200

export function exitUnlessVirtualEnvironmentExists() {
  if (existsSync(PYTHON_PATH)) return
  console.error(
    "The server's packages are missing: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
  )
  process.exit(1)
}

/** Opens and closes `requestedPort`, and returns its number. Rejects if it is in use. */
async function probePort(requestedPort) {
  const server = createServer().listen(requestedPort, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address()
  await once(server.close(), 'close')
  return port
}

export function findFreePort() {
  return probePort(0)
}

export async function exitUnlessPortIsFree(port, optionName) {
  try {
    await probePort(Number(port))
  } catch (error) {
    console.error(`Port ${port} is not available (${error.code}). Free it, or: npm run dev -- --${optionName} <port>`)
    process.exit(1)
  }
}

export function startProcess(command, args, options) {
  return spawn(command, args, { stdio: ['ignore', 'inherit', 'inherit'], ...options })
}

export async function runProcess(command, args, options) {
  const [exitCode] = await once(startProcess(command, args, options), 'exit')
  if (exitCode !== 0) throw new Error(`${command} ${args.join(' ')} exited with code ${exitCode}`)
}

export async function stopProcess(child) {
  if (child.exitCode !== null || child.signalCode !== null) return
  child.kill()
  await once(child, 'exit')
}

/** The server has already printed the reason. */
export class ServerExitError extends Error {}

/** Starts `server/dev` and resolves once it answers. `flags` are its command-line options. */
export async function startDevServer({ port, flags, env }) {
  const url = `http://127.0.0.1:${port}`
  const child = startProcess(PYTHON_PATH, ['-m', 'dev', '--port', String(port), ...flags], {
    cwd: SERVER_DIRECTORY,
    env,
  })
  while (!(await isHealthy(url))) {
    const exitStatus = child.exitCode ?? child.signalCode
    if (exitStatus !== null) throw new ServerExitError(`the server exited with status ${exitStatus}`)
    await sleep(POLL_INTERVAL_MS)
  }
  return { url, child }
}

/** Uploads the demo sessions and the rest of the demo data through the API. A second run changes nothing. */
export function seedDemoData(apiUrl) {
  return runProcess('node_modules/.bin/tsx', ['dev/seed/index.js', apiUrl])
}

function isHealthy(url) {
  return fetch(`${url}/api/health`).then(
    (response) => response.ok,
    () => false,
  )
}
