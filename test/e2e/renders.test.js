import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { paths } from '#app/paths.js'
import { launchBrowser, openPhone } from '#test/support/browser.js'
import { waitUntil } from '#test/support/wait-until.js'

const UPDATE_COUNT = 8

/** Runs in the page. React reports each commit to the hook of its developer tools. */
function installCommitCounter () {
  window.commitCount = 0
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = { supportsFiber: true, inject: () => 1, onCommitFiberRoot: () => { window.commitCount++ } }
}

let browser
before(async () => { browser = await launchBrowser() })
after(() => browser.close())

async function openSignedInPhone (testContext) {
  const phone = await openPhone(browser, { initScript: installCommitCounter })
  testContext.after(phone.close)
  await phone.signIn()
  return phone
}

/** Runs in the page. Resolves to the number of commits during the next `updateCount` changes of an observable. */
function countCommits ({ services }, { serviceName, observableName, updateCount }) {
  const startCount = window.commitCount
  return new Promise(resolve => {
    const unsubscribe = services[serviceName][observableName].subscribe(() => {
      if (--updateCount > 0) return
      unsubscribe()
      resolve(window.commitCount - startCount)
    })
  })
}

/** Other state may change at any time, so this looks for one run of updates with no commit. */
async function assertUpdatesWithoutRender (phone, serviceName, observableName) {
  assert.ok(await phone.page.evaluate(() => window.commitCount) > 0, 'the commit counter is not attached')
  await waitUntil(async () => await phone.evaluate(countCommits, { serviceName, observableName, updateCount: UPDATE_COUNT }) === 0)
}

test('the meters cause no React render on Record setup or Recording', async t => {
  const phone = await openSignedInPhone(t)
  await phone.navigate(paths.record)
  await assertUpdatesWithoutRender(phone, 'inputMonitor', 'readings')
  await phone.pressButton('Start recording')
  await phone.page.getByRole('button', { name: 'Mark', exact: true }).waitFor()
  await assertUpdatesWithoutRender(phone, 'inputMonitor', 'readings')
})

test('the playhead causes no React render on Session Detail, Player or Library', async t => {
  const phone = await openSignedInPhone(t)
  const session = await phone.addSession({ audioMs: 90000 })
  await phone.navigate(paths.session(session.id))
  await phone.pressButton('Play')
  for (const path of [paths.session(session.id), paths.player, paths.library]) {
    await phone.navigate(path)
    await assertUpdatesWithoutRender(phone, 'player', 'positionMs')
  }
})
