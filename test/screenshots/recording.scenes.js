import { paths } from '#app/paths.js'
import { MIXER_LAYOUTS } from '#dev/recording/simulated-mixer.js'

const setMixer = (phone, changes) => phone.evaluate(({ devices }, changes) => devices.audioInput.setState(changes), changes)
const plugMixer = (phone, changes) => phone.evaluate(({ devices }, changes) => devices.audioInput.plug(changes), changes)
const waitForText = (phone, text) => phone.page.getByText(text).first().waitFor()

async function openRecordSetup (phone) {
  await phone.signIn()
  await phone.navigate(paths.record)
  await waitForText(phone, 'Signal good')
}

/** Delivers `durationMs` of music at once, paced only by the writes. */
function skipAhead (phone, durationMs) {
  return phone.evaluate(async ({ devices, services }, durationMs) => {
    const { progress } = services.recorder
    const endMs = progress.get().elapsedMs + durationMs
    while (progress.get().elapsedMs < endMs) {
      if (progress.get().elapsedMs - progress.get().savedMs < 1000) devices.audioInput.skipAhead(1000)
      await new Promise(resolve => setTimeout(resolve, 10))
    }
  }, durationMs)
}

export async function showRecordSetup ({ phone, capture }) {
  await openRecordSetup(phone)
  await capture('record-setup')
  await phone.pressButton('Test')
  await capture('record-setup-testing')
  await phone.page.getByRole('button', { name: 'Listen' }).waitFor()
  await setMixer(phone, { signal: 'hot' })
  await waitForText(phone, 'Too loud')
  await capture('record-setup-tested-clipping')
}

export async function showRecordSetupBlocked ({ phone, capture }) {
  await openRecordSetup(phone)
  for (const [name, changes, text] of [
    ['no-signal', { signal: 'silent' }, 'Play a track and raise'],
    ['wrong-rate', { signal: 'normal', sampleRate: 44100 }, 'Input must be 48 kHz stereo'],
    ['unconfirmed', { ...MIXER_LAYOUTS.unreported, sampleRate: 48000 }, 'Make a test recording first'],
    ['routing', MIXER_LAYOUTS.xone96, 'Check the routing first'],
    ['permission', { permission: 'denied' }, 'Microphone access is off']
  ]) {
    await plugMixer(phone, changes)
    await waitForText(phone, text)
    await capture(`record-setup-${name}`)
  }
  await setMixer(phone, { permission: 'granted', isPlugged: false })
  await waitForText(phone, 'No mixer connected')
  await capture('record-setup-no-mixer')
}

export async function showRecording ({ phone, capture }) {
  await openRecordSetup(phone)
  await phone.pressButton('Start recording')
  await waitForText(phone, 'Hold to stop')
  for (const durationMs of [61_000, 61_000]) {
    await skipAhead(phone, durationMs)
    await phone.pressButton('Mark')
  }
  await skipAhead(phone, 15_000)
  await phone.page.waitForTimeout(1000)
  await capture('recording')

  await phone.navigate(paths.library)
  await capture('recording-bar')
  await phone.navigate(paths.recording)
  await setMixer(phone, { signal: 'hot' })
  await waitForText(phone, 'Turn the level down')
  await capture('recording-alert')

  await setMixer(phone, { signal: 'normal', isPlugged: false })
  await waitForText(phone, 'No mixer connected')
  await capture('recording-stopped')
  await phone.pressButton('Open the saved part')
  await waitForText(phone, 'Continue recording')
  await capture('recording-interrupted-session')
}

export async function showRoutingCheck ({ phone, capture }) {
  await openRecordSetup(phone)
  await plugMixer(phone, MIXER_LAYOUTS.xone96)
  await phone.pressButton('Check routing')

  async function closeFaders () {
    await phone.page.getByLabel('Step 2, current').waitFor()
    await setMixer(phone, { areFadersOpen: false })
    await phone.pressButton('The faders are closed')
  }

  await phone.page.getByLabel('Step 2, current').waitFor()
  await capture('routing-check')
  await closeFaders()
  await waitForText(phone, 'are not your mix')
  await capture('routing-check-failed')
  await setMixer(phone, { areFadersOpen: true })
  await phone.page.getByRole('radio', { name: '11/12' }).click()
  await closeFaders()
  await waitForText(phone, 'carry your mix')
  await capture('routing-check-passed')
}

export async function showGuides ({ phone, capture }) {
  await phone.signIn()
  await phone.navigate(paths.guide('xone-24c'))
  await capture('guide-usb')
  await phone.navigate(paths.guide('xone-92'))
  await phone.pressButton('This is my mixer')
  await capture('guide-interface')
  await phone.navigate(paths.guides)
  await capture('guides')

  await phone.relaunch('?platform=android')
  await phone.page.getByRole('tab', { name: 'Library' }).waitFor()
  await phone.navigate(paths.guide('xone-96'))
  await capture('guide-android')
}
