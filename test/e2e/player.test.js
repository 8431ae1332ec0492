import assert from 'node:assert/strict'
import { test } from 'node:test'
import { paths } from '#app/paths.js'
import { openTestPhone } from '#test/support/browser.js'
import { waitUntil } from '#test/support/wait-until.js'

test('acceptance check 10: a pasted tracklist jumps playback from the Player and from the car', async testContext => {
  const phone = await openTestPhone(testContext)
  const { page } = phone
  await phone.signIn()
  const session = await phone.addSession({ audioMs: 60000 })
  const getPositionMs = () => phone.evaluate(({ services }) => services.player.positionMs.get())

  await phone.navigate(paths.tracklist(session.id))
  await phone.pressButton('Paste a list')
  await page.getByLabel('Your list').fill('0:00 A - Low Orbit\n0:30 Б - Ночной автобус\n0:45 C - Glasshouse')
  await phone.pressButton('Preview')
  await phone.pressButton('Add 3 tracks')
  await phone.pressButton('Play')
  await phone.navigate(paths.player)

  // The recorded positions show each jump exactly, however slow the machine is.
  await phone.evaluate(({ services: { player } }) => {
    window.jumpsMs = []
    player.seekEvents.subscribe(() => window.jumpsMs.push(player.positionMs.get()))
  })
  await page.getByRole('button', { name: /Ночной автобус/ }).click()
  await waitUntil(async () => await getPositionMs() > 30000)

  await phone.evaluate(({ devices: { carDisplay } }) => {
    const { id } = carDisplay.browseList.get().sessions[0].items.find(({ title }) => title === 'Glasshouse')
    carDisplay.sendCommand({ type: 'selectItem', itemId: id })
  })
  await page.getByRole('heading', { name: 'Glasshouse' }).waitFor()
  await waitUntil(async () => await getPositionMs() > 45000)

  assert.deepEqual(await page.evaluate(() => window.jumpsMs), [30000, 45000])
  assert.deepEqual(phone.errors, [])
})
