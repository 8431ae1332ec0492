import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addSampleSession } from '#dev/library/sample-session.js'
import { createFakeSystem } from '#dev/fakes/fake-system.js'
import { launchApplication } from '#test/support/launch-application.js'

test('the screen stays awake while a task runs', async t => {
  const { keepAwake } = createFakeSystem()
  const { services } = await launchApplication(t, { keepAwake })
  const wasActive = await services.tasks.run({ kind: 'render', operation: () => keepAwake.isActive })
  assert.deepEqual([wasActive, keepAwake.isActive], [true, false])
})

test('the end of a task does not let the screen sleep for another holder', async t => {
  const { keepAwake } = createFakeSystem()
  const { services } = await launchApplication(t, { keepAwake })
  services.keepAwake.activate()
  await services.tasks.run({ kind: 'render', operation () {} })
  assert.equal(keepAwake.isActive, true)
})

test('erasing an account removes its files and records, and no others', async t => {
  const { services } = await launchApplication(t)
  await addSampleSession(services, { audioMs: 500 })
  await services.mediaStore.write('accounts/other/original.wav', 0, Uint8Array.of(1))
  await services.deviceStorage.setItem('account/other/settings', '{}')

  await services.eraseAccountData(services.accountKey)
  assert.deepEqual(services.mediaStore.listFilePaths(), ['accounts/other/original.wav'])
  assert.deepEqual((await services.deviceStorage.getAllKeys()).filter(key => key.startsWith('account/') && key.split('/').length > 2), ['account/other/settings'])
})
