import * as fileSystem from '@dr.pogodin/react-native-fs'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import netInfo from '@react-native-community/netinfo'
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { Linking, Platform } from 'react-native'
import { trigger as triggerHaptic } from 'react-native-haptic-feedback'
import * as base64 from 'react-native-quick-base64'
import { createSystemClock } from '#app/common/clock.js'
import { createFileMediaStore } from './file-media-store.js'
import { createNetwork } from './network.js'

export function createSystemDevices () {
  return {
    platform: Platform.OS,
    clock: createSystemClock(),
    deviceStorage: createAsyncStorage('boothtape'),
    mediaStore: createFileMediaStore({ fileSystem, base64 }),
    network: createNetwork({ netInfo }),
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    haptics: { trigger: type => triggerHaptic(type) },
    openSystemSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url)
  }
}
