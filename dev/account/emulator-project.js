import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { getFunctionsConfig as getPublishingConfig } from '../publishing/functions-config.js'
import { getFunctionsConfig as getAccountConfig } from './functions-config.js'

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))
const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks']

const readRootJson = async file => JSON.parse(await fs.readFile(path.join(ROOT_DIRECTORY, file), 'utf8'))

function formatDotenv (values) {
  return Object.entries(values).map(([name, value]) => `${name}=${JSON.stringify(String(value))}\n`).join('')
}

function createEmulatorSettings (ports) {
  const settings = Object.fromEntries(EMULATOR_NAMES.map(name => [name, { host: '127.0.0.1', port: ports[name] }]))
  settings.firestore.websocketPort = ports.firestoreWebSocket
  return { ...settings, ui: { enabled: false }, singleProjectMode: false }
}

/**
 * Creates a temporary Firebase project that links to the real rules and functions, and returns its directory.
 * The CLI reads secrets only from the functions directory, so two stacks cannot share the one in the repository.
 */
export async function createEmulatorProject ({ ports }) {
  const configs = await Promise.all([getAccountConfig({ ports }), getPublishingConfig({ ports })])
  const firebaseConfig = await readRootJson('firebase.json')
  const files = {
    'firebase.json': JSON.stringify({ ...firebaseConfig, emulators: createEmulatorSettings(ports) }),
    'functions/package.json': JSON.stringify({ ...await readRootJson('functions/package.json'), main: 'source/index.js' }),
    'functions/.env.local': formatDotenv(Object.assign({}, ...configs.map(config => config.params))),
    'functions/.secret.local': formatDotenv(Object.assign({}, ...configs.map(config => config.secrets))),
    // A recent fetch time suppresses the CLI's message-of-the-day request.
    'configstore/firebase-tools.json': JSON.stringify({ motd: { fetched: Date.now() } })
  }
  const links = {
    'functions/source': 'functions',
    node_modules: 'node_modules',
    [firebaseConfig.firestore.rules]: firebaseConfig.firestore.rules,
    [firebaseConfig.firestore.indexes]: firebaseConfig.firestore.indexes
  }

  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'boothtape-'))
  for (const [file, content] of Object.entries(files)) {
    await fs.mkdir(path.dirname(path.join(directory, file)), { recursive: true })
    await fs.writeFile(path.join(directory, file), content)
  }
  for (const [link, target] of Object.entries(links)) await fs.symlink(path.join(ROOT_DIRECTORY, target), path.join(directory, link))
  return directory
}
