import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import { basename } from 'node:path'

const BUNDLE_DIRECTORY = '.cache/hermes'
const HERMES_PATHS = { linux: 'linux64-bin/hermes', darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' }

/** Bundles `entryPath` with Metro, runs it on standalone Hermes 0.12 and returns its standard output. */
export function runOnHermes(entryPath) {
  const bundlePath = `${BUNDLE_DIRECTORY}/${basename(entryPath)}`
  const options = { encoding: 'utf8', stdio: 'pipe' }
  const bundleArguments = [
    '--platform',
    'android',
    '--dev',
    'false',
    '--minify',
    'false',
    '--unstable-transform-profile',
    'default',
    '--entry-file',
    entryPath,
    '--bundle-output',
    bundlePath,
  ]
  mkdirSync(BUNDLE_DIRECTORY, { recursive: true })
  execFileSync('node_modules/.bin/react-native', ['bundle', ...bundleArguments], options)
  return execFileSync(`node_modules/hermes-engine-cli/${HERMES_PATHS[process.platform]}`, ['-w', bundlePath], options)
}
