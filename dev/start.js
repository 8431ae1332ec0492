// npm run dev
import { fileURLToPath } from 'node:url'
import { getPorts } from './ports.js'
import { startStack } from './stack.js'

const ports = getPorts(process.env.BOOTHTAPE_PORT_BASE)
const dataDirectory = fileURLToPath(new URL('../.dev-data', import.meta.url))

// The listeners stay, because npm forwards Ctrl-C a second time while the emulators export their data.
const stopRequested = new Promise(resolve => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve)
})

try {
  console.log('Starting the emulators, the local servers and Metro…')
  const stack = await startStack({ ports, dataDirectory })
  console.log(`Boothtape preview: http://127.0.0.1:${ports.preview}/  (the first load takes about a minute; Ctrl-C stops everything)`)
  await stopRequested
  console.log('Saving the dev data…')
  await stack.stop()
  process.exit(0)
} catch (error) {
  console.error(error.message)
  process.exit(1)
}
