// One DJ's night, through the pages only. Each step builds on the one before.
import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { createId } from '#app/common/create-id.js'
import { openTestPhone } from '#test/support/browser.js'
import { measureLoudness, probeMedia, runFfmpeg } from '#test/support/ffmpeg.js'
import { computeSha256, createLocalAccount, downloadSha256 } from '#test/support/publishing/local-account.js'
import { enterCode, requestCodeThroughForm, waitWithRetry } from '#test/support/sign-in-form.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'
import { waitUntil } from '#test/support/wait-until.js'

const FIRST_PART_MS = 25000

test('a whole night', async t => {
  const phone = await openTestPhone(t)
  const { page, pressButton } = phone
  const waitForText = text => page.getByText(text).first().waitFor()
  const openTab = name => page.getByRole('tab', { name }).click()
  const chooseOption = name => page.getByRole('radio', { name, exact: true }).click()
  const waitFor = getValue => waitUntil(getValue, { timeoutMs: 120000, intervalMs: 200 })
  const waitForSavedAudio = durationMs => waitFor(() => phone.evaluate(({ services }, durationMs) => services.recorder.progress.get().savedMs >= durationMs, durationMs))
  const getFirstPart = async () => (await phone.getSessions()).find(session => !session.previousSessionId)

  async function connectService (name) {
    await pressButton(`Connect ${name}`)
    const signInPage = page.frameLocator('iframe')
    await signInPage.getByLabel('Account name').fill(createLocalAccount().name)
    await signInPage.getByRole('button', { name: 'Allow' }).click()
    await page.getByRole('button', { name: `Connect ${name}`, exact: true }).waitFor({ state: 'detached' })
  }

  async function openFirstPart () {
    await openTab('Library')
    await page.getByRole('button', { name: /Interrupted/ }).click()
  }

  const steps = {
    async 'sign in' () {
      await enterCode(phone, await requestCodeThroughForm(phone, `night-${createId()}@example.com`))
      await waitWithRetry(phone, page.getByText('No sessions yet'))
    },

    async 'make a test recording and listen to it' () {
      await pressButton('Record')
      await pressButton('Test')
      await page.getByRole('button', { name: /^(Listen|Stop)$/ }).waitFor()
    },

    async 'record with video and a live stream' () {
      await page.getByRole('switch', { name: 'Film the set' }).click()
      await page.getByRole('switch', { name: 'Stream live' }).click()
      await connectService('Video platform')
      await pressButton('Go live')
      await waitForText(/[1-9]\d+ kbps/)
      await waitForSavedAudio(FIRST_PART_MS / 2)
      await pressButton('Mark')
      await waitForSavedAudio(FIRST_PART_MS)
    },

    async 'lose the cable and continue' () {
      await phone.evaluate(({ devices }) => devices.audioInput.unplug())
      await waitForText('The mixer was unplugged')
      await phone.evaluate(({ devices }) => devices.audioInput.plug())
      await waitForText(/^Ready/)
      await pressButton('Continue')
      await page.getByRole('button', { name: 'Hold to stop' }).hover()
      await waitForSavedAudio(5000)
      await page.mouse.down()
      await waitForText(/\(part 2\)/)
      await page.mouse.up()
      await phone.evaluate(({ devices }) => devices.audioInput.unplug())
      await pressButton('Back')
      assert.equal((await waitFor(async () => (await getFirstPart()).videoPath && getFirstPart())).marks.length, 1)
    },

    async 'identify a track' () {
      const referencePath = path.join(createTemporaryDirectory(t), 'Sample Artist - Low Orbit.flac')
      await runFfmpeg(['-i', await phone.getAbsolutePath((await getFirstPart()).audioPath), '-metadata', 'title=Low Orbit', referencePath])
      await openTab('Settings')
      await page.getByRole('button', { name: /My tracks/ }).click()
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton('Add tracks')])
      await fileChooser.setFiles(referencePath)
      await page.getByRole('button', { name: 'Remove Low Orbit' }).waitFor()
      await pressButton('Back')
      await openFirstPart()
      await pressButton('Track ID')
      await pressButton('Accept Low Orbit')
      await pressButton('Back')
    },

    async 'join the two parts' () {
      await pressButton('Edit')
      await pressButton('Join')
      await page.getByText('Continues this set').click()
      await pressButton('Add to edit')
      await pressButton('Save edit')
      const { edits: [edit], durationMs } = await waitFor(async () => (await getFirstPart()).edits[0]?.renderedPath && getFirstPart())
      assert.ok(edit.durationMs > durationMs + 2000)
    },

    async 'master the edit' () {
      await pressButton('More for Edit 1')
      await page.getByRole('dialog').getByRole('button', { name: 'Master' }).click()
      await pressButton('Render master')
      await page.getByRole('button', { name: 'Play Master 1' }).waitFor()
      const { integratedLufs } = await measureLoudness(await phone.getAbsolutePath((await getFirstPart()).masters[0].renderedPath))
      assert.ok(Math.abs(integratedLufs + 9) <= 0.5, `integratedLufs is ${integratedLufs}`)
    },

    async 'make a video clip of the Mark' () {
      await page.getByRole('button', { name: /^Clip at/ }).first().click()
      await chooseOption('15 s')
      await chooseOption('Video')
      await pressButton('Save clip')
      await page.getByRole('button', { name: /^Play clip/ }).waitFor()
      await waitFor(() => phone.evaluate(({ services }) => services.store.getState().tasks.length === 0))
      const { streams } = await probeMedia(await phone.getAbsolutePath((await getFirstPart()).clips[0].path))
      assert.deepEqual(streams.slice(0, 2).map(stream => [stream.codec_name, Math.round(stream.duration)]), [['h264', 15], ['aac', 15]])
    },

    async 'publish the master' () {
      await pressButton('Publish')
      await connectService('Mix platform')
      const videoPlatform = page.getByRole('checkbox', { name: /Video platform/ })
      if (await videoPlatform.isChecked()) await videoPlatform.click()
      await chooseOption('Master')
      await chooseOption('WAV')
      await pressButton('Publish')
      await waitForText('Published to Mix platform')
      const { publishJobs: [job], masters: [master] } = await getFirstPart()
      assert.equal(await downloadSha256(job.remoteUrl), await computeSha256(fs.createReadStream(await phone.getAbsolutePath(master.renderedPath))))
    },

    async 'play it in the car' () {
      await phone.evaluate(({ devices: { carDisplay } }) => {
        const item = carDisplay.browseList.get().sessions.flatMap(session => session.items).find(({ title }) => title === 'Low Orbit')
        carDisplay.sendCommand({ type: 'selectItem', itemId: item.id })
      })
      await waitFor(() => phone.evaluate(({ services }) => services.player.positionMs.get() > 1000))
      assert.deepEqual(phone.errors, [])
    }
  }

  for (const [name, runStep] of Object.entries(steps)) {
    await runStep().catch(async cause => {
      throw new Error(`step "${name}" failed: ${cause.message}\nThe page reads: ${await page.innerText('body')}`, { cause })
    })
  }
})
