import assert from 'node:assert/strict'
import fs from 'node:fs'
import { test } from 'node:test'
import { paths } from '#app/paths.js'
import { openTestPhone } from '#test/support/browser.js'
import { computeSha256, createLocalAccount, downloadSha256 } from '#test/support/publishing/local-account.js'

test('a DJ connects an account, publishes a set and gets a link to the same file', async t => {
  const phone = await openTestPhone(t)
  const { page } = phone
  const account = createLocalAccount()
  await phone.signIn()
  const session = await phone.addSession({ audioMs: 3000 })
  await phone.navigate(paths.publish(session.id))

  await phone.pressButton('Connect Mix platform')
  const signInPage = page.frameLocator('iframe[title="Sign-in page"]')
  await signInPage.getByLabel('Account name').fill(account.name)
  await signInPage.getByRole('button', { name: 'Allow' }).click()
  await page.getByText(`Connected as ${account.name}`).waitFor()

  await page.getByRole('radio', { name: 'WAV' }).click()
  await phone.pressButton('Publish')
  await page.getByText('Published to Mix platform').waitFor()

  const [{ publishJobs: [job] }] = await phone.getSessions()
  assert.equal(await downloadSha256(job.remoteUrl), await computeSha256(fs.createReadStream(await phone.getAbsolutePath(session.audioPath))))
  assert.deepEqual(phone.errors, [])
})
