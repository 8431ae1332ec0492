import assert from 'node:assert/strict'
import { test } from 'node:test'
import { packFrames } from '#app/audio/pcm.js'
import { selectStartBlocker } from '#app/recording/start-blocker.js'
import { selectInput, selectRoutingStep } from '#app/store/recording-slice.js'
import { createDanceMusic } from '#dev/recording/dance-music.js'
import { MIXER_LAYOUTS } from '#dev/recording/simulated-mixer.js'
import { launchRecorder, readRecordedBytes, relaunch } from '#test/support/recording/launch-recorder.js'

const mix = createDanceMusic({ seed: 11 })
const deck = createDanceMusic({ seed: 12 })

const launchXone96 = mixerOptions => launchRecorder({ mixerOptions: { ...MIXER_LAYOUTS.xone96, mix, deck, ...mixerOptions } })

/** Follows the instructions of the check, opens the faders again, and resolves to its result. */
async function runCheck ({ audioInput, clock, routingCheck, select }) {
  const endCheck = routingCheck.begin()
  await clock.advance(2500)
  audioInput.setState({ areFadersOpen: false })
  routingCheck.confirmFadersClosed()
  await clock.advance(2000)
  const result = select(selectRoutingStep)
  endCheck()
  audioInput.setState({ areFadersOpen: true })
  await clock.advance(500)
  return result
}

test('a 12-channel mixer fails the check on the deck pair 1/2', async () => {
  const services = await launchXone96()
  assert.equal(await runCheck(services), 'failed')
  await assert.rejects(services.recorder.start(), { code: 'routing-unchecked' })
})

test('a 12-channel mixer passes on 11/12 and records the mix', async () => {
  const services = await launchXone96()
  await services.routingCheck.selectChannelPair(10)
  assert.equal(await runCheck(services), 'passed')

  const sessionId = await services.recorder.start()
  await services.clock.advance(1000)
  await services.recorder.stop()
  const { left, right } = mix.renderFrames(5 * 48_000, 48_000)
  assert.deepEqual(await readRecordedBytes(services, services.library.getSession(sessionId)), packFrames(left, right))
})

test('the Xone:24C layout passes on 1/2', async () => {
  const services = await launchRecorder({ mixerOptions: MIXER_LAYOUTS.xone24c })
  assert.equal(await runCheck(services), 'passed')
  assert.equal(services.select(selectStartBlocker), null)
})

test('a silent pair stays at the first step', async () => {
  const services = await launchXone96()
  await services.routingCheck.selectChannelPair(4)
  assert.equal(await runCheck(services), 'play-track')
})

test('a breakdown on a raw deck is not taken for closed faders', async () => {
  const { clock, routingCheck, select } = await launchXone96()
  routingCheck.begin()
  await clock.advance(deck.listDropTimesMs(100_000)[0] - 10_000)
  routingCheck.confirmFadersClosed()
  await clock.advance(2000)
  assert.equal(select(selectRoutingStep), 'failed')
})

test('the pair and its result are remembered for the device', async () => {
  const services = await launchXone96()
  await services.routingCheck.selectChannelPair(10)
  await runCheck(services)
  const { audioInput, clock, select } = await relaunch(services)
  audioInput.plug(MIXER_LAYOUTS.xone96)
  await clock.advance(1000)
  assert.deepEqual([select(selectInput).firstChannel, select(selectStartBlocker)], [10, null])
})

test('a passed check does not cover another pair', async () => {
  const services = await launchXone96()
  await services.routingCheck.selectChannelPair(10)
  await runCheck(services)
  await services.routingCheck.selectChannelPair(0)
  assert.equal(services.select(selectStartBlocker), 'routing-unchecked')
})

for (const [canSelectChannels, expectedFirstChannel] of [[true, 10], [false, 0]]) {
  test(`the Xone:96 model presets channel ${expectedFirstChannel} when canSelectChannels is ${canSelectChannels}`, async () => {
    const { clock, settings, select } = await launchXone96({ canSelectChannels })
    await settings.update({ mixerModelId: 'xone-96' })
    await clock.advance(1000)
    assert.equal(select(selectInput).firstChannel, expectedFirstChannel)
  })
}

test('an unplug restarts the check', async () => {
  const { audioInput, clock, routingCheck, select } = await launchXone96()
  routingCheck.begin()
  await clock.advance(2500)
  audioInput.unplug()
  await clock.advance(200)
  assert.equal(select(selectRoutingStep), 'play-track')
})
