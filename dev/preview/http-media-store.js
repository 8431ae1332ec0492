import { createObservable } from '#app/common/observable.js'

const COPY_CHUNK_BYTES = 8 * 1024 * 1024

/** A MediaStore whose files are on the dev server's disk. `setFreeBytes` simulates a phone that is filling up. */
export async function createHttpMediaStore ({ devServerUrl }) {
  const simulatedFreeBytes = createObservable(null)
  let writtenBytes = 0

  async function postRequest (name, query, body) {
    const response = await fetch(`${devServerUrl}/files/${name}?${new URLSearchParams(query)}`, { method: 'POST', body })
    if (!response.ok) throw new Error((await response.json()).message)
    return response
  }

  const requestJson = async (...args) => (await postRequest(...args)).json()
  const rootDirectory = await requestJson('root')

  async function write (path, offset, bytes) {
    // Chromium uploads a Blob far faster than a typed array.
    await requestJson('write', { path, offset }, new Blob([bytes]))
    writtenBytes += bytes.length
  }

  return {
    write,
    get: path => requestJson('get', { path }),
    list: path => requestJson('list', { path }),
    remove: async path => { await requestJson('remove', { path }) },
    move: async (path, toPath) => { await requestJson('move', { path, toPath }) },
    createDirectory: async path => { await requestJson('create-directory', { path }) },
    read: async (path, offset, length) => new Uint8Array(await (await postRequest('read', { path, offset, length })).arrayBuffer()),
    getAbsolutePath: path => `${rootDirectory}/${path}`,
    getUri: path => `${devServerUrl}/files/content?${new URLSearchParams({ path })}`,

    async put (sourceUri, path) {
      const blob = await (await fetch(sourceUri)).blob()
      await requestJson('remove', { path })
      await write(path, 0, new Uint8Array(0))
      for (let offset = 0; offset < blob.size; offset += COPY_CHUNK_BYTES) {
        await requestJson('write', { path, offset }, blob.slice(offset, offset + COPY_CHUNK_BYTES))
      }
    },

    async getFreeBytes () {
      return simulatedFreeBytes.get() === null ? requestJson('free-bytes') : Math.max(0, simulatedFreeBytes.get() - writtenBytes)
    },

    simulatedFreeBytes,
    setFreeBytes (freeBytes) {
      writtenBytes = 0
      simulatedFreeBytes.set(freeBytes)
    }
  }
}
