import { OUTPUT_DIRECTORY, runCommand, runReactNative } from './support.mjs'

const HERMES_PATHS = { linux: 'linux64-bin/hermes', darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' }

/**
 * Bundles hermesProbe.js with Metro and runs it on standalone Hermes 0.12. That version is older than the app's
 * and, unlike Node, has no TextDecoder, Buffer or Intl.PluralRules, so a library that needs one fails here.
 */
export function checkHermes() {
  const probePath = `${OUTPUT_DIRECTORY}/probe.js`
  runReactNative([
    'bundle',
    ...['--platform', 'android', '--dev', 'false', '--minify', 'false', '--unstable-transform-profile', 'default'],
    ...['--entry-file', 'scripts/native/hermesProbe.js', '--bundle-output', probePath],
  ])
  const report = runCommand(`node_modules/hermes-engine-cli/${HERMES_PATHS[process.platform]}`, ['-w', probePath])
  return report.split('\n').filter(Boolean)
}
