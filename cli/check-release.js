// npm run check:release [-- --update-licences]: everything about a release build that can be checked without Xcode or Gradle.
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { LICENCES_PATH, collectLicences } from './collect-licences.js'
import { PLATFORMS, PROJECT_DIRECTORY, buildReleaseBundle, runReactNativeCli } from './release-bundle.js'

const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }
const DEV_SOURCE_PATTERN = /^(dev|test|cli)\/|node_modules\/react-native-web\//

function checkBundle (platform) {
  const { bundlePath, sourcePaths } = buildReleaseBundle(platform)
  const devSourcePaths = sourcePaths.filter(sourcePath => DEV_SOURCE_PATTERN.test(sourcePath))
  if (devSourcePaths.length > 0) throw new Error(`the ${platform} bundle contains ${devSourcePaths.join(', ')}`)

  const hermescPath = path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', HERMESC_DIRECTORIES[process.platform], 'hermesc')
  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath], { stdio: 'inherit' })
  console.log(`${platform}: ${sourcePaths.length} modules, ${(fs.statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1)} MB of Hermes bytecode`)
  return sourcePaths
}

function checkAutolinking () {
  const libraries = Object.values(JSON.parse(runReactNativeCli(['config'])).dependencies)
  const unlinkedNames = libraries.filter(library => !PLATFORMS.every(platform => library.platforms[platform])).map(library => library.name)
  if (unlinkedNames.length > 0) throw new Error(`not linked on both platforms: ${unlinkedNames.join(', ')}`)
  console.log(`${libraries.length} native libraries autolink on both platforms`)
}

function checkLicences (sourcePaths, shouldUpdate) {
  const licences = collectLicences(sourcePaths)
  if (shouldUpdate) fs.writeFileSync(LICENCES_PATH, licences)
  if (fs.readFileSync(LICENCES_PATH, 'utf8') !== licences) {
    throw new Error('licences.json does not match the bundles. Run: npm run check:release -- --update-licences')
  }
}

try {
  const { values } = parseArgs({ options: { 'update-licences': { type: 'boolean' } } })
  checkAutolinking()
  checkLicences(PLATFORMS.flatMap(checkBundle), values['update-licences'])
} catch (error) {
  console.error(error.message)
  process.exit(1)
}
