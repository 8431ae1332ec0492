import { useObservable } from '#app/hooks/use-observable.js'
import { AccountPanelSection } from '#dev/account/panel-section.jsx'
import { addSampleSession } from '#dev/library/sample-session.js'
import { MediaPanelSection } from '#dev/media/panel-section.jsx'
import { PlayerPanelSection } from '#dev/player/panel-section.jsx'
import { PublishingPanelSection } from '#dev/publishing/panel-section.jsx'
import { RecordingPanelSection } from '#dev/recording/panel-section.jsx'
import { PanelButton, PanelSection, PanelSelect, PanelSwitch } from './controls.jsx'

const FREE_SPACE_OPTIONS = [
  { value: null, label: 'This disk' },
  { value: 600e6, label: '600 MB (warning)' },
  { value: 205e6, label: '205 MB (stops soon)' },
  { value: 100e6, label: '100 MB (full)' }
]

export function DevPanel ({ devices, application }) {
  const { services } = useObservable(application.accountScope)
  const props = { devices, services: services ?? application.appServices }

  return (
    <>
      <AccountPanelSection {...props} />
      <RecordingPanelSection {...props} />
      <PhonePanelSection devices={devices} accountServices={services} />
      <MediaPanelSection {...props} />
      <PlayerPanelSection {...props} />
      <PublishingPanelSection {...props} />
    </>
  )
}

function PhonePanelSection ({ devices: { network, mediaStore }, accountServices }) {
  const { isOnline, isMetered } = useObservable(network.state)
  const simulatedFreeBytes = useObservable(mediaStore.simulatedFreeBytes)

  return (
    <PanelSection title='Phone'>
      <PanelSwitch label='Offline' value={!isOnline} onChange={isOffline => network.setOnline(!isOffline)} />
      <PanelSwitch label='Mobile data' value={isMetered} onChange={network.setMetered} />
      <PanelSelect label='Free space' value={simulatedFreeBytes} options={FREE_SPACE_OPTIONS} onChange={mediaStore.setFreeBytes} />
      <PanelButton label='Kill and relaunch' onPress={() => window.location.reload()} />
      {accountServices && <PanelButton label='Add a 3-minute set' onPress={() => addSampleSession(accountServices, { seed: Date.now() % 1000 })} />}
    </PanelSection>
  )
}
