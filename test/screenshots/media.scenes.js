import { getOriginalAsset } from '#app/library/assets.js'
import { paths } from '#app/paths.js'
import { runFfmpeg } from '#test/support/ffmpeg.js'

const TRACKS = ['Low Orbit', 'Night Bus (Dub)', 'Glasshouse'].map((title, index) => ({
  id: `track${index}`, atMs: index * 70000, artist: 'Sample Artist', title, source: 'manual', confidence: null, externalId: null
}))

const waitForText = (phone, text) => phone.page.getByText(text).first().waitFor()
const chooseOption = (phone, name) => phone.page.getByRole('radio', { name }).click()
const controlCamera = (phone, method, value) => phone.evaluate(({ devices }, [method, value]) => devices.camera[method](value), [method, value])

async function pickAudioFile (phone, { name, buffer }) {
  await phone.pressButton('Import')
  const fileChooser = phone.page.waitForEvent('filechooser')
  await phone.page.getByRole('button', { name: /Audio file/ }).click()
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer })
}

export async function importFile ({ phone, capture }) {
  await phone.signIn()
  await phone.pressButton('Import')
  await capture('media-import-sources')
  await phone.pressButton('Close')

  await pickAudioFile(phone, { name: 'notes.wav', buffer: Buffer.from('not audio') })
  await waitForText(phone, 'not in a format')
  await capture('media-import-refused')

  const { stdout } = await runFfmpeg(['-f', 'lavfi', '-i', 'anoisesrc=r=8000:d=240:a=1', '-af', 'tremolo=f=0.1:d=0.8', '-f', 'wav', '-'])
  await pickAudioFile(phone, { name: 'Warehouse party.wav', buffer: stdout })
  await waitForText(phone, /Importing .* [1-9]\d?%/)
  await capture('media-import-progress')
  await waitForText(phone, 'Changed on import')
  await capture('media-import-done')
}

export async function exportFile ({ phone, capture }) {
  await phone.signIn()
  const session = await phone.addSession({ audioMs: 240000, tracks: TRACKS })
  await phone.navigate(paths.export(getOriginalAsset(session)))
  await waitForText(phone, 'MB')
  await capture('media-export')

  await chooseOption(phone, 'Video')
  await phone.pressButton('Share')
  await waitForText(phone, /Exporting Video · [1-9]/)
  await capture('media-export-progress')
  await phone.pressButton('Cancel: Exporting Video')

  await chooseOption(phone, 'WAV')
  const download = phone.page.waitForEvent('download')
  await phone.pressButton('Share')
  await download
  await capture('media-export-ready')

  await phone.evaluate(({ devices }) => devices.mediaStore.setFreeBytes(50e6))
  await phone.evaluate(({ services }, id) => services.library.renameSession(id, 'Ночной сет на крыше · 渋谷 · all night long with friends and guests'), session.id)
  await waitForText(phone, 'Manage storage')
  await capture('media-export-no-space')

  await phone.navigate(paths.export({ sessionId: session.id, kind: 'edit', id: 'missing' }))
  await capture('media-export-missing')

  await phone.evaluate(({ services }, id) => services.library.updateSession(id, draft => { draft.durationMs = 0 }), session.id)
  await phone.navigate(paths.export(getOriginalAsset(session)))
  await capture('media-export-no-audio')
}

export async function setUpCamera ({ phone, capture }) {
  const captureRows = async (name, text) => {
    await phone.page.getByText(text).first().evaluate(element => element.scrollIntoView({ block: 'center' }))
    await capture(name)
  }
  await phone.signIn()
  await phone.navigate(paths.record)
  await phone.page.getByRole('switch', { name: 'Film the set' }).click()
  await captureRows('media-camera', 'Put the phone in place')
  await controlCamera(phone, 'setBroken', true)
  await captureRows('media-camera-failed', 'The camera did not start')
  await controlCamera(phone, 'setPermission', 'denied')
  await captureRows('media-camera-denied', 'Camera not allowed')
}

export async function filmSet ({ phone, capture }) {
  await phone.signIn()
  await phone.navigate(paths.record)
  await phone.page.getByRole('switch', { name: 'Film the set' }).click()
  await waitForText(phone, 'Signal good')
  await phone.pressButton('Start recording')
  await waitForText(phone, /^Filming(, keep open)?$/)
  await phone.page.waitForTimeout(6000)
  await capture('media-filming')
  await controlCamera(phone, 'setInBackground', true)
  await phone.page.waitForTimeout(6000)
  await capture('media-filming-stopped')

  const sessionId = await phone.evaluate(({ services }) => services.recorder.stop())
  await phone.navigate(paths.session(sessionId))
  await waitForText(phone, 'Video to')
  await capture('media-session-video')
  await phone.pressButton('Adjust sync')
  await phone.pressButton('Picture 20 ms later')
  await capture('media-session-sync')
  await phone.pressButton('Done')
  await phone.evaluate(async ({ services: { player, library } }, id) => {
    await player.playAsset({ sessionId: id, kind: 'original', id }, { atMs: library.getSession(id).durationMs - 2000 })
    await player.pause()
  }, sessionId)
  await waitForText(phone, 'No video here')
  await capture('media-session-after-video')
}

export async function showMissingVideo ({ phone, capture }) {
  await phone.signIn()
  for (const [name, fields] of Object.entries({ damaged: { damagedVideoPath: 'video.mp4' }, denied: { videoStopReason: 'permission' } })) {
    await phone.navigate(paths.session((await phone.addSession({ audioMs: 60000, ...fields })).id))
    await capture(`media-session-${name}`)
  }
}

/** Shows frames of real exports over the page: a set in 16:9, a non-Latin title, and a vertical Clip. */
export async function showTitleCards ({ phone, capture }) {
  await phone.signIn()
  const uris = []
  for (const [title, isClip] of [['Basement closing set', false], ['Ночной сет · 渋谷の夜 🔥 ליל שישי', false], ['Basement closing set', true]]) {
    const { id } = await phone.addSession({ title, audioMs: isClip ? 5000 : 2000 })
    uris.push(await phone.evaluate(async ({ services: { exporter, clips, mediaStore } }, { id, isClip }) => {
      const asset = isClip
        ? await clips.createClip({ sessionId: id, startMs: 0, endMs: 5000, title: 'Crowd went off', kind: 'video', isVertical: true, renderVideo: exporter.renderVideoClip })
        : { sessionId: id, kind: 'original', id }
      await exporter.exportAsset({ asset, format: 'video', outputPath: `${id}.mp4` })
      return mediaStore.getUri(`${id}.mp4`)
    }, { id, isClip }))
  }
  await phone.page.evaluate(uris => {
    const videos = uris.map(uri => `<video src="${uri}#t=1" crossorigin style="max-width:100%;max-height:44vh"></video>`).join('')
    document.body.insertAdjacentHTML('beforeend', `<div style="position:fixed;inset:0;z-index:9;background:gray;text-align:center">${videos}</div>`)
  }, uris)
  await phone.page.waitForTimeout(1000)
  await capture('media-title-cards')
}
