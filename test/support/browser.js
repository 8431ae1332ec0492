import { chromium } from 'playwright-core'
import { createId } from '#app/common/create-id.js'
import { getPorts } from '#dev/ports.js'
import { findProgram } from '#dev/prerequisites.js'

const BUNDLE_TIMEOUT_MS = 400000
const ACTION_TIMEOUT_MS = 60000
const OFFLINE_FLAGS = ['--disable-quic', '--no-first-run', '--disable-background-networking', '--disable-component-update', '--disable-sync']

export const PREVIEW_URL = `http://127.0.0.1:${getPorts(process.env.BOOTHTAPE_PORT_BASE).preview}`

export function launchBrowser () {
  const executablePath = process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser', 'google-chrome')
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  return chromium.launch({ executablePath, args: [...OFFLINE_FLAGS, '--disable-gpu', '--mute-audio', '--autoplay-policy=no-user-gesture-required'] })
}

/**
 * A fresh install of the app in the preview, signed out. `query` is passed to the page, for example `?platform=android`.
 * `initScript` runs in the page before the app.
 */
export async function openPhone (browser, { query = '', initScript, ...contextOptions } = {}) {
  const context = await browser.newContext({ viewport: { width: 390, height: 844 }, ...contextOptions })
  context.setDefaultTimeout(ACTION_TIMEOUT_MS)
  if (initScript) await context.addInitScript(initScript)
  const page = await context.newPage()
  const errors = []
  page.on('pageerror', error => errors.push(error.stack))

  async function launch (launchQuery = query) {
    const bundle = page.waitForResponse(/web\.bundle/, { timeout: BUNDLE_TIMEOUT_MS })
    await page.goto(`${PREVIEW_URL}/phone${launchQuery}`, { waitUntil: 'commit' })
    const response = await bundle
    if (response.status() >= 400) throw new Error(`the bundle did not build: ${(await response.json()).message}`)
    await page.waitForFunction(() => window.boothtape?.router).catch(cause => {
      throw new Error(`the app did not launch: ${errors.join('\n')}`, { cause })
    })
  }

  /** Runs `callback({ devices, services, router }, argument)` in the page. */
  async function evaluate (callback, argument) {
    return (await page.evaluateHandle(() => window.boothtape)).evaluate(callback, argument)
  }

  await launch()
  return {
    page,
    /** Uncaught errors of the page. */
    errors,
    evaluate,
    /** Ends the app without warning, as a crash does, and starts it again. */
    relaunch: launch,
    close: () => context.close(),
    navigate: path => evaluate(({ router }, path) => router.navigate(path), path),
    getPath: () => evaluate(({ router }) => router.path),
    getAbsolutePath: path => evaluate(({ devices }, path) => devices.mediaStore.getAbsolutePath(path), path),
    getSessions: () => evaluate(({ services }) => Object.values(services.library.getSessionsById())),
    addSession: fields => evaluate(({ addSampleSession }, fields) => addSampleSession(fields), fields),
    pressButton: name => page.getByRole('button', { name, exact: true }).click(),

    async signIn (email = `dj-${createId().slice(0, 6)}@example.com`) {
      await evaluate(({ devices }, email) => devices.signInAs(email), email)
      await page.getByRole('tab', { name: 'Library' }).waitFor()
      return email
    }
  }
}

/** `openPhone` in a browser that closes when the test of `testContext` ends. */
export async function openTestPhone (testContext, options) {
  const browser = await launchBrowser()
  testContext.after(() => browser.close())
  return openPhone(browser, options)
}
