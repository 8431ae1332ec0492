/**
 * Files on the phone. Every `path` is relative to the documents directory and uses `/`.
 * `put`, `write` and `move` create missing parent directories. Offsets may exceed 2^32.
 *
 * @typedef {object} MediaStore
 * @property {(sourceUri: string, path: string) => Promise<void>} put Copies in a file from outside the store.
 * @property {(path: string) => Promise<FileInfo|null>} get Resolves to null when nothing is at `path`.
 * @property {(path: string) => Promise<void>} remove Removes a file or a directory tree. A missing path is no error.
 * @property {(directory: string) => Promise<FileInfo[]>} list Direct children; none when the directory is missing.
 * @property {(path: string, offset: number, length: number) => Promise<Uint8Array>} read
 *   Fewer bytes at the end of the file. The result is the caller's own and has a byteOffset of 0.
 * @property {(path: string, offset: number, bytes: Uint8Array) => Promise<void>} write
 *   Creates the file when it is missing and never truncates. `bytes` must not change until the promise settles.
 * @property {(fromPath: string, toPath: string) => Promise<void>} move Renames, replacing a file at `toPath`.
 * @property {(directory: string) => Promise<void>} createDirectory
 * @property {() => Promise<number>} getFreeBytes
 * @property {(path: string) => string} getAbsolutePath For FFmpeg and the camera.
 * @property {(path: string) => string} getUri For video views and the share sheet.
 *
 * @typedef {{ path: string, name: string, isDirectory: boolean, sizeBytes: number, modifiedAt: number }} FileInfo
 */

export function getParentDirectory (path) {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')))
}

export function getFileName (path) {
  return path.slice(path.lastIndexOf('/') + 1)
}
