import { existsSync, readdirSync } from 'node:fs'

import { listNativeFiles, OUTPUT_DIRECTORY, PLATFORMS, readJson, readText, runReactNative } from './support.mjs'

/** Checks that every dependency with native code links on both platforms, and that none needs JCenter. */
export function checkAutolinking() {
  const { dependencies } = JSON.parse(runReactNative(['config']))
  const nativeNames = Object.keys(readJson('package.json').dependencies).filter((name) =>
    readdirSync(`node_modules/${name}`).some((fileName) => fileName.endsWith('.podspec')),
  )
  return nativeNames
    .filter((name) => name !== 'react-native')
    .flatMap((name) => {
      const platforms = dependencies[name]?.platforms ?? {}
      const problems = PLATFORMS.filter((platform) => !platforms[platform]).map(
        (platform) => `${name} is not linked on ${platform}`,
      )
      const gradlePath = `${platforms.android?.sourceDir}/build.gradle`
      if (existsSync(gradlePath) && readText(gradlePath).includes('jcenter()')) {
        problems.push(`${name} calls jcenter(), which Gradle 9 removed`)
      }
      return problems
    })
}

/** Runs codegen for every library, and checks that our module implements each generated method on both platforms. */
export function checkCodegen() {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen`
  runReactNative(['codegen', '--platform', 'all', '--outputPath', outputPath])
  const specPath = readdirSync(outputPath, { recursive: true }).find((path) =>
    path.endsWith('NativeLiveStatusSpec.java'),
  )
  if (!specPath) return ['codegen did not generate NativeLiveStatusSpec.java']

  const methodNames = [...readText(`${outputPath}/${specPath}`).matchAll(/public abstract \w+ (\w+)\(/g)].map(
    (match) => match[1],
  )
  return listNativeFiles(/LiveStatusModule\.(kt|mm)$/).flatMap((path) =>
    methodNames
      .filter((name) => !new RegExp(`(override fun |- \\([\\w *]+\\))${name}\\b`).test(readText(path)))
      .map((name) => `${path} does not implement ${name}`),
  )
}
