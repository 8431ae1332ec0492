import fs from 'node:fs/promises'
import { getAnalysisPath } from '#app/analysis/analysis-path.js'
import { createWavHeader } from '#app/audio/wav-header.js'
import { paths } from '#app/paths.js'

/** Lets `passCount` file reads through and leaves the rest pending. Resolves to the function that releases them. */
async function holdReads (phone, { passCount, pathPattern = /./ }) {
  const heldRoutes = []
  let readCount = 0
  await phone.page.route(/\/files\/read/, route => {
    const isHeld = pathPattern.test(new URL(route.request().url()).searchParams.get('path')) && ++readCount > passCount
    return isHeld ? heldRoutes.push(route) : route.continue()
  })
  return async () => {
    passCount = Infinity
    await Promise.all(heldRoutes.map(route => route.continue()))
  }
}

export async function showMastering ({ phone, capture }) {
  const waitForText = text => phone.page.getByText(text).waitFor()
  await phone.signIn()
  const session = await phone.addSession({ audioMs: 240000 })
  await phone.navigate(paths.session(session.id))
  await phone.navigate(paths.mastering(session.id))
  await waitForText('Predicted')
  await capture('mastering')

  await phone.page.getByRole('radio', { name: 'Streaming -14' }).click()
  await phone.page.getByRole('switch').click()
  await phone.pressButton('Play preview')
  await capture('mastering-preview')
  await phone.pressButton('Pause preview')

  const slider = phone.page.getByRole('slider', { name: 'Target loudness' })
  await slider.click({ position: { x: (await slider.boundingBox()).width - 4, y: 22 } })
  await phone.page.getByText(/^Makes a new/).scrollIntoViewIfNeeded()
  await capture('mastering-out-of-reach')
  await phone.page.getByRole('button', { name: /^Use / }).click()

  const releaseReads = await holdReads(phone, { passCount: 100 })
  await phone.pressButton('Render master')
  await waitForText(/Rendering master · [34]\d%/)
  await capture('mastering-rendering')
  await releaseReads()
  await waitForText(/Master 1 is ready/)
  await capture('mastering-done')
}

export async function showMasteringPreparation ({ phone, capture }) {
  await phone.signIn()
  const session = await phone.addSession({ audioMs: 130000 })
  const edit = await phone.evaluate(async ({ services: { editor } }, sessionId) => {
    await editor.applyOperations({ sessionId }, [{ type: 'cut', startMs: 0, endMs: 5000 }])
    return editor.saveEdit({ sessionId })
  }, session.id)

  const releaseAudio = await holdReads(phone, { passCount: 60 })
  await phone.navigate(paths.mastering(session.id, edit.id))
  await phone.page.getByText(/Preparing the edit · [34]\d%/).waitFor()
  await capture('mastering-preparing-edit')
  const releaseAnalysis = await holdReads(phone, { passCount: 3, pathPattern: /\.analysis$/ })
  await releaseAudio()
  await phone.page.getByText(/Predicting the result/).waitFor()
  await capture('mastering-predicting')
  await releaseAnalysis()
  await phone.page.getByText('Predicted').waitFor()
  await capture('mastering-edit')
}

export async function showMasteringErrors ({ phone, capture }) {
  async function captureSession ({ name, audioMs, replacement, title }) {
    const session = await phone.addSession({ audioMs })
    if (replacement) {
      await fs.writeFile(await phone.getAbsolutePath(session.audioPath), replacement)
      await fs.rm(await phone.getAbsolutePath(getAnalysisPath(session.audioPath)))
    }
    await phone.navigate(paths.mastering(session.id))
    await phone.page.getByRole('heading', { name: title }).waitFor()
    await capture(name)
  }

  await phone.signIn()
  await captureSession({ name: 'mastering-too-short', audioMs: 500, title: 'Too short to master' })
  await captureSession({ name: 'mastering-silent', audioMs: 2000, replacement: [createWavHeader(96000), new Uint8Array(576000)], title: 'Nothing to master' })
  await captureSession({ name: 'mastering-error', audioMs: 2000, replacement: 'damaged', title: 'Could not measure' })
}
