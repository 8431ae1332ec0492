import assert from 'node:assert/strict'
import { test } from 'node:test'
import { BYTES_PER_SECOND } from '#app/audio/format.js'
import { createEmitter } from '#app/common/emitter.js'
import { composeLive } from '#app/live/compose.js'
import { selectLiveDestinationName, selectLiveStatus } from '#app/store/live-slice.js'
import { launchPublishing } from '#test/support/publishing/launch-publishing.js'
import { MEMORY_BITRATE_KBPS } from '#test/support/publishing/memory-live-output.js'
import { TEST_INGEST } from '#test/support/publishing/memory-publisher.js'

const CHUNK_MS = 100
const DESTINATION = { name: 'Friday stream', ingest: TEST_INGEST }

async function launchLive (options) {
  const app = await launchPublishing(options)
  const events = createEmitter()
  const recorder = { events, start: async () => { throw new Error('no signal') } }
  const controllers = composeLive({ ...app, recorder })
  await controllers.liveStream.activate()
  let chunkIndex = 0

  return {
    ...app,
    ...controllers,
    events,
    getStatus: () => selectLiveStatus(app.store.getState()),
    getRecords: () => Object.values(app.library.getSessionsById()).flatMap(session => session.liveStreams),
    /** Each chunk is filled with its index. */
    async feedAudio (durationMs) {
      for (let fedMs = 0; fedMs < durationMs; fedMs += CHUNK_MS) {
        await app.clock.advance(CHUNK_MS)
        events.emit({ type: 'audio', bytes: new Uint8Array(BYTES_PER_SECOND * CHUNK_MS / 1000).fill(chunkIndex++) })
      }
      await app.clock.advance(0)
    }
  }
}

async function startStreaming (durationMs = 2000, options) {
  const app = await launchLive(options)
  const { sessionId } = await app.addSession()
  app.liveStream.turnOn(DESTINATION)
  app.events.emit({ type: 'started', sessionId })
  await app.feedAudio(durationMs)
  return app
}

test('a recording is not streamed while the stream is off', async () => {
  const app = await launchLive()
  app.events.emit({ type: 'started', sessionId: (await app.addSession()).sessionId })
  await app.feedAudio(1000)
  assert.deepEqual([app.memoryLiveOutput.connections, app.getRecords()], [[], []])
})

test('a running stream reports its bitrate and health', async () => {
  const app = await startStreaming(5600)
  const { phase, isSlow, bitrateKbps } = app.getStatus()
  assert.deepEqual({ phase, isSlow }, { phase: 'live', isSlow: false })
  assert.ok(Math.abs(bitrateKbps / MEMORY_BITRATE_KBPS - 1) < 0.12, `bitrateKbps is ${bitrateKbps}`)
})

test('the end of the recording sends the last audio, closes the record and turns the stream off', async () => {
  const app = await startStreaming(2300)
  app.events.emit({ type: 'ended' })
  await app.clock.advance(0)
  assert.equal(app.memoryLiveOutput.connections[0].writes.at(-1).at(-1), 22)
  assert.deepEqual([app.getRecords()[0].state, selectLiveDestinationName(app.store.getState()), app.memoryLiveOutput.openCount], ['ended', null, 0])
})

for (const [description, { isNextPart = true, gapMs = 0, isEndedByUser = false }, expectedPhase] of [
  ['the next part of an interrupted set goes live again', {}, 'live'],
  ['a new set after an interrupted one is not streamed', { isNextPart: false }, undefined],
  ['a next part that starts 16 minutes later is not streamed', { gapMs: 16 * 60e3 }, undefined],
  ['the next part is not streamed after the user ended the stream', { isEndedByUser: true }, undefined]
]) {
  test(description, async () => {
    const app = await startStreaming()
    const [previousSessionId] = Object.keys(app.library.getSessionsById())
    if (isEndedByUser) await app.liveStream.turnOff()
    app.events.emit({ type: 'ended' })
    await app.clock.advance(gapMs)

    const { sessionId } = await app.addSession()
    if (isNextPart) await app.library.updateSession(sessionId, session => { session.previousSessionId = previousSessionId })
    app.events.emit({ type: 'started', sessionId })
    await app.feedAudio(1000)
    assert.equal(app.getStatus()?.phase, expectedPhase)
  })
}

