import { spawn } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { setTimeout } from 'node:timers/promises'
import { createEmulatorProject } from './account/emulator-project.js'
import { PROJECT_ID } from './account/project.js'

const START_TIMEOUT_MS = 240000
const POLL_INTERVAL_MS = 200
const READY_PATTERN = /All emulators ready/
const LOAD_FAILURE_PATTERN = /Failed to load function definition|Enter an? \w+ value for/

function spawnFirebase ({ projectDirectory, exportDirectory, logPath }) {
  const logDescriptor = fs.openSync(logPath, 'w')
  const args = [
    'emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID, '--non-interactive',
    '--import', exportDirectory, '--export-on-exit'
  ]
  const child = spawn('firebase', args, {
    cwd: projectDirectory,
    // Its own process group keeps Ctrl-C from reaching the CLI: a second signal would skip the export and orphan Java.
    detached: true,
    stdio: ['ignore', logDescriptor, logDescriptor],
    env: {
      ...process.env,
      // The CLI finds a running hub through a file in TMPDIR, and reads its login from XDG_CONFIG_HOME.
      TMPDIR: projectDirectory,
      XDG_CONFIG_HOME: projectDirectory,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_MS / 1000)
    }
  })
  fs.closeSync(logDescriptor)
  return child
}

async function waitUntilReady ({ child, logPath }) {
  const deadlineMs = performance.now() + START_TIMEOUT_MS
  while (performance.now() < deadlineMs) {
    await setTimeout(POLL_INTERVAL_MS)
    const log = fs.readFileSync(logPath, 'utf8')
    if (child.pid === undefined) throw new Error('The Firebase CLI (`firebase`) is not on PATH.')
    if (LOAD_FAILURE_PATTERN.test(log)) throw new Error(`The functions failed to load or lack a parameter. See ${logPath}`)
    if (READY_PATTERN.test(log)) return
    if (child.exitCode !== null) throw new Error(`The Firebase emulators exited with code ${child.exitCode}. See ${logPath}`)
  }
  throw new Error(`The Firebase emulators did not start within ${START_TIMEOUT_MS} ms. See ${logPath}`)
}

/** Starts Auth, Firestore and Functions on loopback. `stop()` exports their data to `dataDirectory` for the next start. */
export async function startEmulators ({ ports, dataDirectory }) {
  const exportDirectory = path.resolve(dataDirectory, 'firebase')
  const logPath = path.resolve(dataDirectory, 'emulators.log')
  fs.mkdirSync(exportDirectory, { recursive: true })

  const projectDirectory = await createEmulatorProject({ ports })
  const child = spawnFirebase({ projectDirectory, exportDirectory, logPath })
  const exited = new Promise(resolve => child.once('exit', resolve).once('error', resolve))

  function requestShutdown () {
    if (!child.killed) child.kill('SIGINT')
  }

  async function stop () {
    process.off('exit', requestShutdown)
    requestShutdown()
    await exited
    fs.rmSync(projectDirectory, { recursive: true, force: true })
  }

  process.once('exit', requestShutdown)
  try {
    await waitUntilReady({ child, logPath })
  } catch (error) {
    await stop()
    throw error
  }
  return { stop }
}
