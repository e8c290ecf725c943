import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'

export const OUTPUT_DIRECTORY = '.cache/native'
export const PLATFORMS = ['android', 'ios']

const NATIVE_DIRECTORIES = ['android', 'ios', 'modules']
const BUILD_DIRECTORY_NAMES = ['build', 'Pods', 'DerivedData', '.gradle', '.cxx', 'node_modules']

export function readText(path) {
  return readFileSync(path, 'utf8')
}

export function readJson(path) {
  return JSON.parse(readText(path))
}

/** Returns the standard output, and throws if the exit code is not 0. */
export function runCommand(command, args) {
  return execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe', maxBuffer: 64 * 1024 * 1024 })
}

export function runReactNative(args) {
  return runCommand('node_modules/.bin/react-native', args)
}

/** Returns the paths of the native source files that match `pattern`. */
export function listNativeFiles(pattern) {
  return NATIVE_DIRECTORIES.flatMap(listSourceFiles).filter((path) => pattern.test(path))
}

function listSourceFiles(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const path = `${directory}/${entry.name}`
    if (!entry.isDirectory()) return [path]
    return BUILD_DIRECTORY_NAMES.includes(entry.name) ? [] : listSourceFiles(path)
  })
}
