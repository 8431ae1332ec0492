import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { createMemoryReferenceStore } from '#dev/track-id/memory-reference-store.js'
import { firestore, firestoreReferenceStore } from '#test/support/track-id/emulator-firestore.js'

const createReference = id => ({ id, artist: 'Artist', title: id, durationMs: 1000, addedAt: 1, peaks: Uint32Array.of(1, 2 ** 32 - 1) })

for (const [name, store] of Object.entries({ Firestore: firestoreReferenceStore, memory: createMemoryReferenceStore() })) {
  async function createCollection (...ids) {
    const collection = store.getAccountCollection(randomUUID())
    for (const id of ids) await collection.saveReference(createReference(id))
    return collection
  }

  test(`${name}: a reference is loaded as it was saved`, async () => {
    assert.deepEqual(await (await createCollection('a')).loadReferences(), [createReference('a')])
  })

  test(`${name}: the summary counts each reference once`, async () => {
    const collection = await createCollection('a', 'a', 'b', 'c')
    await collection.removeReference('c')
    await collection.removeReference('c')

    const { trackCount, totalDurationMs } = await collection.getSummary()

    assert.deepEqual({ trackCount, totalDurationMs }, { trackCount: 2, totalDurationMs: 2000 })
  })

  test(`${name}: each write changes the revision`, async () => {
    const collection = await createCollection('a')
    const revisions = new Set([(await collection.getSummary()).revision])

    await collection.saveReference(createReference('a'))
    revisions.add((await collection.getSummary()).revision)
    await collection.removeReference('a')
    revisions.add((await collection.getSummary()).revision)

    assert.equal(revisions.size, 3)
  })
}

test('Firestore: references are loaded across pages', async () => {
  const uid = randomUUID()
  const batch = firestore.batch()
  for (let index = 0; index < 401; index++) batch.set(firestore.doc(`users/${uid}/trackId/references/tracks/${index}`), { peaks: Buffer.alloc(4) })
  await batch.commit()

  const references = await firestoreReferenceStore.getAccountCollection(uid).loadReferences()

  assert.deepEqual([references.length, new Set(references.map(reference => reference.id)).size], [401, 401])
})
