// npm run screenshots [-- <file or scene name>... [--variants=light,dark] [--output=<directory>]]
// Each export of a *.scenes.js file is a scene: it drives a fresh, signed-out phone and calls `capture(name)` for each state.
import fs from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { launchBrowser, openPhone } from '#test/support/browser.js'

const VARIANTS = {
  light: { width: 390, height: 844, colorScheme: 'light' },
  dark: { width: 390, height: 844, colorScheme: 'dark' },
  narrow: { width: 320, height: 640, colorScheme: 'light' },
  wide: { width: 430, height: 932, colorScheme: 'dark' },
  'large-text': { width: 390, height: 844, colorScheme: 'light', fontScale: 2 }
}
const SETTLE_MS = 400

const { positionals: filters, values } = parseArgs({
  allowPositionals: true,
  options: { variants: { type: 'string', default: Object.keys(VARIANTS).join(',') }, output: { type: 'string', default: 'build/screenshots' } }
})

async function applyVariant (phone, { width, height, colorScheme, fontScale = 1 }) {
  await phone.page.setViewportSize({ width, height })
  await phone.page.emulateMedia({ colorScheme })
  await phone.page.waitForTimeout(SETTLE_MS / 2)
  await phone.evaluate(({ setFontScale }, fontScale) => setFontScale(fontScale), fontScale)
  await phone.page.waitForTimeout(SETTLE_MS / 2)
}

async function captureVariants (phone, name) {
  await phone.page.mouse.move(0, 0)
  for (const variantName of values.variants.split(',')) {
    await applyVariant(phone, VARIANTS[variantName])
    await phone.page.screenshot({ path: path.join(values.output, variantName, `${name}.png`) })
  }
  await applyVariant(phone, VARIANTS.light)
  console.log(name)
}

async function runScene (browser, driveScene) {
  const phone = await openPhone(browser)
  try {
    const devTools = await phone.page.context().newCDPSession(phone.page)
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } })
    await phone.relaunch()
    await driveScene({ phone, capture: name => captureVariants(phone, name) })
    if (phone.errors.length > 0) throw new Error(phone.errors.join('\n'))
  } catch (error) {
    await phone.page.screenshot({ path: path.join(values.output, `failed-${driveScene.name}.png`) })
    console.error(`${driveScene.name} failed:`, error, phone.errors)
    process.exitCode = 1
  } finally {
    await phone.close()
  }
}

const browser = await launchBrowser()
for (const file of fs.readdirSync(new URL('.', import.meta.url)).filter(file => file.endsWith('.scenes.js'))) {
  const isFileSelected = filters.length === 0 || filters.includes(path.basename(file, '.scenes.js'))
  for (const [sceneName, driveScene] of Object.entries(await import(`./${file}`))) {
    if (isFileSelected || filters.includes(sceneName)) await runScene(browser, driveScene)
  }
}
await browser.close()
