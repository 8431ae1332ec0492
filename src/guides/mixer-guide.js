import { listInterfaceSteps } from './mixer-models.js'

const PHONE_ADAPTER_NOTES = {
  ios: 'An iPhone with a Lightning socket also needs Apple\'s USB camera adapter.',
  android: 'Your phone must support USB audio. Some phones have an OTG switch in their settings.'
}

/** Android records only USB channels 1/2, so there a mix on a higher pair needs an interface too. */
export function needsInterfaceOn (model, platform) {
  return model.needsInterface || (platform === 'android' && model.mixFirstChannel > 0)
}

/** The ways to connect `model` on this platform, best first: `{ kind: 'usb' | 'interface', steps }`. */
export function listConnections (model, platform) {
  const addAdapterNote = steps => steps.map(step => step.topic === 'Cable' ? { ...step, text: `${step.text} ${PHONE_ADAPTER_NOTES[platform]}` } : step)
  const interfaceConnection = { kind: 'interface', steps: addAdapterNote(listInterfaceSteps(model.recordOutputNote)) }
  return needsInterfaceOn(model, platform) ? [interfaceConnection] : [{ kind: 'usb', steps: addAdapterNote(model.guideSteps) }, interfaceConnection]
}
