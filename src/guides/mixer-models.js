/**
 * @typedef {object} MixerModel
 * @property {string} id
 * @property {string} name
 * @property {boolean} tested Whether its channel layout runs in the automated tests. No model was tried on hardware.
 * @property {boolean} needsInterface
 * @property {number|null} mixFirstChannel The zero-based first USB channel of the mix; null without a direct connection.
 * @property {GuideStep[]} guideSteps The recommended connection.
 * @property {string|null} recordOutputNote What is particular about its analogue record output.
 * @property {string} caveat What is not confirmed.
 *
 * @typedef {{ topic: string, text: string }} GuideStep
 */

const BEFORE_MASTER = 'The RECORD output comes before the master level, so the master knob will not change your recording.'
const NO_USB = 'This mixer has no USB audio, so an interface is the only way in.'

/** The way in that works with every mixer and every phone. */
export function listInterfaceSteps (recordOutputNote) {
  return [
    { topic: 'Cable', text: 'You need a stereo RCA cable, and a USB audio interface with two line inputs that works without a driver (class compliant).' },
    { topic: 'Port', text: 'Connect the mixer\'s RECORD output to inputs 1 and 2 of the interface, then the interface to your phone. Some interfaces need their own power.' },
    { topic: 'Routing', text: ['Set the interface to line level and 48 kHz. Use its gain to put the loudest peaks near -6 dB.', recordOutputNote].filter(Boolean).join(' ') }
  ]
}

function defineUsbModel ({ cable, port, routing, ...fields }) {
  const guideSteps = [{ topic: 'Cable', text: cable }, { topic: 'Port', text: port }, { topic: 'Routing', text: routing }]
  return { tested: false, needsInterface: false, recordOutputNote: null, guideSteps, ...fields }
}

function defineInterfaceModel ({ recordOutputNote = null, ...fields }) {
  return { tested: false, needsInterface: true, mixFirstChannel: null, recordOutputNote, guideSteps: listInterfaceSteps(recordOutputNote), ...fields }
}

const TYPE_B_CABLE = 'Use a USB data cable from the mixer to your phone. The mixer\'s socket should be the square type B; check before you buy one.'

export const XONE_MODELS = [
  defineUsbModel({
    id: 'xone-24c',
    name: 'Xone:24C',
    tested: true,
    mixFirstChannel: 0,
    cable: 'Use a USB data cable from the mixer to your phone. The mixer\'s socket should be USB-C; check before you buy one.',
    port: 'Plug into the mixer\'s USB port, and switch the mixer on before you open Record.',
    routing: 'Put the mixer\'s USB mode on STREAM, which sends the mix on channels 1/2. In DVS PRO or DAW mode, the mix is on 5/6 instead.',
    caveat: 'Boothtape is tested against a simulation of this mixer\'s six channels, not against the mixer itself. Its manual shows where the USB mode is set.'
  }),
  defineUsbModel({
    id: 'xone-96',
    name: 'Xone:96',
    mixFirstChannel: 10,
    cable: TYPE_B_CABLE,
    port: 'The mixer has two sound cards. Plug into the USB port that your laptop is not using.',
    routing: 'Set that card\'s switch on the top panel to MST, and record channels 11/12. Channels 1/2 carry one raw deck: the meters move, but it is not your mix.',
    recordOutputNote: BEFORE_MASTER,
    caveat: 'The channel layout comes from Allen & Heath. Whether this mixer works with a phone over USB is not confirmed.'
  }),
  defineUsbModel({
    id: 'xone-px5',
    name: 'Xone:PX5',
    mixFirstChannel: 8,
    cable: TYPE_B_CABLE,
    port: 'Plug into the mixer\'s USB port. If a laptop is using it, go through an interface instead.',
    routing: 'Record channels 9/10. That pair can carry the FX send instead of the mix; the choice should be in the mixer\'s utility menu.',
    recordOutputNote: BEFORE_MASTER,
    caveat: 'The channel layout comes from other users\' reports. Whether this mixer works with a phone over USB is not confirmed.'
  }),
  defineInterfaceModel({
    id: 'xone-43c',
    name: 'Xone:43C',
    recordOutputNote: BEFORE_MASTER,
    caveat: 'This mixer has a USB port, but it may not work without a driver, and which channels carry the mix is not confirmed.'
  }),
  defineInterfaceModel({
    id: 'xone-23c',
    name: 'Xone:23C',
    recordOutputNote: 'The master knob may affect the RECORD output, so set it first.',
    caveat: 'This mixer has a USB port, but whether it sends the mix to a phone is not confirmed.'
  }),
  defineInterfaceModel({
    id: 'xone-92',
    name: 'Xone:92',
    recordOutputNote: `${BEFORE_MASTER} It normally leaves out the microphones.`,
    caveat: NO_USB
  }),
  defineInterfaceModel({ id: 'xone-43', name: 'Xone:43', recordOutputNote: BEFORE_MASTER, caveat: NO_USB }),
  defineInterfaceModel({ id: 'xone-23', name: 'Xone:23', caveat: `${NO_USB} Its RECORD output should match the one on the 23C.` })
]

export const OTHER_MIXER = defineUsbModel({
  id: 'other',
  name: 'Another mixer or interface',
  mixFirstChannel: 0,
  cable: 'Use a USB data cable from the mixer or interface to your phone. It must work without a driver (class compliant).',
  port: 'If there is a port for phones, use that one. Ports for computers often need a driver.',
  routing: 'Set it to 48 kHz, and send the master or record mix to USB channels 1/2. Its manual says how.',
  caveat: 'Any device that sends 48 kHz stereo over USB may work. None is confirmed.'
})

export const findMixerModel = modelId => [...XONE_MODELS, OTHER_MIXER].find(model => model.id === modelId)
