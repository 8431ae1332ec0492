// Nothing here compiles the native code. It checks that the code parses and that both projects include it.
import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { XMLValidator } from 'fast-xml-parser'
import Parser from 'web-tree-sitter'
import xcode from 'xcode'

const IOS_DIRECTORY = 'ios/Boothtape'
const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/boothtape'
const BRIDGE_NAMES = ['AudioRoute', 'CarDisplay', 'StoreBilling']

const readText = path => fs.readFileSync(path, 'utf8')
const listFiles = (directory, pattern) => fs.readdirSync(directory, { recursive: true }).filter(file => pattern.test(file)).map(file => `${directory}/${file}`)
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]).sort()

await Parser.init()

for (const [language, paths] of [['swift', listFiles(IOS_DIRECTORY, /\.swift$/)], ['kotlin', listFiles(KOTLIN_DIRECTORY, /\.kt$/)]]) {
  const parser = new Parser()
  parser.setLanguage(await Parser.Language.load(`node_modules/tree-sitter-wasms/out/tree-sitter-${language}.wasm`))
  for (const path of paths) {
    test(`${path} parses`, () => {
      const { rootNode } = parser.parse(readText(path))
      assert.equal(rootNode.hasError, false, rootNode.descendantsOfType('ERROR').map(node => `line ${node.startPosition.row + 1}`).join(', '))
    })
  }
}

test('every property list, storyboard, manifest and resource is well-formed XML', () => {
  const paths = [...listFiles(IOS_DIRECTORY, /\.(plist|xcprivacy|entitlements|storyboard)$/), ...listFiles('android/app/src/main', /\.xml$/)]
  assert.deepEqual(paths.filter(path => XMLValidator.validate(readText(path)) !== true), [])
})

const xcodeProject = xcode.project('ios/Boothtape.xcodeproj/project.pbxproj').parseSync()
const listPhaseFiles = phase => phase.files.map(file => file.comment.replace(/ in \w+$/, '')).sort()

test('the Xcode target compiles every Swift and Objective-C file', () => {
  const sourceNames = fs.readdirSync(IOS_DIRECTORY).filter(file => /\.(swift|m)$/.test(file)).sort()
  assert.deepEqual(listPhaseFiles(xcodeProject.pbxSourcesBuildPhaseObj()), sourceNames)
})

test('the Xcode target bundles and declares every font', () => {
  const fontNames = fs.readdirSync('assets/fonts').filter(file => file.endsWith('.otf')).sort()
  assert.deepEqual(listPhaseFiles(xcodeProject.pbxResourcesBuildPhaseObj()).filter(file => file.endsWith('.otf')), fontNames)
  assert.deepEqual(listMatches(readText(`${IOS_DIRECTORY}/Info.plist`), /<string>(.*\.otf)</g), fontNames)
})

test('the Android package registers every module', () => {
  assert.deepEqual(listMatches(readText(`${KOTLIN_DIRECTORY}/BoothtapePackage.kt`), /(\w+)Module\(reactContext\)/g), BRIDGE_NAMES)
})

for (const name of BRIDGE_NAMES) {
  test(`each method that ${name}.m exports exists in Swift`, () => {
    const swiftFunctionNames = listMatches(readText(`${IOS_DIRECTORY}/${name}.swift`), /@objc[^{]*?func (\w+)/g)
    const exportedNames = listMatches(readText(`${IOS_DIRECTORY}/${name}.m`), /RCT_EXTERN_METHOD\((\w+)/g)
    assert.ok(exportedNames.length > 0)
    assert.deepEqual(exportedNames.filter(exportedName => !swiftFunctionNames.includes(exportedName)), [])
  })
}

test('both projects have the version of package.json', () => {
  const { version } = JSON.parse(readText('package.json'))
  assert.deepEqual(listMatches(readText('ios/Boothtape.xcodeproj/project.pbxproj'), /MARKETING_VERSION = (.*);/g), [version, version])
  assert.deepEqual(listMatches(readText('android/app/build.gradle'), /versionName "(.*)"/g), [version])
})
