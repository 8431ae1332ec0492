import fs from 'node:fs/promises'
import { existsSync } from 'node:fs'
import path from 'node:path'

function describeEntry (name, stats) {
  return { name, size: stats.isDirectory() ? 64 : stats.size, mtime: stats.mtime, isDirectory: () => stats.isDirectory() }
}

/** @dr.pogodin/react-native-fs on the computer's disk, with the defects that its source has on `platform`. */
export function createFakeFileSystem ({ directory, platform }) {
  function assertNoFileOnIos (destination) {
    if (platform === 'ios' && existsSync(destination)) throw new Error('an item with the same name already exists')
  }

  return {
    DocumentDirectoryPath: directory,
    exists: async filePath => existsSync(filePath),
    mkdir: async directoryPath => { await fs.mkdir(directoryPath, { recursive: true }) },
    unlink: filePath => fs.rm(filePath, { recursive: true }),
    stat: async filePath => describeEntry(undefined, await fs.stat(filePath)),
    getFSInfo: async () => ({ freeSpace: 40e9, totalSpace: 128e9 }),

    async readDir (directoryPath) {
      const names = await fs.readdir(directoryPath)
      return Promise.all(names.map(async name => describeEntry(name, await fs.stat(path.join(directoryPath, name)))))
    },

    async copyFile (source, destination) {
      assertNoFileOnIos(destination)
      await fs.copyFile(source.replace(/^file:\/\//, ''), destination)
    },

    async moveFile (source, destination) {
      assertNoFileOnIos(destination)
      await fs.rename(source, destination)
    },

    async read (filePath, length, position, encoding = 'utf8') {
      const file = await fs.open(filePath)
      const buffer = Buffer.alloc(platform === 'ios' && length === 0 ? (await file.stat()).size : length)
      const { bytesRead } = await file.read(buffer, 0, buffer.length, position).finally(() => file.close())
      if (platform === 'android' && length > 0 && bytesRead === 0) throw new Error('Base64.encodeToString: length -1')
      return buffer.toString(encoding, 0, bytesRead)
    },

    async write (filePath, contents, position, encoding = 'utf8') {
      const isPositionIgnored = platform === 'ios' && !existsSync(filePath)
      const file = await fs.open(filePath, fs.constants.O_WRONLY | fs.constants.O_CREAT)
      const buffer = Buffer.from(contents, encoding)
      await file.write(buffer, 0, buffer.length, isPositionIgnored ? 0 : position).finally(() => file.close())
    }
  }
}

export const FAKE_BASE64 = {
  toByteArray: text => new Uint8Array(Buffer.from(text, 'base64')),
  fromByteArray: bytes => Buffer.from(bytes).toString('base64')
}
