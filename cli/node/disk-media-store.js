import fs from 'node:fs/promises'
import nodePath from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

/** A MediaStore in `rootDirectory` on the computer's disk. It refuses any path outside that directory. */
export function createDiskMediaStore ({ rootDirectory }) {
  const root = nodePath.resolve(rootDirectory)

  function getAbsolutePath (path) {
    const absolutePath = nodePath.resolve(root, path)
    if (absolutePath !== root && !absolutePath.startsWith(root + nodePath.sep)) {
      throw new RangeError(`path "${path}" is outside the media store`)
    }
    return absolutePath
  }

  async function createParentDirectory (path) {
    await fs.mkdir(nodePath.dirname(getAbsolutePath(path)), { recursive: true })
  }

  async function get (path) {
    const stats = await fs.stat(getAbsolutePath(path)).catch(ignoreMissingFile)
    if (!stats) return null
    const isDirectory = stats.isDirectory()
    return { path, name: nodePath.basename(path), isDirectory, sizeBytes: isDirectory ? 0 : stats.size, modifiedAt: Math.round(stats.mtimeMs) }
  }

  return {
    get,
    getAbsolutePath,
    getUri: path => pathToFileURL(getAbsolutePath(path)).href,

    async put (sourceUri, path) {
      await createParentDirectory(path)
      await fs.copyFile(fileURLToPath(sourceUri), getAbsolutePath(path))
    },

    async remove (path) {
      await fs.rm(getAbsolutePath(path), { recursive: true, force: true })
    },

    async list (directory) {
      const names = await fs.readdir(getAbsolutePath(directory)).catch(ignoreMissingFile) ?? []
      const entries = await Promise.all(names.map(name => get(nodePath.posix.join(directory, name))))
      return entries.filter(Boolean)
    },

    async read (path, offset, length) {
      const file = await fs.open(getAbsolutePath(path), 'r')
      try {
        const { size } = await file.stat()
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)))
        await file.read(bytes, 0, bytes.length, offset)
        return bytes
      } finally {
        await file.close()
      }
    },

    async write (path, offset, bytes) {
      await createParentDirectory(path)
      const file = await fs.open(getAbsolutePath(path), fs.constants.O_WRONLY | fs.constants.O_CREAT)
      try {
        const { bytesWritten } = await file.write(bytes, 0, bytes.length, offset)
        if (bytesWritten < bytes.length) throw new Error(`wrote ${bytesWritten} of ${bytes.length} bytes to "${path}"`)
      } finally {
        await file.close()
      }
    },

    async move (fromPath, toPath) {
      await createParentDirectory(toPath)
      await fs.rename(getAbsolutePath(fromPath), getAbsolutePath(toPath))
    },

    async createDirectory (directory) {
      await fs.mkdir(getAbsolutePath(directory), { recursive: true })
    },

    async getFreeBytes () {
      await fs.mkdir(root, { recursive: true })
      const { bavail, bsize } = await fs.statfs(root)
      return bavail * bsize
    }
  }
}

function ignoreMissingFile (error) {
  if (error.code !== 'ENOENT') throw error
}
