import fs from 'node:fs'
import net from 'node:net'
import path from 'node:path'

const STACK_PROGRAMS = { java: 'Java 17', firebase: 'the Firebase CLI 14', ffmpeg: 'FFmpeg', ffprobe: 'FFmpeg' }

/** The absolute path of the first of `names` that is on PATH, or undefined. */
export function findProgram (...names) {
  const directories = process.env.PATH.split(path.delimiter)
  return names.flatMap(name => directories.map(directory => path.join(directory, name))).find(candidate => fs.existsSync(candidate))
}

export function assertProgramsInstalled () {
  for (const [name, product] of Object.entries(STACK_PROGRAMS)) {
    if (!findProgram(name)) throw new Error(`\`${name}\` is not on PATH. Install ${product}; see the README.`)
  }
}

function isPortFree (port) {
  return new Promise(resolve => {
    const server = net.createServer()
    server.once('error', () => resolve(false))
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)))
  })
}

export async function assertPortsFree (ports) {
  for (const [name, port] of Object.entries(ports)) {
    if (!await isPortFree(port)) throw new Error(`Port ${port} (${name}) is in use. Stop that program, or set BOOTHTAPE_PORT_BASE to another first port.`)
  }
}
