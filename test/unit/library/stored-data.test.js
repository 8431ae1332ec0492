// The fixture is what release 1.0.0 left on a phone. It must keep opening, so it is never regenerated.
import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { listAssets } from '#app/library/assets.js'
import { selectUnreadableCount } from '#app/store/library-slice.js'
import { selectConnections } from '#app/store/publishing-slice.js'
import { selectSettings } from '#app/store/settings-slice.js'
import { createDiskMediaStore } from '#cli/node/disk-media-store.js'
import { measureLoudness, probeAudio } from '#test/support/ffmpeg.js'
import { launchApplication } from '#test/support/launch-application.js'
import { createMemoryStorage } from '#test/support/memory-storage.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

const FIXTURE_DIRECTORY = new URL('../../fixtures/stored-data-v1/', import.meta.url)
const RECORDS = JSON.parse(fs.readFileSync(new URL('records.json', FIXTURE_DIRECTORY), 'utf8'))

async function launchWithFixture (testContext) {
  const rootDirectory = createTemporaryDirectory(testContext)
  fs.cpSync(new URL('documents', FIXTURE_DIRECTORY), rootDirectory, { recursive: true })
  const deviceStorage = createMemoryStorage(Object.entries(RECORDS).reduce((values, [key, record]) => ({ ...values, [key]: JSON.stringify(record) }), {}))

  // With no test sign-in, only the stored User record can open the account.
  const { services } = await launchApplication(testContext, { isSignedIn: false, deviceStorage, mediaStore: createDiskMediaStore({ rootDirectory }) })
  const [session] = Object.values(services.library.getSessionsById())
  return { ...services, session, state: services.store.getState() }
}

test('the Session opens with every stored field', async t => {
  const { session, state } = await launchWithFixture(t)
  const { schemaVersion, ...storedSession } = Object.entries(RECORDS).find(([key]) => key.includes('/session/'))[1]
  assert.equal(selectUnreadableCount(state), 0)
  assert.deepEqual(session, storedSession)
})

test('the settings, the Connection and the resume position open', async t => {
  const { session, state, player } = await launchWithFixture(t)
  assert.equal(selectSettings(state).mixerModelId, 'xone-24c')
  assert.equal(selectConnections(state).mixPlatform.accountLabel, 'dj')
  assert.equal(player.getResumePositionMs(listAssets(session)[0]), 3000)
})

test('the original, Edit, Master and Clip have their stored durations', async t => {
  const { session, assetAudio, mediaStore } = await launchWithFixture(t)
  const durationsMs = []
  for (const asset of listAssets(session)) {
    durationsMs.push((await probeAudio(mediaStore.getAbsolutePath(await assetAudio.prepareFile(asset)))).durationMs)
  }
  assert.deepEqual(durationsMs, [6000, 5000, 5000, 5000])
})

test('the Master renders at its stored loudness', async t => {
  const { session, assetAudio, mediaStore } = await launchWithFixture(t)
  const masterPath = await assetAudio.prepareFile(listAssets(session).find(asset => asset.kind === 'master'))
  assert.equal((await measureLoudness(mediaStore.getAbsolutePath(masterPath))).integratedLufs.toFixed(1), '-9.0')
})
