import xcode from '@bacons/xcode/json'
import { existsSync, readdirSync } from 'node:fs'
import plist from 'plist'

import { listNativeFiles, readJson, readText } from './support.mjs'

const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g

/** Checks that the Xcode project and Info.plist agree with the files, the fonts and the version of the app. */
export function checkXcodeProject() {
  const { objects } = xcode.parse(readText('ios/Gustline.xcodeproj/project.pbxproj'))
  const info = plist.parse(readText('ios/Gustline/Info.plist'))
  const fontNames = readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf'))
  return [
    ...findDanglingIds(objects),
    ...findMissingFiles(objects),
    ...findUnbuiltFiles(objects, [
      ...listNativeFiles(/^ios\/.*\.swift$/).map((path) => path.slice('ios/'.length)),
      ...fontNames.map((name) => `../assets/fonts/${name}`),
    ]),
    ...fontNames.filter((name) => !info.UIAppFonts.includes(name)).map((name) => `UIAppFonts lacks ${name}`),
    ...findWrongVersions(objects),
    ...findUntranslatedPurposes(info),
  ]
}

function listObjects(objects, isa) {
  return Object.values(objects).filter((object) => object.isa === isa)
}

function findDanglingIds(objects) {
  const referencedIds = new Set(JSON.stringify(objects).match(OBJECT_ID_PATTERN))
  return [...referencedIds].filter((id) => !objects[id]).map((id) => `the project refers to missing object ${id}`)
}

function findMissingFiles(objects) {
  return listObjects(objects, 'PBXFileReference')
    .filter(({ sourceTree, path }) => sourceTree === '<group>' && !path.startsWith('Target Support Files/'))
    .filter(({ path }) => !existsSync(`ios/${path}`))
    .map(({ path }) => `the project refers to missing file ${path}`)
}

function findUnbuiltFiles(objects, expectedPaths) {
  const builtPaths = listObjects(objects, 'PBXBuildFile').map(({ fileRef }) => objects[fileRef]?.path)
  return expectedPaths.filter((path) => !builtPaths.includes(path)).map((path) => `${path} is in no target`)
}

function findWrongVersions(objects) {
  const { version } = readJson('package.json')
  return listObjects(objects, 'XCBuildConfiguration')
    .map(({ buildSettings }) => buildSettings.MARKETING_VERSION)
    .filter((marketingVersion) => marketingVersion && marketingVersion !== version)
    .map((marketingVersion) => `MARKETING_VERSION is ${marketingVersion}, and package.json has ${version}`)
}

function findUntranslatedPurposes(info) {
  const purposeKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'))
  return info.CFBundleLocalizations.flatMap((language) => {
    const path = `ios/Gustline/${language}.lproj/InfoPlist.strings`
    return purposeKeys.filter((key) => !readText(path).includes(`"${key}" = "`)).map((key) => `${path} lacks ${key}`)
  })
}
