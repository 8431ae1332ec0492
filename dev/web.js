// The entry point of the browser preview: the real app on fake devices.
import { createElement } from 'react'
import { createRoot } from 'react-dom/client'
import { AppRegistry } from 'react-native'
import { App } from '#app/app.jsx'
import { startApplication } from '#app/application.js'
import { addSampleSession } from './library/sample-session.js'
import { DevPanel } from './panel/dev-panel.jsx'
import { setFontScale } from './preview/font-scale.js'
import { createPreviewDevices } from './preview/preview-devices.js'
import { RouterProbe } from './preview/router-probe.jsx'

/** The panel is drawn in the page that frames the phone. A new container replaces the one from before a relaunch. */
function showDevPanel (props) {
  const panel = window.parent.document.getElementById('panel')
  if (!panel) return
  const container = window.parent.document.createElement('div')
  panel.replaceChildren(container)
  createRoot(container).render(createElement(DevPanel, props))
}

async function launchPreview () {
  const devices = await createPreviewDevices()
  const application = startApplication(devices)

  // Tests and the screenshot script drive the app through this object.
  const handle = {
    devices,
    application,
    router: null,
    setFontScale,
    get services () { return application.accountScope.get().services ?? application.appServices },
    addSampleSession: fields => addSampleSession(handle.services, fields)
  }
  window.boothtape = handle

  const probe = createElement(RouterProbe, { onChange: router => { handle.router = router } })
  AppRegistry.registerComponent('Boothtape', () => () => createElement(App, { application }, probe))
  AppRegistry.runApplication('Boothtape', { rootTag: document.getElementById('root') })
  showDevPanel({ devices, application })
}

launchPreview()
