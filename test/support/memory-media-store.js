import { getFileName, getParentDirectory } from '#app/files/media-store.js'

const URI_PREFIX = 'memory:///'

/** A MediaStore in memory. Wrap it with `addFaultInjection` to make calls fail. */
export function createMemoryMediaStore ({ freeBytes = 40e9 } = {}) {
  const files = new Map()
  const directories = new Set()

  function createDirectories (directory) {
    for (let path = directory; path !== ''; path = getParentDirectory(path)) directories.add(path)
  }

  function getFile (path) {
    if (!files.has(path)) throw new Error(`ENOENT: no file at "${path}"`)
    return files.get(path)
  }

  function storeFile (path, file) {
    createDirectories(getParentDirectory(path))
    files.set(path, file)
  }

  function getInfo (path) {
    if (!files.has(path) && !directories.has(path)) return null
    return { path, name: getFileName(path), isDirectory: directories.has(path), sizeBytes: files.get(path)?.sizeBytes ?? 0, modifiedAt: files.get(path)?.modifiedAt ?? 0 }
  }

  const listTree = root => [...directories, ...files.keys()].filter(path => path === root || path.startsWith(`${root}/`))

  return {
    get: async path => getInfo(path),
    list: async directory => [...directories, ...files.keys()].filter(path => getParentDirectory(path) === directory).map(getInfo),
    createDirectory: async directory => createDirectories(directory),
    getFreeBytes: async () => freeBytes,
    getAbsolutePath: path => `/${path}`,
    getUri: path => URI_PREFIX + path,

    async put (sourceUri, path) {
      const source = getFile(sourceUri.slice(URI_PREFIX.length))
      storeFile(path, { ...source, buffer: source.buffer.slice() })
    },

    async remove (root) {
      for (const path of listTree(root)) {
        files.delete(path)
        directories.delete(path)
      }
    },

    async read (path, offset, length) {
      const { buffer, sizeBytes } = getFile(path)
      return buffer.slice(Math.min(offset, sizeBytes), Math.min(offset + length, sizeBytes))
    },

    async write (path, offset, bytes) {
      const file = files.get(path) ?? { buffer: new Uint8Array(0), sizeBytes: 0 }
      const sizeBytes = Math.max(file.sizeBytes, offset + bytes.length)
      let { buffer } = file
      if (sizeBytes > buffer.length) {
        buffer = new Uint8Array(Math.max(sizeBytes, 2 * buffer.length))
        buffer.set(file.buffer)
      }
      buffer.set(bytes, offset)
      storeFile(path, { buffer, sizeBytes, modifiedAt: Date.now() })
    },

    async move (fromPath, toPath) {
      const file = getFile(fromPath)
      files.delete(fromPath)
      storeFile(toPath, file)
    },

    // Test controls
    listFilePaths: () => [...files.keys()].sort(),
    setFreeBytes: nextFreeBytes => { freeBytes = nextFreeBytes }
  }
}
