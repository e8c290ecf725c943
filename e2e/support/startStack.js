import { rmSync } from 'node:fs'
import { build, preview } from 'vite'

import { findFreePort, seedDemoData, startDevServer, stopProcess } from '../../scripts/support/processes.mjs'

/**
 * Playwright's global setup: the API on a temporary database with the demo data, and a build of the preview, both on
 * free ports. With PREVIEW_URL set, the tests use that running `npm run dev` instead.
 */
export default async function startStack() {
  if (process.env.PREVIEW_URL) return
  const api = await startDevServer({ port: await findFreePort(), flags: ['--temporary-database'] })
  process.env.VITE_API_URL = api.url
  const port = await findFreePort()
  const outDir = `${process.cwd()}/.cache/preview-${port}`
  const config = { configFile: 'dev/preview/vite.config.mjs', logLevel: 'error', build: { outDir } }
  try {
    await Promise.all([build(config), seedDemoData(api.url)])
  } catch (error) {
    await stopProcess(api.child)
    throw error
  }
  const previewServer = await preview({ ...config, preview: { host: '127.0.0.1', port } })
  process.env.PREVIEW_URL = `http://127.0.0.1:${port}`

  return async () => {
    await Promise.all([previewServer.close(), stopProcess(api.child)])
    rmSync(outDir, { recursive: true })
  }
}