test('a drop is retried three times, 5 s apart, and then the stream fails', async () => {
  const app = await startStreaming()
  app.liveOutputScript.fault.set('down')
  await app.feedAudio(60e3)
  assert.deepEqual(app.memoryLiveOutput.connections.slice(1).map(({ startedAtMs }) => startedAtMs), [7000, 12000, 17000])
  assert.deepEqual([app.getStatus().phase, app.getRecords()[0].state], ['failed', 'failed'])
})

test('a retry rejoins at the live position', async () => {
  const app = await startStreaming()
  app.liveOutputScript.fault.set('down')
  app.liveOutputScript.fault.set('none')
  await app.feedAudio(6000)
  assert.equal(app.memoryLiveOutput.connections[1].writes[0][0], 69)
})

test('a connection that lasts 10 s restores the three retries', async () => {
  const app = await startStreaming()
  for (let dropCount = 0; dropCount < 4; dropCount++) {
    app.liveOutputScript.fault.set('down')
    app.liveOutputScript.fault.set('none')
    await app.feedAudio(16e3)
  }
  assert.equal(app.getStatus().phase, 'live')
})

test('a stalled network is reported as slow', async () => {
  const app = await startStreaming()
  app.memoryLiveOutput.isStalled = true
  await app.feedAudio(8000)
  assert.equal(app.getStatus().isSlow, true)
})

test('a connection that falls 20 s behind is dropped', async () => {
  const app = await startStreaming()
  app.memoryLiveOutput.isStalled = true
  await app.feedAudio(21e3)
  assert.equal(app.getStatus().phase, 'retrying')
})

test('a stalled connection is closed after the recording ends', async () => {
  const app = await startStreaming()
  app.memoryLiveOutput.isStalled = true
  await app.feedAudio(1000)
  app.events.emit({ type: 'ended' })
  await app.clock.advance(10e3)
  assert.equal(app.memoryLiveOutput.connections[0].isClosed, true)
})

test('retry after a failure starts a new stream record', async () => {
  const app = await startStreaming()
  app.liveOutputScript.fault.set('down')
  await app.feedAudio(16e3)
  app.liveOutputScript.fault.set('none')
  app.liveStream.retry()
  await app.feedAudio(1000)
  assert.deepEqual(app.getRecords().map(({ state }) => state), ['failed', 'live'])
})

test('a title card that cannot be drawn fails the stream', async () => {
  const app = await startStreaming(500, { createLiveOutput: () => ({ open: async () => { throw new Error('disk full') } }) })
  assert.equal(app.getRecords()[0].state, 'failed')
})

test('a failing record storage does not interrupt the stream', async () => {
  const app = await startStreaming(0)
  app.deviceStorage.failWhen(() => true)
  await app.feedAudio(2000)
  assert.equal(app.getStatus().phase, 'live')
})

test('a stream that a kill interrupted is failed at the next launch', async () => {
  const restarted = await launchLive({ previous: await startStreaming() })
  assert.equal(restarted.getRecords()[0].state, 'failed')
})

test('the stream cannot be turned on offline', async () => {
  const app = await launchLive()
  app.setNetwork({ isOnline: false })
  assert.throws(() => app.liveStream.turnOn(DESTINATION), /Needs internet/)
})

test('Go Live turns the stream off again when the recording cannot start', async () => {
  const app = await launchLive()
  await assert.rejects(app.liveStream.goLive(DESTINATION), /no signal/)
  assert.equal(selectLiveDestinationName(app.store.getState()), null)
})

test('the stream key reaches neither the store nor the record storage', async () => {
  const app = await startStreaming()
  await app.liveDestinations.savePasted(TEST_INGEST)
  app.liveOutputScript.fault.set('down')
  await app.feedAudio(16e3)
  assert.ok(!JSON.stringify([app.store.getState(), [...app.deviceStorage.values]]).includes(TEST_INGEST.streamKey))
})

test('disconnectAll removes the pasted key', async () => {
  const app = await launchLive()
  await app.liveDestinations.savePasted(TEST_INGEST)
  assert.equal(await app.liveDestinations.getPastedName(), 'ingest.invalid')
  await app.connections.disconnectAll()
  assert.equal(await app.liveDestinations.getPastedName(), null)
})
