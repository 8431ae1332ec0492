import assert from 'node:assert/strict'
import path from 'node:path'
import { describe, test } from 'node:test'
import { createFileMediaStore } from '#app/device/system/file-media-store.js'
import { createDiskMediaStore } from '#cli/node/disk-media-store.js'
import { FAKE_BASE64, createFakeFileSystem } from '#test/support/fake-file-system.js'
import { createMemoryMediaStore } from '#test/support/memory-media-store.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

const createPhoneStore = platform => t => createFileMediaStore({
  fileSystem: createFakeFileSystem({ directory: path.join(createTemporaryDirectory(t), 'My Documents'), platform }),
  base64: FAKE_BASE64
})

const DISK_STORES = {
  'iOS adapter': createPhoneStore('ios'),
  'Android adapter': createPhoneStore('android'),
  'disk fake': t => createDiskMediaStore({ rootDirectory: createTemporaryDirectory(t) })
}
const STORES = { ...DISK_STORES, 'memory fake': () => createMemoryMediaStore() }

const BYTES = Uint8Array.of(1, 2, 3, 250)

for (const [name, createStore] of Object.entries(STORES)) {
  describe(`MediaStore contract: ${name}`, () => {
    async function createStoreWithFile (t) {
      const store = createStore(t)
      await store.write('a/b/file', 0, BYTES)
      return store
    }

    test('write creates the parent directories', async t => {
      const store = await createStoreWithFile(t)
      assert.deepEqual(await store.read('a/b/file', 0, 4), BYTES)
    })

    test('write keeps the bytes after the written range', async t => {
      const store = await createStoreWithFile(t)
      await store.write('a/b/file', 1, Uint8Array.of(9))
      assert.deepEqual(await store.read('a/b/file', 0, 4), Uint8Array.of(1, 9, 3, 250))
    })

    test('write honours the offset in a new file', async t => {
      const store = createStore(t)
      await store.write('a/file', 2, Uint8Array.of(7))
      assert.deepEqual(await store.read('a/file', 0, 3), Uint8Array.of(0, 0, 7))
    })

    test('read stops at the end of the file', async t => {
      const store = await createStoreWithFile(t)
      assert.deepEqual(await store.read('a/b/file', 3, 100), Uint8Array.of(250))
      assert.equal((await store.read('a/b/file', 4, 100)).length, 0)
    })

    test('read returns nothing for a length of 0', async t => {
      const store = await createStoreWithFile(t)
      assert.equal((await store.read('a/b/file', 0, 0)).length, 0)
    })

    test('get returns null for a missing path', async t => {
      assert.equal(await createStore(t).get('missing'), null)
    })

    test('list returns the direct children with relative paths', async t => {
      const store = await createStoreWithFile(t)
      await store.write('a/other', 0, BYTES)
      const entries = (await store.list('a')).map(({ path, isDirectory, sizeBytes }) => [path, isDirectory, sizeBytes]).sort()
      assert.deepEqual(entries, [['a/b', true, 0], ['a/other', false, 4]])
    })

    test('list returns nothing for a missing directory', async t => {
      assert.deepEqual(await createStore(t).list('missing'), [])
    })

    test('remove deletes a directory tree and accepts a missing path', async t => {
      const store = await createStoreWithFile(t)
      await store.remove('a')
      await store.remove('a')
      assert.equal(await store.get('a/b/file'), null)
    })

    test('move replaces the destination', async t => {
      const store = await createStoreWithFile(t)
      await store.write('c/file', 0, Uint8Array.of(5))
      await store.move('c/file', 'a/b/file')
      assert.deepEqual(await store.read('a/b/file', 0, 4), Uint8Array.of(5))
    })

    test('move keeps the destination when the source is missing', async t => {
      const store = await createStoreWithFile(t)
      await assert.rejects(store.move('missing', 'a/b/file'))
      assert.deepEqual(await store.read('a/b/file', 0, 4), BYTES)
    })

    test('put copies the file behind a URI', async t => {
      const store = createStore(t)
      await store.write('a/my set #1.wav', 0, BYTES)
      await store.put(store.getUri('a/my set #1.wav'), 'b/copy')
      assert.deepEqual(await store.read('b/copy', 0, 4), BYTES)
    })
  })
}

for (const [name, createStore] of Object.entries(DISK_STORES)) {
  test(`${name} reads and writes past 4 GiB`, async t => {
    const store = createStore(t)
    await store.write('a/sparse', 2 ** 32 + 6, BYTES)
    assert.deepEqual(await store.read('a/sparse', 2 ** 32 + 6, 4), BYTES)
  })
}
