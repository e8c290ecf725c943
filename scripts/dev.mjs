// Starts the API with its jobs, Metro and the browser preview, and stops them all on Ctrl-C.
import { parseArgs } from 'node:util'
import { createServer } from 'vite'

import {
  exitUnlessPortIsFree,
  exitUnlessVirtualEnvironmentExists,
  seedDemoData,
  ServerExitError,
  startDevServer,
  startProcess,
  stopProcess,
} from './support/processes.mjs'

const { values: options } = parseArgs({
  options: {
    'api-port': { type: 'string', default: '8000' },
    'preview-port': { type: 'string', default: '5173' },
    'metro-port': { type: 'string', default: '8081' },
    'no-metro': { type: 'boolean', default: false },
  },
})
const children = []

async function stopAndExit(exitCode) {
  await Promise.all(children.map(stopProcess))
  process.exit(exitCode)
}

function superviseProcess(child) {
  children.push(child)
  child.on('exit', (exitCode) => stopAndExit(exitCode ?? 0))
}

async function startPreview(apiUrl) {
  process.env.VITE_API_URL = apiUrl
  const server = { host: '127.0.0.1', port: Number(options['preview-port']) }
  const preview = await createServer({ configFile: 'dev/preview/vite.config.mjs', server, logLevel: 'warn' })
  await preview.listen()
  return preview.resolvedUrls.local[0]
}

exitUnlessVirtualEnvironmentExists()
// Another server on the API's port would pass the health check, and be seeded.
await exitUnlessPortIsFree(options['api-port'], 'api-port')
if (!options['no-metro']) await exitUnlessPortIsFree(options['metro-port'], 'metro-port')
process.on('SIGINT', () => stopAndExit(0))
process.on('SIGTERM', () => stopAndExit(0))

try {
  const api = await startDevServer({ port: options['api-port'], flags: [] })
  superviseProcess(api.child)
  await seedDemoData(api.url)
  if (!options['no-metro']) {
    const args = ['start', '--port', options['metro-port'], '--no-interactive']
    superviseProcess(startProcess('node_modules/.bin/react-native', args))
    console.log(`Metro    http://127.0.0.1:${options['metro-port']}`)
  }
  console.log(`API      ${api.url}`)
  console.log(`Preview  ${await startPreview(api.url)}`)
} catch (error) {
  if (!(error instanceof ServerExitError)) console.error(error.message)
  await stopAndExit(1)
}
