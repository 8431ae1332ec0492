import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openWavSource } from '#app/audio/wav-file.js'
import { CancelledError } from '#app/common/errors.js'
import { getRenderPath } from '#app/library/assets.js'
import { addToneSession, launchEditing, readWholeFile, saveOperations } from '#test/support/editing/editing-services.js'

const OPERATIONS = [{ type: 'cut', startMs: 500, endMs: 700 }, { type: 'fadeOut', startMs: 1500, endMs: 1800 }]
const MARKS = [{ id: 'mark', atMs: 100, method: 'tap', note: null }]

async function saveEdit () {
  const services = await launchEditing()
  const session = await addToneSession(services, { durationMs: 2000, marks: MARKS })
  return { ...services, session, asset: await saveOperations(services, session, OPERATIONS) }
}

function countCalls (fakes, isMatch = () => true) {
  const counter = { count: 0 }
  for (const fake of fakes) fake.failWhen(call => { if (isMatch(call)) counter.count++ })
  return counter
}

const isWavMove = ({ method, args }) => method === 'move' && args[1].endsWith('.wav')

test('the rendered file holds the audio that playback reads', async () => {
  const { editor, mediaStore, asset } = await saveEdit()
  const playbackSource = await editor.openEditSource(asset)

  const renderedSource = await openWavSource({ mediaStore, path: await editor.renderEdit(asset) })

  assert.deepEqual(await renderedSource.readFrames(0, 96000), await playbackSource.readFrames(0, 96000))
})

test('progress rises to 1', async () => {
  const { editor, asset } = await saveEdit()
  const values = []

  await editor.renderEdit(asset, { onProgress: progress => values.push(progress) })

  assert.deepEqual(values, [...values].sort((first, second) => first - second))
  assert.equal(values.at(-1), 1)
})

test('concurrent and later requests share one render', async () => {
  const { editor, mediaStore, asset } = await saveEdit()
  const moves = countCalls([mediaStore], isWavMove)

  await Promise.all([editor.renderEdit(asset), editor.renderEdit(asset)])
  await editor.renderEdit(asset)

  assert.equal(moves.count, 1)
})

test('a file that was removed is rendered again', async () => {
  const { editor, mediaStore, asset } = await saveEdit()
  await mediaStore.remove(await editor.renderEdit(asset))

  assert.ok(await mediaStore.get(await editor.renderEdit(asset)))
})

test('too little space is refused before any write', async () => {
  const { editor, mediaStore, asset } = await saveEdit()
  mediaStore.setFreeBytes(200e6)
  const writes = countCalls([mediaStore], ({ method }) => method === 'write')

  await assert.rejects(editor.renderEdit(asset), { code: 'insufficient-space' })

  assert.equal(writes.count, 0)
})

test('a cancelled render leaves no file', async () => {
  const { editor, mediaStore, session, asset } = await saveEdit()
  const abortController = new AbortController()

  await assert.rejects(editor.renderEdit(asset, { signal: abortController.signal, onProgress: () => abortController.abort() }), CancelledError)

  assert.deepEqual(mediaStore.listFilePaths(), [session.audioPath])
})

test('a render continues while another caller still waits for it', async () => {
  const { editor, asset } = await saveEdit()
  const abortController = new AbortController()

  const [cancelled, waiting] = await Promise.allSettled([
    editor.renderEdit(asset, { signal: abortController.signal, onProgress: () => abortController.abort() }),
    editor.renderEdit(asset)
  ])

  assert.deepEqual([cancelled.reason.name, waiting.status], ['CancelledError', 'fulfilled'])
})

test('a request during a cancellation starts a new render', async () => {
  const { editor, session, asset } = await saveEdit()
  const abortController = new AbortController()
  const cancelled = assert.rejects(editor.renderEdit(asset, { signal: abortController.signal }), CancelledError)
  abortController.abort()

  assert.equal(await editor.renderEdit(asset), getRenderPath(session, asset))
  await cancelled
})

test('an edit that is deleted during its render leaves no file', async () => {
  const { editor, library, mediaStore, session, asset } = await saveEdit()
  const deleteEdit = () => library.updateSession(session.id, draft => { draft.edits = [] })

  await assert.rejects(editor.renderEdit(asset, { onProgress: deleteEdit }), CancelledError)

  assert.deepEqual(mediaStore.listFilePaths(), [session.audioPath])
})

test('a failed background render emits a notice with the cause', async () => {
  const { editor, mediaStore, notices, asset } = await saveEdit()
  const messages = []
  notices.subscribe(notice => messages.push(notice.message))
  mediaStore.setFreeBytes(0)

  await editor.renderInBackground(asset)

  assert.match(messages.join(), /The edit is saved.*Not enough space/)
})

const FAULT_MODES = {
  'one failed call': (callIndex, faultIndex) => callIndex === faultIndex,
  'a kill': (callIndex, faultIndex) => callIndex >= faultIndex
}

for (const [name, isFailing] of Object.entries(FAULT_MODES)) {
  test(`${name} at any point of a render loses nothing and leaves no partial file`, async () => {
    const reference = await saveEdit()
    const calls = countCalls([reference.mediaStore, reference.deviceStorage])
    const referencePath = await reference.editor.renderEdit(reference.asset)
    const callCount = calls.count
    const expectedBytes = await readWholeFile(reference, referencePath)
    const originalBytes = await readWholeFile(reference, reference.session.audioPath)

    for (let faultIndex = 0; faultIndex < callCount; faultIndex++) {
      const services = await saveEdit()
      const { session, asset, mediaStore, deviceStorage } = services
      let callIndex = 0
      for (const fake of [mediaStore, deviceStorage]) fake.failWhen(() => isFailing(callIndex++, faultIndex))
      await Promise.allSettled([services.editor.renderEdit(asset)])
      for (const fake of [mediaStore, deviceStorage]) fake.failWhen(null)

      const restarted = await launchEditing(services)

      const renderPath = getRenderPath(session, asset)
      assert.deepEqual(mediaStore.listFilePaths().filter(path => path.startsWith('tmp/')), [])
      if (await mediaStore.get(renderPath)) assert.deepEqual(await readWholeFile(restarted, renderPath), expectedBytes)
      assert.deepEqual(await readWholeFile(restarted, session.audioPath), originalBytes)
      assert.deepEqual(restarted.library.getSession(session.id).marks, MARKS)
      assert.deepEqual(await readWholeFile(restarted, await restarted.editor.renderEdit(asset)), expectedBytes)
    }
  })
}
