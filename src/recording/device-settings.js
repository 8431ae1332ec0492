import { CHANNEL_COUNT } from '#app/audio/format.js'
import { findMixerModel } from '#app/guides/mixer-models.js'
import { selectSettings } from '#app/store/settings-slice.js'

const DEFAULT_DEVICE_SETTINGS = { firstChannel: null, verifiedFirstChannels: [], isTested: false }

// The systems give a USB device no lasting id, so its name identifies it.
const getDeviceKey = device => `usb:${device.name}`

/** What is remembered about an input device: the chosen pair, the pairs that passed the routing check, and a passed test. */
export function getDeviceSettings (settingsState, device) {
  return { ...DEFAULT_DEVICE_SETTINGS, ...settingsState.inputDevices[getDeviceKey(device)] }
}

export function updateDeviceSettings ({ store, settings, device, changes }) {
  const settingsState = selectSettings(store.getState())
  const deviceSettings = { ...getDeviceSettings(settingsState, device), ...changes }
  return settings.update({ inputDevices: { ...settingsState.inputDevices, [getDeviceKey(device)]: deviceSettings } })
}

export const isMultichannel = device => device.channelCount > CHANNEL_COUNT

export const isFormatUnconfirmed = device => device.sampleRate === null || device.channelCount === null

/** The zero-based first channel of each pair that can be recorded. */
export function listFirstChannels (device) {
  const pairCount = device?.canSelectChannels && isMultichannel(device) ? Math.floor(device.channelCount / CHANNEL_COUNT) : 1
  return Array.from({ length: pairCount }, (_, pairIndex) => pairIndex * CHANNEL_COUNT)
}

/** The pair that the user chose for this device, else the pair of the chosen mixer model, else channels 1/2. */
export function getFirstChannel (settingsState, device) {
  if (!device) return 0
  const candidates = [getDeviceSettings(settingsState, device).firstChannel, findMixerModel(settingsState.mixerModelId)?.mixFirstChannel]
  return candidates.find(firstChannel => listFirstChannels(device).includes(firstChannel)) ?? 0
}

/** `11/12` for a `firstChannel` of 10. */
export const formatChannelPair = firstChannel => `${firstChannel + 1}/${firstChannel + 2}`
