import { transformSync } from '@babel/core'
import { writeFileSync } from 'node:fs'
import { build } from 'vite'

import { OUTPUT_DIRECTORY, runCommand } from './support.mjs'

const HERMES_PATHS = { linux: 'linux64-bin/hermes', darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' }

/**
 * Runs hermesProbe.js on standalone Hermes 0.12. It is older than the app's Hermes and, unlike Node, has no
 * TextDecoder, Buffer or Intl.PluralRules, so a library that depends on one of them fails here.
 */
export async function checkHermes() {
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    define: { 'process.env.NODE_ENV': '"production"' },
    resolve: { conditions: ['react-native'] },
    build: {
      write: false,
      minify: false,
      lib: { entry: 'scripts/native/hermesProbe.js', formats: ['iife'], name: 'probe' },
    },
  })
  const { code } = transformSync(output[0].code, {
    configFile: false,
    filename: 'probe.js',
    compact: true,
    presets: [
      ['module:@react-native/babel-preset', { unstable_transformProfile: 'default', enableBabelRuntime: false }],
    ],
  })
  const probePath = `${OUTPUT_DIRECTORY}/probe.js`
  writeFileSync(probePath, code)
  const report = runCommand(`node_modules/hermes-engine-cli/${HERMES_PATHS[process.platform]}`, ['-w', probePath])
  return report.split('\n').filter(Boolean)
}
