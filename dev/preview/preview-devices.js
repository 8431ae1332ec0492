import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { createSystemClock } from '#app/common/clock.js'
import { createId } from '#app/common/create-id.js'
import { mergeDevices } from '#app/common/merge-devices.js'
import { createAccountPreviewDevices } from '#dev/account/create-preview-devices.js'
import { createFakeNetwork } from '#dev/fakes/fake-network.js'
import { createFakeSystem } from '#dev/fakes/fake-system.js'
import { createMediaPreviewDevices } from '#dev/media/create-preview-devices.js'
import { createPlayerPreviewDevices } from '#dev/player/create-preview-devices.js'
import { getPorts } from '#dev/ports.js'
import { createPublishingPreviewDevices } from '#dev/publishing/create-preview-devices.js'
import { createRecordingPreviewDevices } from '#dev/recording/create-preview-devices.js'
import { createHttpMediaStore } from './http-media-store.js'

const DEVICE_FACTORIES = [
  createAccountPreviewDevices, createRecordingPreviewDevices, createPlayerPreviewDevices, createMediaPreviewDevices, createPublishingPreviewDevices
]

/** Each browser profile is one phone, with its own directory on the dev server. */
function getPhoneId () {
  if (!window.localStorage.getItem('phoneId')) window.localStorage.setItem('phoneId', createId())
  return window.localStorage.getItem('phoneId')
}

/** `?platform=android` shows the Android texts, and `?offline` launches with no network. */
export async function createPreviewDevices () {
  const query = new URLSearchParams(window.location.search)
  const ports = getPorts(window.location.port)
  const devServerUrl = `http://127.0.0.1:${ports.devServer}/phones/${getPhoneId()}`
  const network = createFakeNetwork()
  network.setOnline(!query.has('offline'))

  const base = {
    ...createFakeSystem(),
    ports,
    devServerUrl,
    network,
    platform: query.get('platform') ?? 'ios',
    clock: createSystemClock(),
    deviceStorage: createAsyncStorage('boothtape'),
    mediaStore: await createHttpMediaStore({ devServerUrl }),
    openUrl: async url => { window.open(url, '_blank', 'noopener') }
  }
  return mergeDevices(base, DEVICE_FACTORIES)
}
