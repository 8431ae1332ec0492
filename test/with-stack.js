// Runs a command beside its own stack of local servers, which starts empty and is removed afterwards.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { getPorts } from '#dev/ports.js'
import { startStack } from '#dev/stack.js'

// Differs from the ports of `npm run dev`, so that both can run at once.
const TEST_PORT_BASE = '8181'

const [command, ...args] = process.argv.slice(2)
const portBase = process.env.BOOTHTAPE_PORT_BASE ?? TEST_PORT_BASE
const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'boothtape-stack-'))

// Ctrl-C reaches the command too, and its exit stops the stack.
process.on('SIGINT', () => {})

try {
  const stack = await startStack({ ports: getPorts(portBase), dataDirectory })
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, BOOTHTAPE_PORT_BASE: portBase } })
  process.on('SIGTERM', () => child.kill())
  const [exitCode] = await once(child, 'exit').finally(stack.stop)
  fs.rmSync(dataDirectory, { recursive: true, force: true })
  process.exit(exitCode ?? 1)
} catch (error) {
  console.error(error.message)
  process.exit(1)
}
