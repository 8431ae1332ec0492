import { CHANNEL_COUNT, SAMPLE_RATE } from '#app/audio/format.js'
import { UserError } from '#app/common/errors.js'
import { selectCanCreateSessions } from '#app/store/account-slice.js'
import { selectPlayer } from '#app/store/player-slice.js'
import { selectInput, selectRemainingMs } from '#app/store/recording-slice.js'
import { selectSettings } from '#app/store/settings-slice.js'
import { getDeviceSettings, isFormatUnconfirmed, isMultichannel } from './device-settings.js'

const MIN_REMAINING_MS = 60_000

/** What stands between the user and Start, with the way out. */
export const START_BLOCKERS = {
  'trial-ended': { title: 'Your trial has ended', advice: 'Unlock Boothtape to record new sets.' },
  opening: { title: 'Checking the input', advice: 'Try again in a moment.' },
  'no-permission': { title: 'Microphone access is off', advice: 'Your phone treats a USB mixer as a microphone, so Boothtape needs access.' },
  'input-unavailable': { title: 'The input is busy', advice: 'End any call, close other audio apps, or plug the mixer in again.' },
  'no-device': { title: 'No mixer connected', advice: 'Plug in your mixer or audio interface with a USB cable.' },
  'wrong-format': { title: 'Input must be 48 kHz stereo', advice: 'Set the mixer or interface to 48 kHz stereo, then plug it in again.' },
  'no-space': { title: 'Not enough space', advice: 'Free up some space. An hour of music takes about 1 GB.' },
  playing: { title: 'The input is off during playback', advice: 'Pause playback to bring the meters back.' },
  'routing-unchecked': { title: 'Check the routing first', advice: 'This mixer sends several channels. Make sure that you record the mix and not one deck.' },
  'no-signal': { title: 'No signal', advice: 'Play a track and raise its fader.' },
  'test-required': { title: 'Make a test recording first', advice: 'Your phone does not report the format of this input.' }
}

export const hasWrongFormat = device =>
  (device.sampleRate ?? SAMPLE_RATE) !== SAMPLE_RATE || (device.channelCount ?? CHANNEL_COUNT) < CHANNEL_COUNT

export function selectIsRoutingVerified (state) {
  const { device, firstChannel } = selectInput(state)
  return device !== null && getDeviceSettings(selectSettings(state), device).verifiedFirstChannels.includes(firstChannel)
}

/** A key of START_BLOCKERS, or null when a recording can start. */
export function selectStartBlocker (state) {
  const { status, permission, device, signal } = selectInput(state)
  if (!selectCanCreateSessions(state)) return 'trial-ended'
  if (status === 'closed') return selectPlayer(state).isPlaying ? 'playing' : 'opening'
  if (permission === 'denied' || permission === 'undetermined') return 'no-permission'
  if (status === 'unavailable') return 'input-unavailable'
  if (!device) return 'no-device'
  if (hasWrongFormat(device)) return 'wrong-format'
  if ((selectRemainingMs(state) ?? Infinity) < MIN_REMAINING_MS) return 'no-space'
  if (isMultichannel(device) && !selectIsRoutingVerified(state)) return 'routing-unchecked'
  if (signal === null) return 'opening'
  if (signal === 'none') return 'no-signal'
  if (isFormatUnconfirmed(device) && !getDeviceSettings(selectSettings(state), device).isTested) return 'test-required'
  return null
}

/** Throws a UserError whose `code` is the blocker. */
export function assertCanStart (state) {
  const code = selectStartBlocker(state)
  if (code) throw new UserError(`${START_BLOCKERS[code].title}. ${START_BLOCKERS[code].advice}`, { code })
}
