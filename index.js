// The release entry point. The polyfill comes first, because ids and PKCE need crypto.getRandomValues.
import 'react-native-get-random-values'
import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import { App } from '#app/app.jsx'
import { startApplication } from '#app/application.js'
import { createAccountDevices } from '#app/device/account/create-devices.js'
import { createPhoneDevices } from '#app/device/phone-devices.js'
import config from './config/release.json'

// Started here and not by a component, because a car can launch the app with no window.
const application = startApplication(createPhoneDevices(devices => createAccountDevices({ ...devices, config })))

AppRegistry.registerComponent('Boothtape', () => () => createElement(App, { application }))
