import { statSync } from 'node:fs'
import { relative } from 'node:path'

import { OUTPUT_DIRECTORY, PLATFORMS, readJson, readText, runCommand, runReactNative } from './support.mjs'

const HERMESC_PATHS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }
const DEVELOPMENT_PATH_PATTERN = /^(dev|e2e)\/|\.spec\.jsx?$/
const REPORTED_PACKAGE_COUNT = 8

/** Bundles index.js for each platform, compiles it to Hermes bytecode, and looks for development code in it. */
export function checkReleaseBundles() {
  return PLATFORMS.flatMap((platform) => {
    const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`
    runReactNative([
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--minify',
      'false',
      '--entry-file',
      'index.js',
      '--bundle-output',
      bundlePath,
      '--sourcemap-output',
      `${bundlePath}.map`,
    ])
    const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`
    runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath])

    const { sources, sourcesContent } = readJson(`${bundlePath}.map`)
    const modules = sources.map((path, index) => ({ path: relative('.', path), size: sourcesContent[index].length }))
    console.log(`${platform}: ${formatSize(statSync(`${bundlePath}.hbc`).size)} of bytecode, ${modules.length} modules`)
    console.log(`  largest sources: ${describeLargestPackages(modules)}`)

    const bundle = readText(bundlePath)
    return [
      ...modules.map(({ path }) => path).filter((path) => DEVELOPMENT_PATH_PATTERN.test(path)),
      ...listTestCredentials().filter((credential) => bundle.includes(credential)),
    ].map((finding) => `the ${platform} release bundle contains ${finding}`)
  })
}

function listTestCredentials() {
  const { password, riders } = readJson('dev/demoRiders.json')
  return [password, ...riders.map(({ email }) => email)]
}

function describeLargestPackages(modules) {
  const sizesByPackage = new Map()
  for (const { path, size } of modules) {
    const packageName = path.match(/node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? 'app'
    sizesByPackage.set(packageName, (sizesByPackage.get(packageName) ?? 0) + size)
  }
  return [...sizesByPackage]
    .sort(([, sizeA], [, sizeB]) => sizeB - sizeA)
    .slice(0, REPORTED_PACKAGE_COUNT)
    .map(([packageName, size]) => `${packageName} ${formatSize(size)}`)
    .join(', ')
}

function formatSize(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`
}
