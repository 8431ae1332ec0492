import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

export const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
export const PLATFORMS = ['ios', 'android']

const CONFIG_PATH = path.join(PROJECT_DIRECTORY, 'config/release.json')
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/release')

export function runReactNativeCli (args) {
  const cliPath = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js')
  return execFileSync(process.execPath, [cliPath, ...args], { cwd: PROJECT_DIRECTORY, encoding: 'utf8', maxBuffer: 2 ** 26 })
}

/** Bundles index.js as a release does. Returns the bundle's path and those of its sources, relative to the project. */
export function buildReleaseBundle (platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`)
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true })

  // The example has empty values: it bundles, and the app refuses to start with it.
  const usesExampleConfig = !fs.existsSync(CONFIG_PATH)
  if (usesExampleConfig) fs.copyFileSync(path.join(PROJECT_DIRECTORY, 'config/release.example.json'), CONFIG_PATH)
  try {
    runReactNativeCli([
      'bundle', '--entry-file', 'index.js', '--platform', platform, '--dev', 'false', '--minify', 'false',
      '--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`
    ])
  } finally {
    if (usesExampleConfig) fs.rmSync(CONFIG_PATH)
  }

  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'))
  return { bundlePath, sourcePaths: sources.map(source => path.relative(PROJECT_DIRECTORY, path.resolve(PROJECT_DIRECTORY, source))) }
}
