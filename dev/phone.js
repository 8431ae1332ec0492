// The entry point of a debug build: the phone's own adapters, with the local emulators and the fake store for the account.
import 'react-native-get-random-values'
import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import { App } from '#app/app.jsx'
import { startApplication } from '#app/application.js'
import { createPhoneDevices } from '#app/device/phone-devices.js'
import { createAccountPreviewDevices } from './account/create-preview-devices.js'
import { createFakeNetwork } from './fakes/fake-network.js'
import { getPorts } from './ports.js'

const ports = getPorts()

function createEmulatorAccountDevices (devices) {
  const devServerUrl = `http://127.0.0.1:${ports.devServer}/phones/debug`
  return createAccountPreviewDevices({ ...devices, ports, devServerUrl, network: createFakeNetwork() })
}

const application = startApplication(createPhoneDevices(createEmulatorAccountDevices))

AppRegistry.registerComponent('Boothtape', () => () => createElement(App, { application }))
