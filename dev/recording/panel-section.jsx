import { useObservable } from '#app/hooks/use-observable.js'
import { PanelButton, PanelSection, PanelSelect, PanelSwitch } from '#dev/panel/controls.jsx'
import { MIXER_LAYOUTS } from './simulated-mixer.js'

const createOptions = values => values.map(value => ({ value, label: String(value) }))

const LAYOUT_OPTIONS = [
  { value: MIXER_LAYOUTS.stereo, label: 'Stereo' },
  { value: MIXER_LAYOUTS.mono, label: 'Mono' },
  { value: MIXER_LAYOUTS.xone24c, label: '6, mix on 1/2' },
  { value: MIXER_LAYOUTS.xone96, label: '12, mix on 11/12' },
  { value: MIXER_LAYOUTS.unreported, label: 'Not reported' }
]

export function RecordingPanelSection ({ devices: { audioInput, motionSensor } }) {
  const mixer = useObservable(audioInput.state)
  const bindState = key => ({ value: mixer[key], onChange: value => audioInput.setState({ [key]: value }) })
  const layout = LAYOUT_OPTIONS.find(option => option.value.channelCount === mixer.channelCount)?.value

  return (
    <PanelSection title='Mixer'>
      <PanelSwitch label='Plugged in' value={mixer.isPlugged} onChange={isPlugged => isPlugged ? audioInput.plug() : audioInput.unplug()} />
      <PanelSelect label='Sample rate' options={createOptions([44100, 48000, 96000])} {...bindState('sampleRate')} />
      <PanelSelect label='Channels' options={LAYOUT_OPTIONS} value={layout} onChange={audioInput.plug} />
      <PanelSelect label='Signal' options={createOptions(['normal', 'quiet', 'hot', 'silent'])} {...bindState('signal')} />
      <PanelSwitch label='Faders open' {...bindState('areFadersOpen')} />
      <PanelSwitch label='Stalled' {...bindState('isStalled')} />
      <PanelSwitch label='Phone call' value={mixer.isInCall} onChange={isInCall => isInCall ? audioInput.startCall() : audioInput.endCall()} />
      <PanelSelect label='Microphone permission' options={createOptions(['granted', 'undetermined', 'denied'])} {...bindState('permission')} />
      <PanelButton label='Shake' onPress={motionSensor.shake} />
      <PanelButton label='Bass vibration' onPress={motionSensor.vibrateWithBass} />
    </PanelSection>
  )
}
