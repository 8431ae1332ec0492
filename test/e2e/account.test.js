import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { paths } from '#app/paths.js'
import { launchBrowser, openPhone } from '#test/support/browser.js'
import { createEmulatorApi, createTestEmail, ports } from '#test/support/emulator-user.js'
import { enterCode, requestCodeThroughForm, waitWithRetry } from '#test/support/sign-in-form.js'

const browser = await launchBrowser()
after(() => browser.close())

const getTab = (phone, name) => phone.page.getByRole('tab', { name })
const getAccountState = phone => phone.evaluate(({ services }) => services.store.getState().account)

async function openOwnPhone (testContext, options) {
  const phone = await openPhone(browser, options)
  testContext.after(phone.close)
  return phone
}

/** Starts a worker for verifyCode. A code works once, so a timeout during its cold start could not be retried. */
async function warmUpVerifyCode () {
  await assert.rejects(createEmulatorApi().callFunction('verifyCode', { isAnonymous: true }), { code: 'invalid-argument' })
}

test('the e-mailed code signs in, and the app then launches with no server', async testContext => {
  const phone = await openOwnPhone(testContext)
  const email = createTestEmail()
  const [code] = await Promise.all([requestCodeThroughForm(phone, email), warmUpVerifyCode()])
  await enterCode(phone, code)
  await waitWithRetry(phone, getTab(phone, 'Library'))

  await phone.page.route(url => [ports.auth, ports.functions].includes(Number(url.port)), route => route.abort())
  await phone.relaunch('?offline')
  await getTab(phone, 'Record').click()

  assert.equal(await phone.getPath(), paths.record)
  const { user, isSignInExpired } = await getAccountState(phone)
  assert.deepEqual({ email: user.email, isSignInExpired }, { email, isSignInExpired: false })
  assert.deepEqual(phone.errors, [])
})

test('acceptance check 9: on day 15, Record leads to Purchase and an old session still plays', async testContext => {
  const phone = await openOwnPhone(testContext)
  await phone.signIn()
  await phone.addSession({ title: 'Closing set', audioMs: 20000 })
  await phone.evaluate(({ devices }) => devices.setTrialDay(15))

  await getTab(phone, 'Record').click()
  await phone.page.getByText('Trial ended').waitFor()
  assert.equal(await phone.getPath(), paths.purchase)

  await phone.pressButton('Close')
  await phone.page.getByText('Closing set').click()
  await phone.page.getByRole('button', { name: /^Play\b/ }).first().click()
  await phone.page.waitForFunction(() => window.boothtape.services.player.positionMs.get() > 200)
})

test('acceptance check 12: after a reinstall, Restore unlocks the account', async testContext => {
  const phone = await openOwnPhone(testContext, { query: '?platform=android' })
  const email = await phone.signIn()
  await phone.navigate(paths.purchase)
  await phone.pressButton('Unlock for £19.99')
  await phone.page.getByText('Thank you').waitFor()
  const [receipt] = await phone.evaluate(({ devices }) => devices.billing.restore())

  // The unlock belongs to the account, so only a new account shows that Restore itself unlocks.
  await phone.navigate(paths.deleteAccount)
  await phone.pressButton('Delete my account')
  await phone.pressButton('Delete')
  await phone.page.getByText('Step 1 of 2').waitFor()

  const reinstalled = await openOwnPhone(testContext, { query: '?platform=android' })
  await reinstalled.evaluate(({ devices }, receipt) => devices.billing.addOwnedPurchase(receipt), receipt)
  await reinstalled.signIn(email)
  assert.equal((await getAccountState(reinstalled)).user.unlocked, false)

  await reinstalled.navigate(paths.purchase)
  await reinstalled.pressButton('Restore purchase')
  await reinstalled.page.getByText('Thank you').waitFor()
  assert.equal((await getAccountState(reinstalled)).user.unlocked, true)
})
