// Checks what can be checked of the phone builds without Xcode or the Android SDK. Nothing is compiled for a phone.
// Usage: npm run check:native [-- CHECK...]
import { mkdirSync, rmSync } from 'node:fs'

import { checkHermes } from './native/checkHermes.mjs'
import { checkAutolinking, checkCodegen } from './native/checkModules.mjs'
import { checkReleaseBundles } from './native/checkReleaseBundles.mjs'
import { checkSyntax } from './native/checkSyntax.mjs'
import { checkXcodeProject } from './native/checkXcodeProject.mjs'
import { OUTPUT_DIRECTORY } from './native/support.mjs'

const CHECKS = {
  syntax: checkSyntax,
  xcode: checkXcodeProject,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  hermes: checkHermes,
  bundles: checkReleaseBundles,
}

const checkNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS)
const unknownName = checkNames.find((name) => !Object.hasOwn(CHECKS, name))
if (unknownName) {
  console.error(`Unknown check "${unknownName}". Expected one of: ${Object.keys(CHECKS).join(', ')}`)
  process.exit(2)
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const name of checkNames) {
  const problems = await CHECKS[name]()
  console.log(`${name}: ${problems.length === 0 ? 'passed' : 'FAILED'}`)
  for (const problem of problems) console.error(`  ${problem}`)
  if (problems.length > 0) process.exitCode = 1
}
