import { NativeModules } from 'react-native'
import nitroManifest from 'react-native-nitro-modules/package.json'

/** An object with `members`, on which any other method exists and resolves to nothing. */
function createStub (members = {}) {
  const isReserved = name => typeof name === 'symbol' || name === 'then'
  return new Proxy(members, { get: (target, name) => name in target || isReserved(name) ? target[name] : async () => {} })
}

const withConstants = (constants, members) => createStub({ ...constants, getConstants: () => constants, ...members })

const createDeviceFactory = async () => createStub({ cameraDevices: [] })

function installAudioApi () {
  globalThis.AudioEventEmitter = createStub({ addAudioEventListener: () => '1' })
}

/**
 * Stands in for the compiled side of each native library, so that the libraries' own JavaScript loads.
 * Call it before importing them. It describes an empty phone with no mixer attached.
 */
export function installNativeModuleStubs () {
  globalThis.NitroModulesProxy = createStub({ version: nitroManifest.version, createHybridObject: () => createStub({ createDeviceFactory }) })

  const plainModuleNames = [
    'Accelerometer', 'CarDisplay', 'FFmpegKitReactNativeModule', 'ImagePicker', 'QuickBase64', 'RNCWebViewModule',
    'RNHapticFeedback', 'RNSensorsAccelerometer', 'ReactNativeKCKeepAwake', 'StoreBilling'
  ]
  Object.assign(NativeModules, Object.fromEntries(plainModuleNames.map(name => [name, createStub()])), {
    AudioAPIModule: createStub({ install: installAudioApi, checkRecordingPermissions: async () => 'Granted' }),
    AudioRoute: createStub({ getUsbInput: async () => null }),
    RNAsyncStorage: createStub({ getValues: async () => [], getKeys: async () => [] }),
    RNCNetInfo: createStub({ getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }) }),
    RNKeychainManager: withConstants({}),
    RNShare: withConstants({}),
    ReactNativeFs: withConstants({ DocumentDirectoryPath: '/documents' }, { exists: async () => false, getFSInfo: async () => ({ freeSpace: 40e9 }) })
  })
}
