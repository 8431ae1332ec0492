import { getFileName, getParentDirectory } from '#app/files/media-store.js'

/** The MediaStore on the phone. `fileSystem` is @dr.pogodin/react-native-fs and `base64` is react-native-quick-base64. */
export function createFileMediaStore ({ fileSystem, base64 }) {
  const getAbsolutePath = path => `${fileSystem.DocumentDirectoryPath}/${path}`
  const hasEntry = path => fileSystem.exists(getAbsolutePath(path))
  const createDirectory = directory => fileSystem.mkdir(getAbsolutePath(directory))

  function createFileInfo (path, entry) {
    const isDirectory = entry.isDirectory()
    return { path, name: getFileName(path), isDirectory, sizeBytes: isDirectory ? 0 : entry.size, modifiedAt: entry.mtime?.getTime() ?? 0 }
  }

  async function remove (path) {
    if (await hasEntry(path)) await fileSystem.unlink(getAbsolutePath(path))
  }

  // iOS refuses to copy or move onto an existing file.
  async function prepareDestination (path) {
    await remove(path)
    await createDirectory(getParentDirectory(path))
  }

  return {
    remove,
    createDirectory,
    getAbsolutePath,
    getUri: path => `file://${encodePath(getAbsolutePath(path))}`,
    getFreeBytes: async () => (await fileSystem.getFSInfo()).freeSpace,

    async put (sourceUri, path) {
      await prepareDestination(path)
      // The library removes the file scheme without decoding the rest.
      const source = sourceUri.startsWith('file://') ? decodeURIComponent(sourceUri) : sourceUri
      await fileSystem.copyFile(source, getAbsolutePath(path))
    },

    async get (path) {
      return await hasEntry(path) ? createFileInfo(path, await fileSystem.stat(getAbsolutePath(path))) : null
    },

    async list (directory) {
      if (!await hasEntry(directory)) return []
      const entries = await fileSystem.readDir(getAbsolutePath(directory))
      return entries.map(entry => createFileInfo(`${directory}/${entry.name}`, entry))
    },

    async read (path, offset, length) {
      // iOS reads the whole file for a length of 0, and Android fails at the end of the file.
      const { size } = await fileSystem.stat(getAbsolutePath(path))
      const availableLength = Math.min(length, size - offset)
      if (availableLength <= 0) return new Uint8Array(0)
      return base64.toByteArray(await fileSystem.read(getAbsolutePath(path), availableLength, offset, 'base64'))
    },

    async write (path, offset, bytes) {
      // iOS ignores the offset when it has to create the file.
      if (!await hasEntry(path)) {
        await createDirectory(getParentDirectory(path))
        await fileSystem.write(getAbsolutePath(path), '', 0, 'base64')
      }
      if (bytes.length > 0) await fileSystem.write(getAbsolutePath(path), base64.fromByteArray(bytes), offset, 'base64')
    },

    async move (fromPath, toPath) {
      if (!await hasEntry(fromPath)) throw new Error(`fromPath "${fromPath}" does not exist`)
      await prepareDestination(toPath)
      await fileSystem.moveFile(getAbsolutePath(fromPath), getAbsolutePath(toPath))
    }
  }
}

function encodePath (path) {
  return path.split('/').map(encodeURIComponent).join('/')
}
